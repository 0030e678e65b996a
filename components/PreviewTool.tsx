import Hourglass from 'lucide-react-native/icons/hourglass'
import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Tool } from './ui/Tool'

interface PreviewToolProps {
  /** What it plays, for its accessible name. */
  name: string
  isPlaying: boolean
  isLoading?: boolean
  onPress(): void
}

export function PreviewTool({
  name,
  isPlaying,
  isLoading,
  onPress,
}: PreviewToolProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Tool
      label={t(isPlaying ? 'sound.stop' : 'sound.preview')}
      aria-label={t(isPlaying ? 'sound.stopOf' : 'sound.previewOf', { name })}
      icon={!isPlaying ? Play : isLoading ? Hourglass : Square}
      filledIcon
      fitted
      silent
      onPress={onPress}
      style={styles.tool}
    />
  )
}

const styles = StyleSheet.create({ tool: { width: 58 } })
