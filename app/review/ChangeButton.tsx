import { useNavigation } from '@react-navigation/native'
import Scissors from 'lucide-react-native/icons/scissors'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import type { Movie } from '@config/types/movie'
import { useAppDispatch } from '@hooks/useStore'
import { useTask } from '@hooks/useTask'
import { movesToStore } from '@modules/directing/keptMoves'
import { noticeShown } from '@state/slices/noticeSlice'
import { keepMoves } from '@state/workflows/moves'
import { openTake } from '@state/workflows/movies'
import type { ScreenProps } from '../navigation/routes'

interface ChangeButtonProps {
  movie: Movie
  style?: StyleProp<ViewStyle>
}

/** Makes the movie's moves its scene's kept moves, and opens them in Play. */
export function ChangeButton({ movie: { id, sceneId }, style }: ChangeButtonProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation<ScreenProps<'Review'>['navigation']>()
  const { isBusy, run } = useTask()

  async function change(): Promise<void> {
    if (!navigation.isFocused()) return
    const { data: take, problem } = await dispatch(openTake(id))
    if (!take)
      dispatch(
        noticeShown({ key: problem === 'newer' ? 'storage.movesNewer' : 'review.movesLost' })
      )
    if (take && (await dispatch(keepMoves(sceneId, movesToStore(take))))) {
      navigation.replace('Perform', { sceneId, mode: 'play', hasNewMoves: true })
    }
  }

  return (
    <Button
      label={t('review.ready.change')}
      icon={Scissors}
      size="medium"
      stacked
      busy={isBusy}
      onPress={() => run(change)}
      style={style}
    />
  )
}
