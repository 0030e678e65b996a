import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { RenameDialog } from '@components/RenameDialog'
import { Button } from '@components/ui/Button'
import { Columns } from '@components/ui/Columns'
import { Confirm } from '@components/ui/Confirm'
import { Sheet } from '@components/ui/Sheet'
import type { Scene } from '@config/types/scene'
import { RADIUS, SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { useTask } from '@hooks/useTask'
import { selectMovies } from '@state/selectors'
import { deleteScene, duplicateScene } from '@state/workflows/scenes'
import { StoredPicture } from './StoredPicture'

interface SceneMenuProps {
  scene: Scene
  onClose(): void
}

export function SceneMenu({ scene, onClose }: SceneMenuProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const [step, setStep] = useState<'choose' | 'rename' | 'delete'>('choose')
  const { isBusy, run } = useTask()
  const count = useAppSelector(
    (state) => selectMovies(state).filter(({ sceneId }) => sceneId === scene.id).length
  )

  if (step === 'rename') return <RenameDialog sceneId={scene.id} onClose={onClose} />
  if (step === 'delete') {
    const warning = t('home.deleteMessage', { title: scene.title })
    return (
      <Confirm
        destructive
        title={t('home.deleteTitle')}
        message={count > 0 ? `${warning} ${t('home.deleteMovies', { count })}` : warning}
        confirmLabel={t('home.deleteForGood')}
        icon={Trash}
        busy={isBusy}
        onConfirm={() => run(() => dispatch(deleteScene(scene.id)).then(onClose))}
        onClose={onClose}
      />
    )
  }
  const picture = (
    <StoredPicture
      path={scene.thumbnailPath}
      worldId={scene.worldId}
      style={isLandscape ? styles.poster : styles.stamp}
    />
  )
  return (
    <Sheet title={scene.title} leading={!isLandscape && picture} onClose={onClose}>
      <Columns>
        {isLandscape && picture}
        <View style={styles.choices}>
          <Button
            label={t('home.rename')}
            icon={Pencil}
            size="medium"
            disabled={isBusy}
            onPress={() => setStep('rename')}
          />
          <Button
            label={t('home.duplicate')}
            icon={Copy}
            size="medium"
            busy={isBusy}
            onPress={() => run(() => dispatch(duplicateScene(scene.id)).then(onClose))}
          />
          <Button
            label={t('common.delete')}
            icon={Trash}
            tone="danger"
            size="medium"
            disabled={isBusy}
            onPress={() => setStep('delete')}
            style={styles.apart}
          />
        </View>
      </Columns>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  poster: { flexGrow: 1, borderRadius: RADIUS.large },
  choices: { gap: SPACE.m },
  stamp: { width: 72, height: 44, borderRadius: RADIUS.field },
  apart: { marginTop: SPACE.m },
})
