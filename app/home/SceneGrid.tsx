import { useNavigation } from '@react-navigation/native'
import { FlashList, type FlashListRef } from '@shopify/flash-list'
import Clapperboard from 'lucide-react-native/icons/clapperboard'
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Scene } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useScaledList } from '@hooks/useScaledList'
import { useAppSelector } from '@hooks/useStore'
import { selectScenes } from '@state/selectors'
import { SceneCard } from './SceneCard'
import { SceneMenu } from './SceneMenu'
import { SectionHeading } from './SectionHeading'
import { SetAsideNotice } from './SetAsideNotice'
import { useToday } from './useToday'

const CARD_WIDTH = 190

interface SceneGridProps {
  width: number
  /** Scrolls away with the grid. */
  banner?: ReactNode
  /** Room for whatever floats over the end of the grid. */
  bottomRoom: number
}

export function SceneGrid({ width, banner, bottomRoom }: SceneGridProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const scenes = useAppSelector(selectScenes)
  const columns = Math.max(2, Math.round(width / CARD_WIDTH))
  const scaledList = useScaledList(columns)
  const today = useToday()
  const [menuSceneId, setMenuSceneId] = useState<string | null>(null)
  const menuScene = scenes.find(({ id }) => id === menuSceneId)
  const handleOpen = useCallback(
    (sceneId: string) => navigation.navigate('Editor', { sceneId }),
    [navigation]
  )

  // A scene that is made, copied or edited moves to the top, and the grid follows it.
  const list = useRef<FlashListRef<Scene>>(null)
  const newestId = scenes[0]?.id
  useEffect(() => list.current?.scrollToTop(), [newestId])

  return (
    <>
      <FlashList
        ref={list}
        data={scenes}
        keyExtractor={({ id }) => id}
        numColumns={columns}
        {...scaledList}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ ...styles.grid, paddingBottom: bottomRoom }}
        ListHeaderComponent={
          <View style={styles.header}>
            {banner}
            <SetAsideNotice style={styles.notice} />
            <SectionHeading
              icon={Clapperboard}
              title={t('home.scenes')}
              count={t('home.sceneCount', { count: scenes.length })}
            />
          </View>
        }
        renderItem={({ item }) => (
          <SceneCard scene={item} today={today} onOpen={handleOpen} onMore={setMenuSceneId} />
        )}
      />
      {menuScene && <SceneMenu scene={menuScene} onClose={() => setMenuSceneId(null)} />}
    </>
  )
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACE.m / 2 },
  header: { marginHorizontal: -SPACE.m / 2 },
  notice: { marginHorizontal: SPACE.m, marginBottom: SPACE.m },
})
