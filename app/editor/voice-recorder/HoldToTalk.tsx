import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { FittedText } from '@components/ui/FittedText'
import { Meter } from '@components/ui/Meter'
import { MAX_CLIP_MS } from '@config/limits'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { formatClock } from '@modules/text/clock'
import { TimeRing } from './TimeRing'

const RING = { size: 168, width: 10 }
const DISC_SIZE = 132
/** A finger wanders while its owner acts. */
const WANDER = 400

interface HoldToTalkProps {
  isRecording: boolean
  elapsedMs: number
  level: number
  onHold(): void
  onRelease(): void
}

export function HoldToTalk({
  isRecording,
  elapsedMs,
  level,
  onHold,
  onRelease,
}: HoldToTalkProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape } = useLayout()
  return (
    <View style={styles.deck}>
      <View style={[styles.side, styles.level, isLandscape && styles.levelBelowClock]}>
        <Meter label={t('recorder.level')} value={level} segments={8} color="mint" vertical />
        <FittedText type="tiny" color="soft">
          {t('recorder.level')}
        </FittedText>
      </View>
      <View style={styles.ring}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <TimeRing {...RING} share={elapsedMs / MAX_CLIP_MS} />
        </View>
        <Disc
          label={t(isRecording ? 'recorder.listening' : 'recorder.hold')}
          icon={Mic}
          tone="crimson"
          size={DISC_SIZE}
          crowned
          silent
          cancelable={false}
          pressRetentionOffset={WANDER}
          onPressIn={onHold}
          onPressOut={onRelease}
        />
      </View>
      <View role="timer" style={[styles.side, isLandscape && styles.clockAboveLevel]}>
        <FittedText type="display" color="brass">
          {formatClock(elapsedMs)}
        </FittedText>
        <FittedText type="note" color="soft">
          {t('recorder.limit', { time: formatClock(MAX_CLIP_MS) })}
        </FittedText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  deck: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: 74 },
  level: { alignItems: 'center', gap: SPACE.s },
  levelBelowClock: { alignSelf: 'flex-end' },
  clockAboveLevel: { position: 'absolute', top: 0, left: 0 },
  ring: { width: RING.size, height: RING.size, alignItems: 'center', justifyContent: 'center' },
})
