import type { VoiceClip, VoiceFilter } from '@config/types/scene'
import { addClip, addCue, voiceLine } from '@modules/scene/dialogue'
import { durationOf } from '@modules/sound/clip'
import { loudnessEnvelope } from '@modules/sound/envelope'
import { encodeWav, type Recording } from '@modules/sound/wav'
import type { AppThunk } from '../store'
import { editScene } from './editing'
import { saveSceneFile } from './saving'

interface NewClip {
  recording: Recording
  filter: VoiceFilter
  placementId: string
}

/**
 * Keeps a recording and gives it to its speaker as their next line, in one step of Undo.
 * Resolves to false, with a notice, if it wasn't saved.
 */
export const saveClip =
  (sceneId: string, { recording, filter, placementId }: NewClip): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { system }) => {
    const filePath = await dispatch(saveSceneFile(sceneId, 'clip', encodeWav(recording)))
    if (!filePath) return false
    const clip: VoiceClip = {
      id: system.newId(),
      placementId,
      filePath,
      filter,
      durationMs: Math.round(durationOf(recording)),
      envelope: loudnessEnvelope(recording.samples, recording.sampleRate),
      caption: '',
      createdAt: new Date().toISOString(),
    }
    return dispatch(
      editScene(sceneId, (scene) =>
        addCue(addClip(scene, clip), system.newId(), placementId, voiceLine(clip.id))
      )
    )
  }
