import Clapperboard from 'lucide-react-native/icons/clapperboard'
import Layers from 'lucide-react-native/icons/layers'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Backdrop } from '@components/ui/Backdrop'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Screen } from '@components/ui/Screen'
import { Dialog } from '@components/ui/Sheet'
import { Text } from '@components/ui/Text'
import { Waiting } from '@components/Waiting'
import { WORLDS } from '@config/catalog/worlds'
import { useAppDispatch } from '@hooks/useStore'
import { EMPTY_PERFORMANCE, hasEvents } from '@modules/performance/performance'
import { hasRoomToRecord } from '@state/workflows/movies'
import { NoRoomDialog } from '../NoRoomDialog'
import { RecordSet, type RecordSetProps } from './RecordSet'

/** What comes before the countdown: is there room, and with or without the kept moves? */
export function RecordEntrance({ take: keptTake, onMovie, onLeave }: RecordSetProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [hasRoom, setHasRoom] = useState<boolean>()
  const [take, setTake] = useState(hasEvents(keptTake.performance) ? null : keptTake)

  useEffect(() => void dispatch(hasRoomToRecord()).then(setHasRoom), [dispatch])

  if (hasRoom && take) return <RecordSet take={take} onMovie={onMovie} onLeave={onLeave} />
  return (
    <Screen
      backdrop={<Backdrop path={WORLDS.get(keptTake.scene.worldId).picturePath} scrim={false} />}
    >
      {hasRoom === undefined && <Waiting />}
      {hasRoom === false && <NoRoomDialog onClose={onLeave} />}
      {hasRoom && (
        <Dialog
          title={t('perform.askTitle')}
          leading={<IconTile icon={Clapperboard} tone="brass" size={44} round />}
          onClose={onLeave}
        >
          <Text type="prose" color="soft">
            {t('perform.askMessage')}
          </Text>
          <Button
            label={t('perform.withMoves')}
            icon={Layers}
            tone="crimson"
            size="large"
            onPress={() => setTake(keptTake)}
          />
          <Button
            label={t('perform.startFresh')}
            icon={Sparkles}
            size="medium"
            onPress={() => setTake({ ...keptTake, performance: EMPTY_PERFORMANCE })}
          />
        </Dialog>
      )}
    </Screen>
  )
}
