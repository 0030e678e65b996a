import { useIsFocused } from '@react-navigation/native'
import Ban from 'lucide-react-native/icons/ban'
import Crosshair from 'lucide-react-native/icons/crosshair'
import Frame from 'lucide-react-native/icons/frame'
import { type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FaceRow } from '@components/FaceRow'
import { FaceChoice } from '@components/ui/Face'
import { SPACE } from '@constants/theme'
import { useCameraStills } from '@hooks/useCameraStills'
import { castOf } from '@modules/performance/cast'
import { followWith } from '@modules/scene/cameras'
import { useEditor } from '../EditorContext'
import { Heading } from '../Heading'
import { useStage } from '../stage/StageContext'
import { marksEngine } from '../stage/tryOut'
import { useEdit } from '../useEdit'
import { CameraCard } from './CameraCard'
import { ShotPicker } from './ShotPicker'

const FACE_SIZE = 52

export function CamerasTab(): ReactElement {
  const { t } = useTranslation()
  const { scene } = useEditor()
  const { view, layout } = useStage()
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
      <Heading icon={Crosshair} title={follows} style={styles.heading} />
      <View>
        <FaceRow
          label={follows}
          figures={castOf(scene).map(({ mark }) => mark)}
          chosenId={targetPlacementId}
          onChoose={handleFollow}
          size={FACE_SIZE}
          style={styles.faces}
        >
          <FaceChoice
            label={t('editor.cameras.nobody')}
            icon={Ban}
            size={FACE_SIZE}
            selected={targetPlacementId === null}
            onPress={() => handleFollow(null)}
          />
        </FaceRow>
      </View>
      {layout.isDockTall && (
        <>
          <Heading icon={Frame} title={t('editor.cameras.shot')} style={styles.heading} />
          <ShotPicker style={styles.shots} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  cards: { flex: 1, maxHeight: 170, flexDirection: 'row', gap: SPACE.s, padding: SPACE.s },
  heading: { paddingHorizontal: SPACE.m, paddingTop: SPACE.xs },
  faces: { gap: SPACE.xs, padding: SPACE.s },
  shots: { margin: SPACE.s },
})
