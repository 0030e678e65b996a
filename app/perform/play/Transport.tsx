import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Circle from 'lucide-react-native/icons/circle'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import SkipBack from 'lucide-react-native/icons/skip-back'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { Fill } from '@components/ui/Fill'
import { FittedText } from '@components/ui/FittedText'
import { Icon } from '@components/ui/Icon'
import { Hud } from '@components/ui/Panel'
import { Press } from '@components/ui/Press'
import { Tool } from '@components/ui/Tool'
import { RADIUS, SPACE, TARGET } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import type { Director } from '@modules/directing/director'
import { useDirected } from '../live/useDirected'
import { useIsSmallPhone } from '../live/useIsSmallPhone'

interface TransportProps {
  director: Director
  canRecord: boolean
  onRecord(): void
}

/** Restart, Play and Record: three discs in landscape, and in portrait a bar that has Back too. */
export function Transport({ director, canRecord, onRecord }: TransportProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { isLandscape } = useLayout()
  const isSmall = useIsSmallPhone()
  const isRunning = useDirected(director, () => director.shoot.phase !== 'paused')

  const restart = {
    label: t('perform.restart'),
    icon: SkipBack,
    onPress(): void {
      director.send({ type: 'seek', ms: 0 })
      director.send({ type: 'start' })
    },
  }
  const play = {
    label: t(isRunning ? 'perform.pause' : 'perform.play'),
    icon: isRunning ? Pause : Play,
    onPress: (): void => director.send({ type: isRunning ? 'stop' : 'start' }),
  }
  const record = { label: t('perform.record'), disabled: !canRecord, onPress: onRecord }

  if (isLandscape) {
    const size = isSmall ? 56 : 62
    return (
      <View style={styles.discs}>
        <Disc {...restart} size={size} />
        <Disc {...play} filledIcon tone="blue" size={size} />
        <Disc {...record} icon={Circle} filledIcon tone="crimson" size={size} />
      </View>
    )
  }

  return (
    <Hud style={[styles.hud, isSmall ? styles.tight : styles.roomy]}>
      <View style={styles.end}>
        <Tool
          label={t('common.back')}
          icon={ArrowLeft}
          fitted
          onPress={navigation.goBack}
          style={styles.grow}
        />
        <Tool {...restart} fitted style={styles.grow} />
      </View>
      <Disc {...play} filledIcon tone="blue" crowned size={isSmall ? 64 : 82} />
      <View style={styles.end}>
        <Press {...record} style={styles.record}>
          <Fill tone="crimson" radius={TARGET / 2} />
          <Icon shape={Circle} size={18} filled />
          <View style={styles.grow}>
            <FittedText>{record.label}</FittedText>
          </View>
        </Press>
      </View>
    </Hud>
  )
}

const styles = StyleSheet.create({
  discs: { flexDirection: 'row', justifyContent: 'space-between', gap: 6 },
  hud: { gap: SPACE.m, paddingHorizontal: 6 },
  tight: { height: 60 },
  roomy: { marginVertical: SPACE.m },
  end: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  grow: { flex: 1 },
  record: {
    flex: 1,
    maxWidth: 124,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.round,
  },
})
