import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react'
import { MODELS } from '@config/catalog/models'
import { MAX_CUES } from '@config/limits'
import type { Placement } from '@config/types/scene'
import { useAppDispatch } from '@hooks/useStore'
import { noticeShown } from '@state/slices/noticeSlice'
import { useEditor } from '../EditorContext'
import { VoiceRecorder } from '../voice-recorder/VoiceRecorder'

type LineList = 'film' | 'voice' | 'scene'

interface Dialogue {
  characters: Placement[]
  /** Who gets the next line: the selected character, or else the first. */
  speaker: Placement | undefined
  list: LineList
  showList(list: LineList): void
  openRecorder(): void
}

const DialogueContext = createContext<Dialogue | null>(null)

interface DialogueProviderProps {
  children: ReactNode
}

/** It sits above the Editor's layout, so that turning the phone loses no recording. */
export function DialogueProvider({ children }: DialogueProviderProps): ReactElement {
  const { scene, selectedId } = useEditor()
  const dispatch = useAppDispatch()
  const [chosenList, showList] = useState<LineList>('film')
  const [isRecorderOpen, setRecorderOpen] = useState(false)
  const characters = scene.placements.filter(
    ({ modelId }) => MODELS.get(modelId).kind === 'character'
  )
  const speaker = characters.find(({ id }) => id === selectedId) ?? characters.at(0)
  const list = chosenList === 'voice' && scene.clips.length === 0 ? 'film' : chosenList

  function openRecorder(): void {
    if (scene.cues.length < MAX_CUES) setRecorderOpen(true)
    else dispatch(noticeShown({ key: 'rules.cues', values: { limit: MAX_CUES } }))
  }

  function handleSaved(): void {
    setRecorderOpen(false)
    showList('scene')
  }

  return (
    <DialogueContext value={{ characters, speaker, list, showList, openRecorder }}>
      {children}
      {isRecorderOpen && speaker && (
        <VoiceRecorder
          sceneId={scene.id}
          speaker={speaker}
          onSaved={handleSaved}
          onClose={() => setRecorderOpen(false)}
        />
      )}
    </DialogueContext>
  )
}

export function useDialogue(): Dialogue {
  const dialogue = useContext(DialogueContext)
  if (!dialogue) throw new Error('useDialogue needs a DialogueProvider above it.')
  return dialogue
}
