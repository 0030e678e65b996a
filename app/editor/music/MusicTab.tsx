import { useNavigation } from '@react-navigation/native'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { PreviewTool } from '@components/PreviewTool'
import { TrackIcon } from '@components/TrackIcon'
import { IconTile } from '@components/ui/IconTile'
import { PACKS } from '@config/catalog/packs'
import { TRACKS } from '@config/catalog/tracks'
import { SPACE } from '@constants/theme'
import { useLockedLast } from '@hooks/useLockedLast'
import { useTrackPreview } from '@hooks/useTrackPreview'
import { formatClock } from '@modules/text/clock'
import { useEditor } from '../EditorContext'
import { useEdit } from '../useEdit'
import { MusicRow } from './MusicRow'

export function MusicTab(): ReactElement {
  const { t } = useTranslation()
  const { scene } = useEditor()
  const edit = useEdit()
  const navigation = useNavigation()
  const { playingId, isLoading, toggle } = useTrackPreview()
  const tracks = useLockedLast(TRACKS.all)

  function choose(trackId: string | null): void {
    if (trackId !== scene.trackId) edit((before) => ({ ...before, trackId }))
  }

  return (
    <ScrollView>
      <View role="radiogroup" aria-label={t('music.tracks')} style={styles.list}>
        <MusicRow
          name={t('music.none')}
          icon={<IconTile icon={VolumeX} tone="dark" />}
          isChosen={scene.trackId === null}
          onChoose={() => choose(null)}
        />
        {tracks.map(({ item: track, isLocked }) => (
          <MusicRow
            key={track.id}
            name={t(track.titleKey)}
            icon={<TrackIcon trackId={track.id} />}
            length={formatClock(track.durationMs)}
            lockedIn={isLocked ? t(PACKS.get(track.packId).nameKey) : undefined}
            isChosen={track.id === scene.trackId}
            isSounding={track.id === playingId && !isLoading}
            onChoose={() =>
              isLocked
                ? navigation.navigate('PackDetail', { packId: track.packId })
                : choose(track.id)
            }
          >
            <PreviewTool
              name={t(track.titleKey)}
              isPlaying={track.id === playingId}
              isLoading={isLoading}
              onPress={() => toggle(track.id)}
            />
          </MusicRow>
        ))}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ list: { padding: SPACE.s, gap: SPACE.s } })
