import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionDiscs } from '@components/ActionDiscs'
import { ACTIONS } from '@config/types/content'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { ShotPicker } from './cameras/ShotPicker'
import { DialogueSpeakers } from './dialogue/DialogueSpeakers'
import { useEditor } from './EditorContext'
import { isPaletteTab, type TabName } from './editorLayout'
import { useStage } from './stage/StageContext'
import { StoryOffer } from './stories/StoryOffer'

const DISC_SIZE = 64

interface StageShelfProps {
  tab: TabName
}

/** The controls along the foot of the stage, which belong to the open tab. */
export function StageShelf({ tab }: StageShelfProps): ReactElement {
  const { isLandscape } = useLayout()
  const { selectedId } = useEditor()
  const { staging, layout } = useStage()
  return (
    <View style={[styles.shelf, layout.shelf]}>
      {isPaletteTab(tab) && selectedId !== null && (
        <ActionDiscs
          size={Math.min(DISC_SIZE, layout.shelf.width / ACTIONS.length - SPACE.xs)}
          onAction={(action) => staging.act(selectedId, action)}
        />
      )}
      {isPaletteTab(tab) && <StoryOffer />}
      {tab === 'Cameras' && !layout.isDockTall && <ShotPicker style={styles.low} />}
      {tab === 'Dialogue' && isLandscape && <DialogueSpeakers />}
    </View>
  )
}

const styles = StyleSheet.create({
  shelf: { position: 'absolute', justifyContent: 'center', pointerEvents: 'box-none' },
  low: { marginTop: 'auto' },
})
