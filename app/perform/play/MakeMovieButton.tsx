import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Scissors from 'lucide-react-native/icons/scissors'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Confirm } from '@components/ui/Confirm'
import { Tool } from '@components/ui/Tool'
import type { Take } from '@config/types/performance'
import { useAppDispatch } from '@hooks/useStore'
import { endingAt } from '@modules/performance/performance'
import { formatClock } from '@modules/text/clock'
import { maxActionMs, movieTiming } from '@modules/titles/timing'
import { createMovie, hasRoomToRecord } from '@state/workflows/movies'
import { NoRoomDialog } from '../NoRoomDialog'

interface MakeMovieButtonProps {
  disabled: boolean
  finish(): Promise<Take>
  onMovie(movieId: string): void
}

/** Makes a movie of the kept moves, without sitting through them. */
export function MakeMovieButton({ disabled, finish, onMovie }: MakeMovieButtonProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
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

  return (
    <>
      <Tool
        label={t('perform.makeMovie')}
        icon={Clapperboard}
        tone="brass"
        color="ink"
        fitted
        disabled={disabled || step === 'busy'}
        onPress={() => void handlePress()}
        style={styles.button}
      />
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

const styles = StyleSheet.create({ button: { flex: 1.8, paddingHorizontal: 6 } })
