import { useEventListener } from 'expo'
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import type { Movie } from '@config/types/movie'
import { useServices } from '@context/ServicesContext'
import { useFileUri } from '@hooks/useFileUri'
import { useIsForeground } from '@hooks/useIsForeground'
import { useIsMuted } from '@hooks/useIsMuted'

interface Playback {
  player: VideoPlayer
  isUnplayable: boolean
}

/** Opens a movie and plays it once. It pauses whenever it can't be seen. */
export function usePlayback({ filePath, sizeBytes }: Movie, isFocused: boolean): Playback {
  const { files, speaker } = useServices()
  const { uri, isMissing } = useFileUri(filePath)
  const [status, setStatus] = useState<VideoPlayerStatus>('idle')
  // Heard from the start, since a phone may have opened the file before any effect runs.
  const player = useVideoPlayer(uri, (opening) =>
    opening.addListener('statusChange', (change) => setStatus(change.status))
  )
  const isSeen = useIsForeground() && isFocused
  const isMuted = useIsMuted() === true
  const [isDamaged, setIsDamaged] = useState(false)
  const hasStarted = useRef(false)

  // The index comes first, so a file that is cut off would open and play as far as the cut.
  useEffect(() => {
    if (sizeBytes === undefined) return
    void files
      .size(filePath)
      .catch(() => null)
      .then((size) => size !== sizeBytes && setIsDamaged(true))
  }, [files, filePath, sizeBytes])

  // On iOS a video ignores the silent switch unless it is told.
  useEffect(() => void Object.assign(player, { muted: isMuted }), [player, isMuted])
  // It also leaves the whole app ignoring it.
  useEffect(() => () => speaker.rest(), [speaker])

  useEffect(() => {
    if (!isSeen) player.pause()
  }, [player, isSeen])

  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return
    hasStarted.current = true
    if (isSeen) player.play()
  }, [player, status, isSeen])

  // The last frame is dark, so the movie waits at its start. Android would play on unless paused.
  useEventListener(player, 'playToEnd', () => {
    player.pause()
    Object.assign(player, { currentTime: 0 })
  })

  return { player, isUnplayable: isMissing || isDamaged || status === 'error' }
}
