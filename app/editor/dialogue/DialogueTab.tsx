import Film from 'lucide-react-native/icons/film'
import ListOrdered from 'lucide-react-native/icons/list-ordered'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import Mic from 'lucide-react-native/icons/mic'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconTile } from '@components/ui/IconTile'
import { Segmented } from '@components/ui/Segmented'
import { Text } from '@components/ui/Text'
import { MAX_CUES } from '@config/limits'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useEditor } from '../EditorContext'
import { CueList } from './CueList'
import { useDialogue } from './DialogueContext'
import { DialogueSpeakers } from './DialogueSpeakers'
import { LineLibrary } from './LineLibrary'

export function DialogueTab(): ReactElement {
  const { t } = useTranslation()
  const { scene, select } = useEditor()
  const { isLandscape } = useLayout()
  const { speaker, list, showList } = useDialogue()
  const speakerId = speaker?.id ?? null

  // The ring on the stage shows who gets the next line.
  useEffect(() => select(speakerId), [select, speakerId])

  if (!speaker) {
    return (
      <View style={styles.empty}>
        <IconTile icon={MessageCircleMore} tone="brass" size={56} round />
        <Text type="heading" centered>
          {t('dialogue.who')}
        </Text>
        <Text type="prose" color="soft" centered>
          {t('dialogue.noCast')}
        </Text>
      </View>
    )
  }

  const lists = [
    { value: 'film', label: t('dialogue.filmLines'), icon: Film },
    { value: 'voice', label: t('dialogue.myLines'), icon: Mic },
    {
      value: 'scene',
      label: t('dialogue.inScene', { used: scene.cues.length, limit: MAX_CUES }),
      icon: ListOrdered,
    },
  ] as const
  // Three have no room for their icons.
  const options =
    scene.clips.length > 0
      ? lists.map(({ value, label }) => ({ value, label }))
      : lists.filter(({ value }) => value !== 'voice')

  return (
    <View style={styles.tab}>
      {!isLandscape && <DialogueSpeakers />}
      <Segmented
        label={t('dialogue.lists')}
        options={options}
        value={list}
        onChange={showList}
        style={styles.lists}
      />
      {list === 'scene' ? (
        <CueList />
      ) : (
        <LineLibrary key={`${list}:${speaker.id}`} source={list} speaker={speaker} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  lists: { margin: SPACE.s },
  empty: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    padding: SPACE.m,
  },
})
