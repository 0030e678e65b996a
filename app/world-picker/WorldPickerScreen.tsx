import { type ReactElement, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { inRows } from '@components/ui/inRows'
import { Screen } from '@components/ui/Screen'
import { WORLDS } from '@config/catalog/worlds'
import type { World } from '@config/types/content'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useLockedLast } from '@hooks/useLockedLast'
import { useAppDispatch } from '@hooks/useStore'
import { createScene } from '@state/workflows/scenes'
import type { ScreenProps } from '../navigation/routes'
import { WorldCard } from './WorldCard'

export function WorldPickerScreen({ navigation }: ScreenProps<'WorldPicker'>): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const columns = useLayout().isLandscape ? 3 : 2
  const hasMadeScene = useRef(false)
  const worlds = useLockedLast(WORLDS.all)

  function handlePick(world: World, isLocked: boolean): void {
    if (hasMadeScene.current || !navigation.isFocused()) return
    if (isLocked) return navigation.navigate('PackDetail', { packId: world.packId })
    const sceneId = dispatch(createScene(world.id))
    if (!sceneId) return
    hasMadeScene.current = true
    navigation.replace('Editor', { sceneId })
  }

  return (
    <Screen title={t('worldPicker.title')}>
      {inRows(worlds, columns).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(({ item: world, isLocked }) => (
            <WorldCard
              key={world.id}
              world={world}
              isLocked={isLocked}
              onPress={() => handlePick(world, isLocked)}
            />
          ))}
        </View>
      ))}
    </Screen>
  )
}

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row', gap: SPACE.m } })
