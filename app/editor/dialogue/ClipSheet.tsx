import Check from 'lucide-react-native/icons/check'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Columns } from '@components/ui/Columns'
import { Face } from '@components/ui/Face'
import { Field } from '@components/ui/Field'
import { Sheet } from '@components/ui/Sheet'
import { TEXT_LIMITS } from '@config/limits'
import type { Placement, Scene, VoiceClip, VoiceFilter } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useAppDispatch } from '@hooks/useStore'
import { changeClip, removeClip, voiceLine } from '@modules/scene/dialogue'
import { editScene } from '@state/workflows/editing'
import { useEditor } from '../EditorContext'
import { PreviewButton } from '../voice-recorder/PreviewButton'
import { VoiceChips } from '../voice-recorder/VoiceChips'
import { useLines } from './useLines'

interface CaptionFieldProps {
  saved: string
  onChange(caption: string): void
}

/** The field keeps the spaces that are being typed, and the scene gets the words without them. */
function CaptionField({ saved, onChange }: CaptionFieldProps): ReactElement {
  const { t } = useTranslation()
  const [typed, setTyped] = useState(saved)
  return (
    <Field
      label={t('dialogue.caption')}
      placeholder={t('dialogue.captionPlaceholder')}
      value={typed}
      limit={TEXT_LIMITS.caption}
      returnKeyType="done"
      onChangeText={(text) => {
        setTyped(text)
        onChange(text.trim())
      }}
    />
  )
}

interface ClipSheetProps {
  clip: VoiceClip
  speaker: Placement
  onClose(): void
}

/** Changes a recording's voice and caption. Each change is saved at once, and Undo takes it back. */
export function ClipSheet({ clip, speaker, onClose }: ClipSheetProps): ReactElement {
  const { t } = useTranslation()
  const { scene } = useEditor()
  const dispatch = useAppDispatch()
  const lines = useLines()
  const line = voiceLine(clip.id)

  function handleVoice(filter: VoiceFilter): void {
    const edit = (before: Scene): Scene =>
      filter === clip.filter ? before : changeClip(before, clip.id, { filter })
    if (dispatch(editScene(scene.id, edit))) lines.say(clip.id, line, speaker.id, edit(scene))
  }

  function handleCaption(caption: string): void {
    const mergeKey = `caption:${clip.id}`
    dispatch(
      editScene(scene.id, (before) => changeClip(before, clip.id, { caption }), { mergeKey })
    )
  }

  function handleDelete(): void {
    dispatch(editScene(scene.id, (before) => removeClip(before, clip.id)))
    onClose()
  }

  return (
    <Sheet
      title={t('dialogue.clipName', { number: scene.clips.indexOf(clip) + 1 })}
      leading={<Face modelId={speaker.modelId} size={50} />}
      onClose={onClose}
    >
      <Columns>
        <VoiceChips value={clip.filter} onChange={handleVoice} />
        <View style={styles.parts}>
          <CaptionField saved={clip.caption} onChange={handleCaption} />
          <View style={styles.actions}>
            <PreviewButton
              preview={lines}
              onPlay={() => lines.say(clip.id, line, speaker.id)}
              style={styles.share}
            />
            <Button
              label={t('common.delete')}
              icon={Trash}
              tone="danger"
              stacked
              onPress={handleDelete}
              style={styles.share}
            />
            <Button
              label={t('common.done')}
              icon={Check}
              tone="crimson"
              stacked
              onPress={onClose}
              style={styles.share}
            />
          </View>
        </View>
      </Columns>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.l },
  actions: { flexDirection: 'row', gap: SPACE.s },
  share: { flex: 1 },
})
