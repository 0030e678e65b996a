import { FlashList } from '@shopify/flash-list'
import CirclePlus from 'lucide-react-native/icons/circle-plus'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { PreviewTool } from '@components/PreviewTool'
import { Row } from '@components/ui/Row'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import { MODELS } from '@config/catalog/models'
import type { Placement } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useScaledList } from '@hooks/useScaledList'
import { addCue, filmLine, type Line, voiceLine } from '@modules/scene/dialogue'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'
import { ClipSheet } from './ClipSheet'
import { useLines } from './useLines'

interface LineLibraryProps {
  source: Line['source']
  speaker: Placement
}

/** What a character could say: their own film lines, or any of the scene's recordings. */
export function LineLibrary({ source, speaker }: LineLibraryProps): ReactElement {
  const { t } = useTranslation()
  const { scene, readOnly } = useEditor()
  const { system } = useServices()
  const edit = useEdit()
  const lines = useLines()
  const scaledList = useScaledList()
  const [openClipId, setOpenClipId] = useState<string | null>(null)
  const openClip = scene.clips.find(({ id }) => id === openClipId)
  const isFilm = source === 'film'

  function handleAdd(id: string, line: Line): void {
    const isAdded = edit((before) => addCue(before, system.newId(), speaker.id, line), 'place')
    if (isAdded) lines.say(id, line, speaker.id)
  }

  function renderLine({ item: id }: { item: string }): ReactElement {
    const line = isFilm ? filmLine(id) : voiceLine(id)
    const { words: name, detail } = lines.labelsOf(line)
    const isPlaying = id === lines.playingId
    return (
      <Row tone={isPlaying ? 'blue' : 'raised'} style={styles.row}>
        <PreviewTool
          name={name}
          isPlaying={isPlaying}
          isLoading={lines.isLoading}
          onPress={() => lines.toggle(id, line, speaker.id)}
        />
        <View style={styles.words}>
          <Text type="small" numberOfLines={isFilm ? 3 : 1}>
            {name}
          </Text>
          {!isFilm && (
            <Text type="tiny" numberOfLines={1}>
              {detail}
            </Text>
          )}
        </View>
        {!isFilm && (
          <Tool
            label={t('dialogue.change')}
            aria-label={t('dialogue.changeOf', { name })}
            icon={Pencil}
            disabled={readOnly}
            onPress={() => setOpenClipId(id)}
          />
        )}
        <Tool
          label={t('dialogue.add')}
          aria-label={t('dialogue.addOf', { name })}
          icon={CirclePlus}
          color={isPlaying ? 'white' : 'brass'}
          silent
          disabled={readOnly}
          onPress={() => handleAdd(id, line)}
        />
      </Row>
    )
  }

  return (
    <>
      <FlashList
        {...scaledList}
        data={isFilm ? MODELS.get(speaker.modelId).filmLineIds : scene.clips.map(({ id }) => id)}
        keyExtractor={(id) => id}
        renderItem={renderLine}
      />
      {openClip && (
        <ClipSheet clip={openClip} speaker={speaker} onClose={() => setOpenClipId(null)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACE.s,
    marginBottom: SPACE.s,
    paddingHorizontal: SPACE.xs,
    gap: SPACE.xs,
  },
  words: { flex: 1 },
})
