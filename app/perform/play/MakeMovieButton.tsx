import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Scissors from 'lucide-react-native/icons/scissors'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import { Tool } from '@components/ui/Tool'
import type { Take } from '@config/types/performance'
import { useLayout } from '@hooks/useLayout'
import { useAppDispatch } from '@hooks/useStore'
import { endingAt } from '@modules/performance/performance'
import { formatClock } from '@modules/text/clock'
import { maxActionMs, movieTiming } from '@modules/titles/timing'
import { createMovie, hasRoomToRecord } from '@state/workflows/movies'
import { useIsSmallPhone } from '../live/SetLayout'
import { NoRoomDialog } from '../NoRoomDialog'

interface MakeMovieButtonProps {
  disabled: boolean
  finish(): Promise<Take>
  onMovie(movieId: string): void
  style: ViewStyle
}

/** Makes a movie of the kept moves, without sitting through them. */
export function MakeMovieButton({
  disabled,
  finish,
  onMovie,
  style,
}: MakeMovieButtonProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const isSmall = useIsSmallPhone()
  const [step, setStep] = useState<'idle' | 'busy' | 'noRoom' | { tooLong: Take }>('idle')

  async function make(take: Take): Promise<void> {
    setStep('busy')
    const performance = endingAt(take.performance, movieTiming(take).actionMs)
    const movieId = await dispatch(createMovie({ ...take, performance }))
    if (movieId) onMovie(movieId)
    else setStep('idle')
  }

  async function handlePress(): Promise<void> {
    setStep('busy')
    const take = await finish()
    if (!(await dispatch(hasRoomToRecord()))) setStep('noRoom')
    else if (take.performance.durationMs > maxActionMs(take.scene)) setStep({ tooLong: take })
    else await make(take)
  }

  const isBusy = step === 'busy'
  const control = {
    label: t('perform.makeMovie'),
    tone: 'brass',
    disabled,
    onPress: isBusy ? undefined : () => void handlePress(),
    style,
  } as const
  return (
    <>
      {isLandscape && !isSmall ? (
        <Button {...control} icon={Clapperboard} busy={isBusy} />
      ) : (
        <Tool
          {...control}
          icon={isBusy ? Hourglass : Clapperboard}
          aria-busy={isBusy}
          color="ink"
          fitted
        />
      )}
      {step === 'noRoom' && <NoRoomDialog onClose={() => setStep('idle')} />}
      {typeof step === 'object' && (
        <Confirm
          title={t('perform.tooLongTitle')}
          message={t('perform.tooLongMessage', {
            clock: formatClock(maxActionMs(step.tooLong.scene)),
          })}
          confirmLabel={t('perform.makeAnyway')}
          icon={Scissors}
          onConfirm={() => void make(step.tooLong)}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  )
}
