import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FaceRow } from '@components/FaceRow'
import { Button } from '@components/ui/Button'
import { SPACE } from '@constants/theme'
import { useEditor } from '../EditorContext'
import { useDialogue } from './DialogueContext'

export function DialogueSpeakers(): ReactElement | null {
  const { t } = useTranslation()
  const { readOnly, select } = useEditor()
  const { characters, speaker, openRecorder } = useDialogue()
  if (!speaker) return null
  return (
    <View style={styles.speakers}>
      <FaceRow
        label={t('dialogue.who')}
        figures={characters}
        chosenId={speaker.id}
        onChoose={select}
        size={52}
        style={styles.faces}
      />
      <Button
        label={t('dialogue.record')}
        icon={Mic}
        tone="crimson"
        disabled={readOnly}
        onPress={openRecorder}
        style={styles.record}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  speakers: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingRight: SPACE.s,
  },
  faces: { paddingHorizontal: SPACE.s, paddingTop: 10 },
  record: { width: 128, minHeight: 56, marginTop: 6 },
})
