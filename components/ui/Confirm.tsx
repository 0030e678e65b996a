import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { Columns } from './Columns'
import type { IconShape } from './Icon'
import { IconTile } from './IconTile'
import { Dialog } from './Sheet'
import { Text } from './Text'

interface ConfirmProps {
  title: string
  message: string
  confirmLabel: string
  icon: IconShape
  destructive?: boolean
  busy?: boolean
  onConfirm(): void
  onClose(): void
}

export function Confirm({
  title,
  message,
  confirmLabel,
  icon,
  destructive,
  busy,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={title}
      leading={<IconTile icon={icon} tone="brass" size={44} round />}
      onClose={onClose}
    >
      <Text type="prose" color="soft">
        {message}
      </Text>
      <Columns>
        <Button
          label={confirmLabel}
          icon={icon}
          tone={destructive ? 'danger' : 'crimson'}
          size="medium"
          busy={busy}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} size="medium" onPress={onClose} />
      </Columns>
    </Dialog>
  )
}
