import Globe from 'lucide-react-native/icons/globe'
import Package from 'lucide-react-native/icons/package'
import Shapes from 'lucide-react-native/icons/shapes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SideScroll } from '@components/SideScroll'
import { Icon } from '@components/ui/Icon'
import { Segmented } from '@components/ui/Segmented'
import { Text } from '@components/ui/Text'
import { MODELS } from '@config/catalog/models'
import { WORLDS } from '@config/catalog/worlds'
import { MAX_PLACEMENTS } from '@config/limits'
import type { ModelKind } from '@config/types/content'
import { OUTLINE, SPACE, TARGET } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useLockedLast } from '@hooks/useLockedLast'
import type { ViewSize } from '@stage/types'
import { useEditor } from '../EditorContext'
import type { EditorLayout } from '../editorLayout'
import { useStage } from '../stage/StageContext'
import { ModelCard } from './ModelCard'
import { ReadOnlyNotice } from './ReadOnlyNotice'

export type PaletteFilter = 'world' | 'all'

const ROW_CARD = { width: 74, height: 94 }
const CARD_GAP = 6

function gridCard({ dock, isDockTall }: EditorLayout): ViewSize {
  const columns = isDockTall ? 3 : 4
  const width = Math.floor((dock.width - 2 * (OUTLINE + SPACE.s) + CARD_GAP) / columns) - CARD_GAP
  return { width, height: isDockTall ? 118 : 74 }
}

interface PaletteProps {
  kinds: readonly ModelKind[]
  filter: PaletteFilter
  onFilter(filter: PaletteFilter): void
}

export function Palette({ kinds, filter, onFilter }: PaletteProps): ReactElement {
  const { t } = useTranslation()
  const { scene, readOnly } = useEditor()
  const { layout } = useStage()
  const { isLandscape } = useLayout()
  const worldPackId = WORLDS.get(scene.worldId).packId
  const models = useLockedLast(
    MODELS.all.filter(
      ({ kind, packId }) => kinds.includes(kind) && (filter === 'all' || packId === worldPackId)
    )
  )
  const size = isLandscape ? gridCard(layout) : ROW_CARD
  const Scroll = isLandscape ? ScrollView : SideScroll
  const placed = scene.placements.length
  const countColor = placed < MAX_PLACEMENTS ? 'soft' : 'brass'

  if (readOnly) return <ReadOnlyNotice />
  return (
    <>
      <View style={styles.header}>
        <Segmented
          label={t('editor.filter')}
          options={[
            { value: 'world', label: t('editor.thisWorld'), icon: Globe },
            { value: 'all', label: t('editor.allPacks'), icon: Package },
          ]}
          value={filter}
          onChange={onFilter}
          style={styles.filter}
        />
        <View
          accessible
          role="img"
          aria-label={t('editor.placed', { placed, limit: MAX_PLACEMENTS })}
          style={styles.count}
        >
          <Icon shape={Shapes} size={18} color={countColor} />
          <Text type="small" color={countColor}>{`${placed}/${MAX_PLACEMENTS}`}</Text>
        </View>
      </View>
      <Scroll
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.cards, isLandscape && styles.grid]}
      >
        {models.map(({ item, isLocked }) => (
          <ModelCard key={item.id} model={item} locked={isLocked} size={size} />
        ))}
      </Scroll>
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.s, paddingTop: SPACE.s },
  filter: { flex: 1 },
  count: { width: TARGET, alignItems: 'center', justifyContent: 'center' },
  cards: { flexDirection: 'row', gap: CARD_GAP, padding: SPACE.s },
  grid: { flexWrap: 'wrap' },
})
