import MicOff from 'lucide-react-native/icons/mic-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Meter } from '@components/ui/Meter'
import { Panel } from '@components/ui/Panel'
import { Text } from '@components/ui/Text'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import type { Director } from '@modules/directing/director'
import { formatClock } from '@modules/text/clock'
import { useDirected } from '../live/useDirected'

interface ClockProps {
  director: Director
}

function useFilmedMs(director: Director): number {
  return useDirected(director, () => Math.floor(director.actionMs() / 1000) * 1000)
}

function useTimeLeft(director: Director): string {
  const { t } = useTranslation()
  return t('perform.left', { clock: formatClock(director.limitMs - useFilmedMs(director)) })
}

export function RecordHeader({ director }: ClockProps): ReactElement {
  const { t } = useTranslation()
  const isWaiting = useDirected(director, () =>
    ['ready', 'countdown'].includes(director.shoot.phase)
  )
  return (
    <View style={[styles.row, styles.header]}>
      <View style={styles.dot} />
      <Text role="heading" type="heading" style={styles.grow}>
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
  const filmedMs = useFilmedMs(director)
  const left = useTimeLeft(director)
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

/** Both clocks, where there is no bar to hold them. */
export function ClockPanel({ director }: ClockProps): ReactElement {
  const { t } = useTranslation()
  const left = useTimeLeft(director)
  return (
    <Panel accent="crimson" style={styles.panel}>
      <TimeFilmed director={director} />
      <View style={styles.row}>
        <View style={styles.grow}>
          <FittedText type="tiny" color="soft">
            {left}
          </FittedText>
        </View>
        <View accessible role="img" aria-label={t('perform.micOff')}>
          <Icon shape={MicOff} size={14} color="soft" />
        </View>
      </View>
    </Panel>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  header: { paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  grow: { flex: 1 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.crimson,
    boxShadow: `0 0 8px ${COLORS.crimson}`,
  },
  clock: { minWidth: 74, fontVariant: ['tabular-nums'] },
  panel: { alignSelf: 'stretch', gap: 0, paddingVertical: 6, backgroundColor: COLORS.hud },
  left: { width: 96, gap: SPACE.xs },
  meter: { height: 12 },
})
