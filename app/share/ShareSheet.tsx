import FileVideo from 'lucide-react-native/icons/file-play'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Columns } from '@components/ui/Columns'
import { Picture } from '@components/ui/Picture'
import { Sheet } from '@components/ui/Sheet'
import { Tip } from '@components/ui/Tip'
import type { Movie } from '@config/types/movie'
import { RADIUS } from '@constants/theme'
import { useServices } from '@context/ServicesContext'
import { useFileUri } from '@hooks/useFileUri'
import { useAppDispatch, useAppSelector } from '@hooks/useStore'
import { selectScene } from '@state/selectors'
import { noticeShown } from '@state/slices/noticeSlice'
import { LinkSection } from './LinkSection'
import { ShareChoice } from './ShareChoice'

interface ShareSheetProps {
  movie: Movie
  onClose(): void
}

/** One pass of the gate shares once: as a file, or as a link. */
export function ShareSheet({ movie, onClose }: ShareSheetProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { sharing, links } = useServices()
  const title = useAppSelector((state) => selectScene(state, movie.sceneId)?.title ?? '')
  const poster = useFileUri(movie.posterPath)
  const [isSpent, setSpent] = useState(false)
  const [failure, setFailure] = useState<string | null>(null)

  function handleFile(): void {
    onClose()
    sharing
      .shareMovie(movie.filePath, title)
      .catch(() => dispatch(noticeShown({ key: 'share.fileFailed' })))
  }

  return (
    <Sheet
      title={t('share.title')}
      leading={<Picture uri={poster.uri} style={styles.poster} />}
      onClose={onClose}
    >
      {failure && <Tip icon={TriangleAlert} color="danger" message={t(`share.${failure}`)} />}
      <Columns>
        {!isSpent && (
          <ShareChoice
            label={t('share.file')}
            hint={t('share.fileHint')}
            icon={FileVideo}
            tone="fly"
            onPress={handleFile}
          />
        )}
        {links && (
          <LinkSection movie={movie} onSpent={setSpent} onFailure={setFailure} onClose={onClose} />
        )}
      </Columns>
      <Tip icon={ShieldCheck} color="soft" message={t('share.whoSees')} />
    </Sheet>
  )
}

const styles = StyleSheet.create({ poster: { width: 76, height: 43, borderRadius: RADIUS.field } })
