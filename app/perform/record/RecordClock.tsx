import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Meter } from '@components/ui/Meter'
import { Text } from '@components/ui/Text'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import type { Director } from '@modules/directing/director'
import { formatClock } from '@modules/text/clock'
import { useDirected } from '../live/useDirector'

interface ClockProps {
  director: Director
}

function useFilmedMs(director: Director): number {
  return useDirected(director, () => Math.floor(director.actionMs() / 1000) * 1000)
}

export function RecordHeader({ director }: ClockProps): ReactElement {
  const { t } = useTranslation()
  const isWaiting = useDirected(director, () =>
    ['ready', 'countdown'].includes(director.shoot.phase)
  )
  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.dot} />
      <Text role="heading" type="heading" style={styles.title}>
        {t(isWaiting ? 'perform.getReady' : 'perform.recording')}
      </Text>
      <Icon shape={MicOff} size={16} color="soft" />
      <Text type="note" color="soft">
        {t('perform.micOff')}
      </Text>
    </View>
  )
}

export function TimeFilmed({ director }: ClockProps): ReactElement {
  const { t } = useTranslation()
  const clock = formatClock(useFilmedMs(director))
  return (
    <View style={styles.row}>
      <View style={styles.dot} />
      <Text
        role="timer"
        aria-label={t('perform.filmed', { clock })}
        type="display"
        style={styles.clock}
      >
        {clock}
      </Text>
    </View>
  )
}

export function TimeLeft({ director }: ClockProps): ReactElement {
  const { t } = useTranslation()
  const filmedMs = useFilmedMs(director)
  const left = t('perform.left', { clock: formatClock(director.limitMs - filmedMs) })
  return (
    <View style={styles.left}>
      <Meter
        label={left}
        value={filmedMs / director.limitMs}
        segments={9}
        color="crimson"
        style={styles.meter}
      />
      <FittedText type="tiny" color="soft">
        {left}
      </FittedText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.crimson,
    boxShadow: `0 0 8px ${COLORS.crimson}`,
  },
  clock: { minWidth: 74, fontVariant: ['tabular-nums'] },
  left: { width: 96, gap: SPACE.xs },
  meter: { height: 12 },
})
