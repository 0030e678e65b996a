import { TRACKS } from '@config/catalog/tracks'
import { MUSIC_GAIN, trackSource } from '@modules/sound/sources'
import { type Preview, usePreview } from './usePreview'

interface TrackPreview extends Omit<Preview, 'play'> {
  /** Plays a track, or stops it if it is the one that plays. */
  toggle(trackId: string): void
}

export function useTrackPreview(): TrackPreview {
  const { play, ...preview } = usePreview()
  return {
    ...preview,
    toggle(trackId) {
      if (trackId === preview.playingId) return preview.stop()
      const { durationMs } = TRACKS.get(trackId)
      play(trackId, { source: trackSource(trackId), bus: 'music', gain: MUSIC_GAIN, durationMs })
    },
  }
}
