import type { ReactElement } from 'react'
import { useAppSelector } from '@hooks/useStore'
import { selectIsReadOnly, selectScene } from '@state/selectors'
import type { ScreenProps } from '../navigation/routes'
import { TitleDesk } from './TitleDesk'
import { TitleForm } from './TitleForm'

export function TitleEditorScreen({
  navigation,
  route,
}: ScreenProps<'TitleEditor'>): ReactElement | null {
  const { sceneId } = route.params
  const scene = useAppSelector((state) => selectScene(state, sceneId))
  const isReadOnly = useAppSelector((state) => selectIsReadOnly(state, sceneId))
  if (!scene) return null
  return (
    <TitleForm scene={scene} onDone={() => navigation.goBack()}>
      <TitleDesk isReadOnly={isReadOnly} />
    </TitleForm>
  )
}
