import HardDrive from 'lucide-react-native/icons/hard-drive'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@components/ui/Button'
import { IconTile } from '@components/ui/IconTile'
import { Dialog } from '@components/ui/Sheet'
import { Text } from '@components/ui/Text'
import { MIN_FREE_BYTES } from '@config/limits'

interface NoRoomDialogProps {
  onClose(): void
}

export function NoRoomDialog({ onClose }: NoRoomDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('perform.noRoomTitle')}
      leading={<IconTile icon={HardDrive} tone="brass" size={44} round />}
      onClose={onClose}
    >
      <Text type="prose" color="soft">
        {t('perform.noRoomMessage', { megabytes: MIN_FREE_BYTES / 2 ** 20 })}
      </Text>
      <Button label={t('common.ok')} tone="blue" size="medium" onPress={onClose} />
    </Dialog>
  )
}
