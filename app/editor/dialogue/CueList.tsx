import Hourglass from 'lucide-react-native/icons/hourglass'
import Play from 'lucide-react-native/icons/play'
import Trash from 'lucide-react-native/icons/trash'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedRef } from 'react-native-reanimated'
import { ReorderList } from '@components/ReorderList'
import { Face } from '@components/ui/Face'
import { Icon } from '@components/ui/Icon'
import { Press } from '@components/ui/Press'
import { Row } from '@components/ui/Row'
import { Text } from '@components/ui/Text'
import { Tool } from '@components/ui/Tool'
import { Rescaled, Unscaled } from '@components/WindowScale'
import type { DialogueCue } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { moveCue, removeCue } from '@modules/scene/dialogue'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'
import { CueOptions } from './CueOptions'
import { useLines } from './useLines'

/** The scene's lines, in the order in which they are spoken. */
export function CueList(): ReactElement {
  const { t } = useTranslation()
  const { scene, readOnly } = useEditor()
  const { scale } = useLayout()
  const edit = useEdit()
  const lines = useLines()
  const scrollRef = useAnimatedRef<Animated.ScrollView>()

  function handleDelete(cueId: string): void {
    if (cueId === lines.playingId) lines.stop()
    edit((before) => removeCue(before, cueId), 'remove')
  }

  function renderCue(cue: DialogueCue, handle: ReactElement): ReactElement {
    const { words: name, detail } = lines.labelsOf(cue)
    const isPlaying = cue.id === lines.playingId
    return (
      <Row tone={isPlaying ? 'blue' : 'raised'} style={styles.row}>
        {handle}
        <Press
          label={t(isPlaying ? 'sound.stopOf' : 'sound.previewOf', { name })}
          silent
          onPress={() => lines.toggle(cue.id, cue, cue.placementId)}
          style={styles.line}
        >
          <Face
            modelId={scene.placements.find(({ id }) => id === cue.placementId)?.modelId}
            size={40}
          />
          <View style={styles.words}>
            <Text type="small" numberOfLines={2}>
              {name}
            </Text>
            <View style={styles.detail}>
              <Icon
                shape={!isPlaying ? Play : lines.isLoading ? Hourglass : Volume2}
                size={13}
                filled={!isPlaying}
              />
              <Text type="tiny" numberOfLines={1}>
                {detail}
              </Text>
            </View>
          </View>
        </Press>
        <Tool
          label={t('common.delete')}
          aria-label={t('dialogue.deleteOf', { name })}
          icon={Trash}
          silent
          disabled={readOnly}
          onPress={() => handleDelete(cue.id)}
        />
      </Row>
    )
  }

  return (
    <Unscaled>
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={{ paddingHorizontal: SPACE.s * scale }}
      >
        {scene.cues.length > 0 && (
          <ReorderList
            items={scene.cues}
            keyOf={({ id }) => id}
            nameOf={(cue) => lines.labelsOf(cue).words}
            renderRow={(cue, handle) => <Rescaled>{renderCue(cue, handle)}</Rescaled>}
            onMove={(from, to) => edit((before) => moveCue(before, from, to))}
            scrollRef={scrollRef}
            gap={SPACE.xs * scale}
            disabled={readOnly}
          />
        )}
        <Rescaled>
          {scene.cues.length === 0 && (
            <Text type="note" color="soft" centered style={styles.empty}>
              {t('dialogue.noCues')}
            </Text>
          )}
          <CueOptions />
        </Rescaled>
      </Animated.ScrollView>
    </Unscaled>
  )
}

const styles = StyleSheet.create({
  empty: { padding: SPACE.s },
  row: { gap: 0, paddingLeft: SPACE.xs },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  words: { flex: 1, gap: 2 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
})
