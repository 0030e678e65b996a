import CircleCheck from 'lucide-react-native/icons/circle-check'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@components/ui/Button'
import { Panel } from '@components/ui/Panel'
import { Tip } from '@components/ui/Tip'
import type { Pack, PackState } from '@config/types/content'
import { useGate } from '@context/GateContext'
import { useServices } from '@context/ServicesContext'
import { useSound } from '@context/SoundContext'
import { useAppDispatch } from '@hooks/useStore'
import { useTask } from '@hooks/useTask'
import { buyPack, restorePurchases } from '@state/workflows/purchases'
import { NoStore } from './NoStore'

interface StoreActionsProps {
  pack: Pack
  state: PackState
}

export function StoreActions({ pack, state }: StoreActionsProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const askGrownUp = useGate()
  const sound = useSound()
  const { billing } = useServices()
  const [price, setPrice] = useState<string>()
  const restoring = useTask()

  useEffect(() => {
    // Without a price Buy still works, since the store's own sheet shows it.
    billing?.getProducts().then(
      ({ products }) => setPrice(products.find(({ id }) => id === pack.productId)?.price),
      () => {}
    )
  }, [billing, pack])

  async function buy(): Promise<void> {
    if (await dispatch(buyPack(pack.id))) sound.playEffect('success')
  }

  if (state === 'owned')
    return (
      <Panel>
        <Tip icon={CircleCheck} color="mint" message={t('packs.yours')} />
      </Panel>
    )
  if (!billing) return <NoStore />
  return (
    <>
      <Button
        label={t('packs.buy')}
        hint={price ? t('packs.priceHint', { price }) : t('gate.title')}
        icon={ShoppingBag}
        tone="brass"
        size="large"
        busy={state === 'purchasing'}
        disabled={restoring.isBusy}
        onPress={() => askGrownUp(() => void buy())}
      />
      <Button
        label={t('packs.restore')}
        icon={RefreshCw}
        busy={restoring.isBusy}
        disabled={state === 'purchasing'}
        onPress={() => restoring.run(() => dispatch(restorePurchases()))}
      />
    </>
  )
}
