import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { castOf } from '@modules/performance/cast'
import { findPlacement } from '@modules/scene/placements'
import { CameraMarker } from './cameras/CameraMarker'
import { DialogueProvider } from './dialogue/DialogueContext'
import { Dock } from './dock/Dock'
import { type Speech, useEditor } from './EditorContext'
import { EditorHud } from './EditorHud'
import { isPaletteTab, type TabName } from './editorLayout'
import { FirstHints } from './FirstHints'
import { MuteBanner } from './MuteBanner'
import { FigureHandles } from './stage/FigureHandles'
import { FigureTag } from './stage/FigureTag'
import { SpeechBubble } from './stage/SpeechBubble'
import { useStage } from './stage/StageContext'
import { StageGestures } from './stage/StageGestures'
import { StageShelf } from './StageShelf'

interface EditorControlsProps {
  tab: TabName
  speech: Speech | null
  onTab(tab: TabName): void
}

/** All that lies over the stage. Memoised, so that a model's loading doesn't render it again. */
export const EditorControls = memo(function EditorControls({
  tab,
  speech,
  onTab,
}: EditorControlsProps): ReactElement {
  const { scene, readOnly, selectedId } = useEditor()
  const { layout } = useStage()
  const selected = findPlacement(scene, selectedId)
  return (
    <DialogueProvider>
      {castOf(scene).map((member) => (
        <FigureTag key={member.mark.id} member={member} />
      ))}
      <StageGestures />
      {selected && isPaletteTab(tab) && !readOnly && <FigureHandles mark={selected} />}
      {tab === 'Cameras' &&
        !readOnly &&
        scene.cameras.map(
          (camera) => camera.enabled && <CameraMarker key={camera.slot} camera={camera} />
        )}
      {speech && <SpeechBubble speech={speech} />}
      <EditorHud />
      <StageShelf tab={tab} />
      <View style={[styles.banner, layout.stage]}>
        <MuteBanner />
      </View>
      <Dock onTab={onTab} />
      <FirstHints tab={tab} />
    </DialogueProvider>
  )
})

const styles = StyleSheet.create({
  banner: { position: 'absolute', pointerEvents: 'box-none' },
})
