import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Globe from 'lucide-react-native/icons/globe'
import Music from 'lucide-react-native/icons/music'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@components/ui/Card'
import { Icon } from '@components/ui/Icon'
import { Picture } from '@components/ui/Picture'
import { Screen } from '@components/ui/Screen'
import { ScreenScroll } from '@components/ui/ScreenScroll'
import { Text } from '@components/ui/Text'
import { MODELS } from '@config/catalog/models'
import { PACKS } from '@config/catalog/packs'
import type { Pack } from '@config/types/content'
import { COLORS, RADIUS, ROOMY_HEIGHT, SPACE } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useLayout } from '@hooks/useLayout'
import { useAppSelector } from '@hooks/useStore'
import { selectPackState } from '@state/selectors'
import type { ScreenProps } from '../navigation/routes'
import { NoStore } from './NoStore'
import { PackBadges } from './PackBadges'
import { PackWorlds } from './PackWorlds'

interface PackCardProps {
  pack: Pack
  onPress(): void
}

function PackCard({ pack, onPress }: PackCardProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape, height } = useLayout()
  const state = useAppSelector((root) => selectPackState(root, pack.id))
  const characters = pack.modelIds.filter((id) => MODELS.get(id).kind === 'character')
  const contents = [
    { icon: Globe, text: t('packs.worlds', { count: pack.worldIds.length }) },
    { icon: Users, text: t('packs.characters', { count: characters.length }) },
    { icon: Music, text: t('packs.tracks', { count: pack.trackIds.length }) },
  ]
  return (
    <Card
      label={[t(pack.nameKey), t(`packs.${state}`)].join(', ')}
      accent={state === 'owned' ? 'sky' : 'brass'}
      radius={RADIUS.panel}
      onPress={onPress}
      style={styles.card}
    >
      <Picture path={pack.picturePath} style={styles.picture}>
        <PackBadges pack={pack} state={state} />
      </Picture>
      <View style={styles.caption}>
        <View style={styles.words}>
          <Text type="title">{t(pack.nameKey)}</Text>
          <View style={styles.contents}>
            {contents.map(({ icon, text }) => (
              <View key={text} style={styles.content}>
                <Icon shape={icon} size={16} color="brass" />
                <Text type="small" color="soft">
                  {text}
                </Text>
              </View>
            ))}
          </View>
        </View>
        <Icon shape={ChevronRight} size={24} />
      </View>
      {isLandscape && height >= ROOMY_HEIGHT && <PackWorlds pack={pack} style={styles.worlds} />}
    </Card>
  )
}

export function PacksScreen({ navigation }: ScreenProps<'Packs'>): ReactElement {
  const { t } = useTranslation()
  const { isLandscape } = useLayout()
  const { billing } = useServices()
  return (
    <Screen
      title={t('packs.title')}
      action={!billing && isLandscape && <NoStore style={styles.noStore} />}
    >
      <ScreenScroll>
        {!billing && !isLandscape && <NoStore />}
        <View style={[styles.list, isLandscape && styles.sideBySide]}>
          {PACKS.all.map((pack) => (
            <PackCard
              key={pack.id}
              pack={pack}
              onPress={() => navigation.navigate('PackDetail', { packId: pack.id })}
            />
          ))}
        </View>
      </ScreenScroll>
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.m },
  sideBySide: { flexDirection: 'row' },
  card: { flex: 1, minHeight: 210, backgroundColor: COLORS.sheet },
  noStore: { flex: 4 },
  worlds: { height: 96, margin: SPACE.m, marginTop: 0 },
  picture: { flex: 1, padding: SPACE.s },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE.m,
    paddingRight: SPACE.xs,
  },
  words: { flex: 1, gap: SPACE.xs },
  contents: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
})
