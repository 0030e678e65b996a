import Mic from 'lucide-react-native/icons/mic'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { FaceChoice } from '@components/ui/Face'
import { MODELS } from '@config/catalog/models'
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
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('dialogue.who')} style={styles.faces}>
          {characters.map(({ id, modelId }) => (
            <FaceChoice
              key={id}
              label={t(MODELS.get(modelId).nameKey)}
              modelId={modelId}
              selected={id === speaker.id}
              onPress={() => select(id)}
            />
          ))}
        </View>
      </ScrollView>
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
  faces: { flexDirection: 'row', paddingHorizontal: SPACE.s, paddingTop: 10 },
  record: { width: 132, minHeight: 60, marginTop: SPACE.xs },
})
