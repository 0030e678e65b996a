import Check from 'lucide-react-native/icons/check'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Lock from 'lucide-react-native/icons/lock'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Pill } from '@components/ui/Pill'
import type { Pack, PackState } from '@config/types/content'
import { SPACE } from '@constants/theme'

const ICONS = { owned: Check, locked: Lock, purchasing: Hourglass }

interface PackBadgesProps {
  pack: Pack
  state: PackState
}

export function PackBadges({ pack, state }: PackBadgesProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.badges}>
      <Pill
        label={t(`packs.${pack.isFree ? 'free' : state}`)}
        icon={ICONS[state]}
        tone={state === 'owned' ? 'mint' : 'brass'}
      />
      {pack.isNew && <Pill label={t('packs.new')} icon={Sparkles} tone="crimson" />}
    </View>
  )
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', gap: SPACE.xs } })
