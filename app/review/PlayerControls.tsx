import { useEvent } from 'expo'
import type { VideoPlayer } from 'expo-video'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Slider } from '@components/ui/Slider'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import { SPACE } from '@constants/theme'
import { formatClock } from '@modules/text/clock'

const POLL_MS = 100
/** A player comes to rest a little before or after the movie's own length. */
const END_MARGIN_MS = 80

export function togglePlayback(player: VideoPlayer, durationMs: number): void {
  if (player.playing) return player.pause()
  if (player.currentTime * 1000 >= durationMs - END_MARGIN_MS) seek(player, 0)
  player.play()
}

function seek(player: VideoPlayer, ms: number): void {
  player.currentTime = ms / 1000
}

interface PlayerControlsProps {
  player: VideoPlayer
  durationMs: number
}

export function PlayerControls({ player, durationMs }: PlayerControlsProps): ReactElement {
  const { t } = useTranslation()
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false })
  const [timeMs, setTimeMs] = useState(0)
  const [isScrubbing, setIsScrubbing] = useState(false)

  // Polled, because in a browser the player's own time events outlive it.
  useEffect(() => {
    if (isScrubbing) return
    const polling = setInterval(
      () => setTimeMs(Math.min(durationMs, player.currentTime * 1000)),
      POLL_MS
    )
    return () => clearInterval(polling)
  }, [player, durationMs, isScrubbing])

  function handleScrub(share: number): void {
    setIsScrubbing(true)
    setTimeMs(share * durationMs)
    seek(player, share * durationMs)
  }

  return (
    <>
      <Tool
        label={t(isPlaying ? 'review.ready.pause' : 'review.ready.play')}
        icon={isPlaying ? Pause : Play}
        filledIcon
        fitted
        silent
        onPress={() => togglePlayback(player, durationMs)}
        style={styles.toggle}
      />
      <Text type="small">{formatClock(timeMs)}</Text>
      <Slider
        label={t('review.ready.position')}
        value={timeMs / durationMs}
        color="brass"
        onChange={handleScrub}
        onRelease={() => setIsScrubbing(false)}
        style={styles.slider}
      />
      <Text type="small">{formatClock(durationMs)}</Text>
    </>
  )
}

const styles = StyleSheet.create({
  toggle: { width: 56, marginLeft: -SPACE.s },
  slider: { flex: 1 },
})
