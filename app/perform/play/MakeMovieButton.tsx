import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Hourglass from 'lucide-react-native/icons/hourglass'
import Scissors from 'lucide-react-native/icons/scissors'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import { Tool } from '@components/ui/Tool'
import { useLayout } from '@hooks/useLayout'
import { formatClock } from '@modules/text/clock'
import { maxActionMs } from '@modules/titles/timing'
import { useIsSmallPhone } from '../live/useIsSmallPhone'
import { NoRoomDialog } from '../NoRoomDialog'
import type { MovieMaking } from './useMovieMaking'

interface MakeMovieButtonProps {
  disabled: boolean
  making: MovieMaking
  style: ViewStyle
}

/** Makes a movie of the kept moves, without sitting through them. */
export function MakeMovieButton({
  disabled,
  making: { step, begin, make, cancel },
  style,
}: MakeMovieButtonProps): ReactElement {
  const { t } = useTranslation()
  const { isLandscape } = useLayout()
  const isSmall = useIsSmallPhone()
  const isBusy = step === 'busy'
  const control = {
    label: t('perform.makeMovie'),
    tone: 'brass',
    disabled,
    onPress: isBusy ? undefined : () => void begin(),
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
      {step === 'noRoom' && <NoRoomDialog onClose={cancel} />}
      {typeof step === 'object' && (
        <Confirm
          title={t('perform.tooLongTitle')}
          message={t('perform.tooLongMessage', {
            clock: formatClock(maxActionMs(step.tooLong.scene)),
          })}
          confirmLabel={t('perform.makeAnyway')}
          icon={Scissors}
          onConfirm={() => void make(step.tooLong)}
          onClose={cancel}
        />
      )}
    </>
  )
}
