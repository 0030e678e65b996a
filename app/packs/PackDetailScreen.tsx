import { LinearGradient } from 'expo-linear-gradient'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Picture } from '@components/ui/Picture'
import { BackDisc, Screen } from '@components/ui/Screen'
import { Text } from '@components/ui/Text'
import { PACKS } from '@config/catalog/packs'
import { COLORS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppSelector } from '@hooks/useStore'
import { selectPackState } from '@state/selectors'
import type { ScreenProps } from '../navigation/routes'
import { PackBadges } from './PackBadges'
import { PackContents } from './PackContents'
import { StoreActions } from './StoreActions'

const FADE = [`${COLORS.night}00`, COLORS.night] as const
/** The pack's name overlaps the faded foot of its picture by this much. */
const OVERLAP = 56

export function PackDetailScreen({ route }: ScreenProps<'PackDetail'>): ReactElement {
  const { t } = useTranslation()
  const { isLandscape, width, height, insets } = useLayout()
  const pack = PACKS.get(route.params.packId)
  const state = useAppSelector((root) => selectPackState(root, pack.id))
  const art = isLandscape
    ? { width: width * 0.48, height: height * 0.68 }
    : { width, height: height * 0.34 + insets.top }

  const backdrop = (
    <Picture path={pack.picturePath} style={[styles.art, art]}>
      <LinearGradient colors={FADE} locations={[0.72, 1]} style={StyleSheet.absoluteFill} />
      {isLandscape && (
        <LinearGradient
          colors={FADE}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          locations={[0.88, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Picture>
  )
  const header = (
    <View
      style={[
        styles.header,
        isLandscape ? styles.grow : { height: art.height - insets.top - OVERLAP },
      ]}
    >
      <BackDisc />
      <PackBadges pack={pack} state={state} />
    </View>
  )
  const contents = (
    <ScrollView style={styles.contents} contentContainerStyle={styles.stack}>
      <Text role="heading" type="display">
        {t(pack.nameKey)}
      </Text>
      <PackContents pack={pack} />
    </ScrollView>
  )
  return (
    <Screen backdrop={backdrop} style={isLandscape && styles.columns}>
      <View style={[styles.grow, styles.main]}>
        {header}
        {!isLandscape && contents}
        <StoreActions pack={pack} state={state} />
      </View>
      {isLandscape && contents}
    </Screen>
  )
}

const styles = StyleSheet.create({
  art: { position: 'absolute' },
  header: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  columns: { flexDirection: 'row', gap: SPACE.xl },
  grow: { flex: 1 },
  main: { gap: SPACE.m },
  contents: { flex: 1.15, marginHorizontal: -SPACE.s, marginVertical: -SPACE.xs },
  stack: { flexGrow: 1, gap: SPACE.s, padding: SPACE.s },
})
