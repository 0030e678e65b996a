import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import Circle from 'lucide-react-native/icons/circle'
import Play from 'lucide-react-native/icons/play'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type ViewStyle } from 'react-native'
import { Disc } from '@components/ui/Disc'
import { Hud } from '@components/ui/Panel'
import { Tool } from '@components/ui/Tool'
import { COLORS, OUTLINE, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectCanRedo, selectCanUndo } from '@state/selectors'
import { redoEdit, undoEdit } from '@state/workflows/editing'
import { useEditor } from './EditorContext'
import { SceneTitle } from './SceneTitle'
import { useStage } from './stage/StageContext'

export function EditorHud(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const { hud } = useStage().layout
  const { scene, readOnly } = useEditor()
  const sceneId = scene.id
  const canUndo = useAppSelector((state) => selectCanUndo(state, sceneId))
  const canRedo = useAppSelector((state) => selectCanRedo(state, sceneId))
  const toolOf = (label: string): { label: string; style: ViewStyle } => ({
    label,
    style: isLandscape ? styles.fixedTool : { flex: label.length },
  })

  const back = (
    <>
      <Tool label={t('common.back')} icon={ArrowLeft} onPress={navigation.goBack} />
      <View style={styles.divider} />
    </>
  )

  return (
    <View style={[styles.row, hud]}>
      {isLandscape ? (
        <Hud style={[styles.bar, styles.titleBar]}>
          {back}
          <SceneTitle />
        </Hud>
      ) : (
        <SceneTitle asTab />
      )}
      <Hud style={[styles.bar, styles.mainBar, !isLandscape && styles.wholeBar]}>
        {!isLandscape && back}
        <Tool
          {...toolOf(t('editor.undo'))}
          icon={Undo2}
          fitted
          disabled={!canUndo || readOnly}
          onPress={() => dispatch(undoEdit(sceneId))}
        />
        <Tool
          {...toolOf(t('editor.redo'))}
          icon={Redo2}
          fitted
          disabled={!canRedo || readOnly}
          onPress={() => dispatch(redoEdit(sceneId))}
        />
        <Disc
          label={t('editor.play')}
          icon={Play}
          filledIcon
          tone="blue"
          size={hud.height + 4}
          crowned
          onPress={() => navigation.navigate('Perform', { sceneId, mode: 'play' })}
          style={styles.play}
        />
        <Disc
          label={t('editor.record')}
          icon={Circle}
          filledIcon
          tone="crimson"
          size={hud.height + 8}
          crowned
          disabled={readOnly}
          onPress={() => navigation.navigate('Perform', { sceneId, mode: 'record' })}
          style={styles.record}
        />
      </Hud>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.m,
    pointerEvents: 'box-none',
  },
  bar: { height: '100%', gap: 2 },
  titleBar: { flexShrink: 1 },
  mainBar: { paddingRight: 0 },
  wholeBar: { flex: 1 },
  divider: { width: OUTLINE, height: 32, borderRadius: 1, backgroundColor: `${COLORS.soft}40` },
  fixedTool: { width: 72 },
  play: { marginLeft: SPACE.xs, marginRight: SPACE.s },
  record: { marginRight: -OUTLINE },
})
