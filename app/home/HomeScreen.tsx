import type { ReactElement } from 'react'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectScenes } from '@state/selectors'
import { checkRoomForScene } from '@state/workflows/scenes'
import type { ScreenProps } from '../navigation/routes'
import { EmptyHome } from './EmptyHome'
import { Library } from './Library'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const dispatch = useAppDispatch()
  const hasScenes = useAppSelector((state) => selectScenes(state).length > 0)
  const Home = hasScenes ? Library : EmptyHome

  function handleNewScene(): void {
    if (dispatch(checkRoomForScene())) navigation.navigate('WorldPicker')
  }

  return (
    <Home
      onNewScene={handleNewScene}
      onPacks={() => navigation.navigate('Packs')}
      onSettings={() => navigation.navigate('Settings')}
    />
  )
}
