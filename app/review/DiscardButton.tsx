import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import type { Movie } from '@config/types/movie'
import { useAppDispatch } from '@hooks/useStore'
import { discardMovie } from '@state/workflows/movies'

interface DiscardButtonProps {
  movie: Movie
  stacked?: boolean
  style?: StyleProp<ViewStyle>
}

export function DiscardButton({ movie, stacked, style }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [isAsking, setIsAsking] = useState(false)

  function handleConfirm(): void {
    setIsAsking(false)
    void dispatch(discardMovie(movie.id))
  }

  return (
    <>
      <Button
        label={t('review.discard.button')}
        icon={Trash}
        tone="danger"
        size="medium"
        stacked={stacked}
        onPress={() => setIsAsking(true)}
        style={style}
      />
      {isAsking && (
        <Confirm
          title={t('review.discard.title')}
          message={t(movie.shareUrl ? 'review.discard.messageWithLink' : 'review.discard.message')}
          confirmLabel={t('review.discard.confirm')}
          icon={Trash}
          destructive
          onConfirm={handleConfirm}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  )
}
