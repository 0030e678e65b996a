import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash2 from 'lucide-react-native/icons/trash-2'
import { type ReactElement, useLayoutEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@components/ui/Button'
import { Dialog } from '@components/ui/Sheet'
import { Text } from '@components/ui/Text'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectNotice } from '@state/selectors'
import { noticeDismissed } from '@state/slices/noticeSlice'

export interface UnsavedChoices {
  onRetry(): void
  onThrowAway(): void
  onClose(): void
}

/** Asks what to do with a performance that the disk has refused. */
export function UnsavedDialog({
  title,
  onRetry,
  onThrowAway,
  onClose,
}: UnsavedChoices & { title: string }): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const notice = useAppSelector(selectNotice)
  // A failed save's notice would cover the dialog, which says the same.
  useLayoutEffect(() => {
    if (notice && notice.key !== 'storage.movesNewer') dispatch(noticeDismissed())
  }, [dispatch, notice])

  return (
    <Dialog title={title} onClose={onClose}>
      <Text type="prose" color="soft">
        {t('perform.unsavedMessage')}
      </Text>
      <Button
        label={t('common.retry')}
        icon={RotateCw}
        tone="crimson"
        size="medium"
        onPress={onRetry}
      />
      <Button
        label={t('perform.throwAway')}
        icon={Trash2}
        tone="danger"
        size="medium"
        onPress={onThrowAway}
      />
    </Dialog>
  )
}
