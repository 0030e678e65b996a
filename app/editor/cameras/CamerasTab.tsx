import { useIsFocused } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import Crosshair from 'lucide-react-native/icons/crosshair'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { FaceChoice } from '@components/ui/Face'
import { Icon } from '@components/ui/Icon'
import { Text } from '@components/ui/Text'
import { MODELS } from '@config/catalog/models'
import { SPACE } from '@constants/theme'
import { useCameraStills } from '@hooks/useCameraStills'
import { castOf } from '@modules/performance/cast'
import { followWith } from '@modules/scene/cameras'
import { useEditor } from '../EditorContext'
import { useStage } from '../stage/StageContext'
import { marksEngine } from '../stage/tryOut'
import { useEdit } from '../useEdit'
import { CameraCard } from './CameraCard'

const FACE_SIZE = 52

export function CamerasTab(): ReactElement {
  const { t } = useTranslation()
  const { scene } = useEditor()
  const { view } = useStage()
  const edit = useEdit()
  const isFocused = useIsFocused()
  const stills = useCameraStills(
    useMemo(() => ({ current: view }), [view]),
    useMemo(() => (isFocused ? marksEngine(scene) : null), [scene, isFocused])
  )
  const { slot, targetPlacementId } = scene.cameras[scene.activeCamera - 1]
  const follows = t('editor.cameras.follows', { slot })

  function handleFollow(targetId: string | null): void {
    edit((before) => followWith(before, slot, targetId))
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('editor.cameras.first')} style={styles.cards}>
        {scene.cameras.map((camera) => (
          <CameraCard
            key={camera.slot}
            camera={camera}
            isActive={camera.slot === slot}
            still={stills[camera.slot]}
          />
        ))}
      </View>
      <View style={styles.heading}>
        <Icon shape={Crosshair} color="brass" />
        <Text type="heading" numberOfLines={1} style={styles.words}>
          {follows}
        </Text>
      </View>
      <View role="radiogroup" aria-label={follows}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.faces}
        >
          {castOf(scene).map(({ mark: { id, modelId } }) => (
            <FaceChoice
              key={id}
              label={t(MODELS.get(modelId).nameKey)}
              modelId={modelId}
              size={FACE_SIZE}
              selected={id === targetPlacementId}
              onPress={() => handleFollow(id)}
            />
          ))}
          <FaceChoice
            label={t('editor.cameras.nobody')}
            icon={Ban}
            size={FACE_SIZE}
            selected={targetPlacementId === null}
            onPress={() => handleFollow(null)}
          />
        </ScrollView>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  cards: { flex: 1, maxHeight: 150, flexDirection: 'row', gap: SPACE.s, padding: SPACE.s },
  heading: { flexDirection: 'row', gap: SPACE.s, paddingHorizontal: SPACE.m, paddingTop: SPACE.xs },
  words: { flex: 1 },
  faces: { gap: SPACE.xs, padding: SPACE.s },
})
