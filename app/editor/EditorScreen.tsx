import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { StageView } from '@components/stage-view/StageView'
import type { Scene } from '@config/types/scene'
import { COLORS } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useLiveSound } from '@hooks/useLiveSound'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { useViewPoint } from '@hooks/useViewPoint'
import { addPlacement, findPlacement } from '@modules/scene/placements'
import type { StageHandle } from '@stage/types'
import { selectIsReadOnly, selectScene } from '@state/selectors'
import { flushSaves } from '@state/workflows/saving'
import type { ScreenProps } from '../navigation/routes'
import { EditorContext, type Speech } from './EditorContext'
import { EditorControls } from './EditorControls'
import { editorLayout, isPaletteTab, type TabName } from './editorLayout'
import { StageContext } from './stage/StageContext'
import { createStaging } from './stage/staging'
import { useFraming } from './stage/useFraming'
import { useThumbnail } from './stage/useThumbnail'

export function EditorScreen({ route }: ScreenProps<'Editor'>): ReactElement | null {
  const scene = useAppSelector((state) => selectScene(state, route.params.sceneId))
  return scene ? <SceneEditor key={scene.id} scene={scene} /> : null
}

interface SceneEditorProps {
  scene: Scene
}

function SceneEditor({ scene }: SceneEditorProps): ReactElement {
  const readOnly = useAppSelector((state) => selectIsReadOnly(state, scene.id))
  const dispatch = useAppDispatch()
  const sound = useLiveSound()
  const root = useRef<View>(null)
  const toViewPoint = useViewPoint(root)
  const [view, setView] = useState<StageHandle | null>(null)
  const [staging] = useState(() => createStaging(scene, sound))
  const [tab, setTab] = useState<TabName>('Cast')
  const [chosenId, select] = useState<string | null>(null)
  const [speech, setSpeech] = useState<Speech | null>(null)
  const [incomingModelId, preload] = useState<string | null>(null)
  const [drawnModelIds, setDrawnModelIds] = useState<string[] | null>(null)
  const windowLayout = useLayout()
  const layout = useMemo(() => editorLayout(windowLayout, tab), [windowLayout, tab])

  // Undo can take the chosen figure away, or put it back in a hand.
  const chosen = findPlacement(scene, chosenId)
  const selected = chosen?.holderId ? findPlacement(scene, chosen.holderId) : chosen
  const selectedId = selected?.id ?? null
  const ringedId = isPaletteTab(tab) || tab === 'Dialogue' ? selectedId : null
  const stocked = useMemo(
    () => (incomingModelId ? addPlacement(scene, 'incoming', incomingModelId) : scene),
    [scene, incomingModelId]
  )
  const isAdding = scene.placements.some(
    ({ modelId }) => drawnModelIds?.includes(modelId) === false
  )
  const showSpeech = useCallback(
    (next: Speech | null) => {
      staging.setSpeech(next)
      setSpeech(next)
    },
    [staging]
  )
  const editor = useMemo(
    () => ({ scene, readOnly, selectedId, select, showSpeech }),
    [scene, readOnly, selectedId, showSpeech]
  )
  const stage = useMemo(
    () => ({ view, staging, layout, toViewPoint, preload }),
    [view, staging, layout, toViewPoint]
  )

  useEffect(() => staging.setView(view), [staging, view])
  useEffect(() => staging.setScene(scene), [staging, scene])
  useEffect(() => view?.wake(), [view, tab, ringedId])
  useEffect(() => void sound.prepare(staging.marks().take), [sound, staging])
  useFraming(staging, { placements: scene.placements, selectedId, layout, tab })
  useThumbnail(scene, view, isAdding)
  useFocusEffect(useCallback(() => () => void dispatch(flushSaves()), [dispatch]))

  return (
    <EditorContext value={editor}>
      <StageContext value={stage}>
        <View ref={root} style={styles.screen}>
          <StageView
            ref={setView}
            scene={stocked}
            playing={speech !== null}
            picture={() => ({
              frame: staging.nextFrame(layout.aspect),
              ringedIds: [staging.draft()?.ringedId ?? ringedId ?? []].flat(),
              inset: layout.inset,
            })}
            onDrawn={staging.reportDrawn}
            onReady={() => setDrawnModelIds(stocked.placements.map(({ modelId }) => modelId))}
            style={StyleSheet.absoluteFill}
          />
          <EditorControls tab={tab} speech={speech} onTab={setTab} />
        </View>
      </StageContext>
    </EditorContext>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.night },
})
