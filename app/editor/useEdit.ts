import type { SoundEffectId } from '@config/catalog/soundEffects'
import type { Scene } from '@config/types/scene'
import { useSound } from '@context/SoundContext'
import { useHaptics } from '@hooks/useHaptics'
import { useAppDispatch } from '@hooks/useStore'
import { editScene } from '@state/workflows/editing'
import { useEditor } from './EditorContext'

/** Makes one step of Undo in the open scene. A refusal buzzes, says why and returns false. */
export function useEdit(): (edit: (scene: Scene) => Scene, effect?: SoundEffectId) => boolean {
  const { scene } = useEditor()
  const dispatch = useAppDispatch()
  const sound = useSound()
  const vibrate = useHaptics()
  return (edit, effect) => {
    const isKept = dispatch(editScene(scene.id, edit))
    if (!isKept) vibrate('warning')
    else if (effect) sound.playEffect(effect)
    return isKept
  }
}
