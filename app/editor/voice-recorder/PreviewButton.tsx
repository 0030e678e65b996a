import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { StyleProp, ViewStyle } from 'react-native'
import { Button } from '@components/ui/Button'
import type { Preview } from '@hooks/usePreview'

interface PreviewButtonProps {
  preview: Omit<Preview, 'play'>
  disabled?: boolean
  onPlay(): void
  style: StyleProp<ViewStyle>
}

export function PreviewButton({ preview, onPlay, ...props }: PreviewButtonProps): ReactElement {
  const { t } = useTranslation()
  const isPlaying = preview.playingId !== null
  return (
    <Button
      label={t(isPlaying ? 'sound.stop' : 'sound.preview')}
      icon={isPlaying ? Square : Play}
      tone="blue"
      filledIcon
      stacked
      silent
      busy={preview.isLoading}
      onPress={isPlaying ? preview.stop : onPlay}
      {...props}
    />
  )
}
