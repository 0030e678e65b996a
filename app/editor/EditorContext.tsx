import { createContext, useContext } from 'react'
import type { Envelope } from '@config/types/content'
import type { Scene } from '@config/types/scene'

export interface Speech {
  placementId: string
  text: string
  envelope: Envelope
  durationMs: number
}

export interface Editor {
  scene: Scene
  readOnly: boolean
  selectedId: string | null
  select(id: string | null): void
  /** Shows a bubble over a figure and moves its mouth, until called with null. */
  showSpeech(speech: Speech | null): void
}

export const EditorContext = createContext<Editor | null>(null)

export function useEditor(): Editor {
  const editor = useContext(EditorContext)
  if (!editor) throw new Error('useEditor works only inside the Editor.')
  return editor
}
