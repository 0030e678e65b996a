import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Unlink from 'lucide-react-native/icons/unlink'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import X from 'lucide-react-native/icons/x'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@components/ui/Button'
import { Meter } from '@components/ui/Meter'
import { Text } from '@components/ui/Text'
import { Tip } from '@components/ui/Tip'
import type { Movie } from '@config/types/movie'
import { COLORS, RADIUS, SPACE } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useAppDispatch } from '@hooks/useStore'
import { noticeShown } from '@state/slices/noticeSlice'
import { withdrawLink } from '@state/workflows/movies'
import { createLink } from '@state/workflows/sharing'
import { ShareChoice } from './ShareChoice'

interface LinkSectionProps {
  movie: Movie
  /** Whether the pass of the gate is being spent on the link. */
  onSpent(isSpent: boolean): void
  onFailure(failure: string | null): void
  onClose(): void
}

export function LinkSection({
  movie,
  onSpent,
  onFailure,
  onClose,
}: LinkSectionProps): ReactElement {
  const { t, i18n } = useTranslation()
  const dispatch = useAppDispatch()
  const { system, sharing } = useServices()
  const [isOnline, setOnline] = useState(true)
  const [upload, setUpload] = useState<AbortController | null>(null)
  const [progress, setProgress] = useState(0)

  useEffect(() => system.watchOnline(setOnline), [system])
  useEffect(() => () => upload?.abort(), [upload])

  async function copy(url: string): Promise<void> {
    dispatch(
      noticeShown({ key: (await sharing.copyText(url)) ? 'share.copied' : 'share.notCopied' })
    )
  }

  async function handleCreate(): Promise<void> {
    const started = new AbortController()
    setUpload(started)
    setProgress(0)
    onFailure(null)
    onSpent(true)
    const result = await dispatch(
      createLink(movie.id, { signal: started.signal, onProgress: setProgress })
    )
    setUpload(null)
    if ('url' in result) return copy(result.url)
    onSpent(false)
    if (result.failure !== 'cancelled') onFailure(result.failure)
  }

  async function handleWithdraw(): Promise<void> {
    onClose()
    if (await dispatch(withdrawLink(movie.id))) dispatch(noticeShown({ key: 'share.withdrawn' }))
  }

  if (upload) {
    return (
      <View style={styles.box}>
        <Text type="heading">{t('share.uploading')}</Text>
        <Meter label={t('share.uploading')} value={progress} />
        <Button label={t('common.cancel')} icon={X} onPress={() => upload.abort()} />
      </View>
    )
  }
  const { shareUrl, shareExpiresAt } = movie
  if (shareUrl && shareExpiresAt) {
    const date = new Date(shareExpiresAt).toLocaleDateString(i18n.language, {
      day: 'numeric',
      month: 'long',
    })
    return (
      <View style={styles.box}>
        <Text type="heading">{t('share.worksUntil', { date })}</Text>
        <Text selectable type="note" color="sky">
          {shareUrl}
        </Text>
        <View style={styles.choices}>
          <Button
            label={t('share.copy')}
            icon={Copy}
            tone="blue"
            stacked
            onPress={() => void copy(shareUrl).then(() => onSpent(true))}
            style={styles.choice}
          />
          <Button
            label={t('share.withdraw')}
            icon={Unlink}
            tone="danger"
            stacked
            onPress={() => void handleWithdraw()}
            style={styles.choice}
          />
        </View>
      </View>
    )
  }
  if (!isOnline)
    return (
      <View style={styles.box}>
        <Tip icon={WifiOff} message={t('share.offline')} />
      </View>
    )
  return (
    <ShareChoice
      label={t('share.link')}
      hint={t('share.linkHint')}
      icon={Link}
      tone="fire"
      onPress={() => void handleCreate()}
    />
  )
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS.large,
    backgroundColor: COLORS.ink,
  },
  choices: { flexDirection: 'row', gap: SPACE.s },
  choice: { flex: 1 },
})
