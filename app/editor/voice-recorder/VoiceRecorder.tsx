import Check from 'lucide-react-native/icons/check'
import MicOff from 'lucide-react-native/icons/mic-off'
import Pointer from 'lucide-react-native/icons/pointer'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Bubble } from '@components/ui/Bubble'
import { Button } from '@components/ui/Button'
import { Confirm } from '@components/ui/Confirm'
import { Face } from '@components/ui/Face'
import { Sheet } from '@components/ui/Sheet'
import type { Placement, VoiceFilter } from '@config/types/scene'
import { SPACE } from '@constants/theme'
import { useLayout } from '@hooks/useLayout'
import { usePreview } from '@hooks/usePreview'
import { useAppDispatch } from '@hooks/useStore'
import { useTask } from '@hooks/useTask'
import { durationOf } from '@modules/sound/clip'
import { saveClip } from '@state/workflows/clips'
import { HoldToTalk } from './HoldToTalk'
import { MicrophoneHelp } from './MicrophoneHelp'
import { PreviewButton } from './PreviewButton'
import { useRecorder } from './useRecorder'
import { VoiceChips } from './VoiceChips'

interface VoiceRecorderProps {
  sceneId: string
  speaker: Placement
  onSaved(): void
  onClose(): void
}

export function VoiceRecorder({
  sceneId,
  speaker,
  onSaved,
  onClose,
}: VoiceRecorderProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { isLandscape } = useLayout()
  const preview = usePreview()
  const { live, draft, problem, tip, ...recorder } = useRecorder()
  const [filter, setFilter] = useState<VoiceFilter>('none')
  const saving = useTask()
  const [isLeaving, setLeaving] = useState(false)
  const draftMs = draft ? durationOf(draft.recording) : 0
  const isReady = draft !== null && live === null

  function listen(voice: VoiceFilter): void {
    if (!isReady) return
    preview.play(draft.id, {
      source: { kind: 'clip', path: draft.id, filter: voice, unsaved: draft.recording },
      bus: 'speech',
      gain: 1,
      durationMs: draftMs,
    })
  }

  function handleHold(): void {
    preview.stop()
    recorder.hold()
  }

  function handleVoice(voice: VoiceFilter): void {
    setFilter(voice)
    listen(voice)
  }

  function handleRetake(): void {
    preview.stop()
    recorder.retake()
  }

  async function save(): Promise<void> {
    if (!draft) return
    const clip = { recording: draft.recording, filter, placementId: speaker.id }
    if (await dispatch(saveClip(sceneId, clip))) onSaved()
  }

  return (
    <>
      <Sheet
        title={t('recorder.title')}
        leading={<Face modelId={speaker.modelId} size={50} />}
        tip={
          problem
            ? draft && <Bubble icon={MicOff} message={t(`recorder.${problem}Title`)} />
            : tip && <Bubble icon={Pointer} message={t(`recorder.${tip}`)} />
        }
        isHeld={live !== null}
        onClose={draft || live ? () => setLeaving(true) : onClose}
      >
        {problem && !draft ? (
          <MicrophoneHelp problem={problem} onTryAgain={recorder.askAgain} />
        ) : (
          <View style={[styles.parts, isLandscape && styles.columns]}>
            <HoldToTalk
              isRecording={live !== null}
              elapsedMs={live?.elapsedMs ?? draftMs}
              level={live?.level ?? 0}
              onHold={handleHold}
              onRelease={recorder.release}
            />
            <View style={[styles.parts, isLandscape && styles.share]}>
              <VoiceChips value={filter} onChange={handleVoice} />
              <View style={styles.actions}>
                <PreviewButton
                  preview={preview}
                  disabled={!isReady}
                  onPlay={() => listen(filter)}
                  style={styles.share}
                />
                <Button
                  label={t('recorder.retake')}
                  icon={RotateCcw}
                  stacked
                  disabled={!isReady}
                  onPress={handleRetake}
                  style={styles.share}
                />
                <Button
                  label={t('common.save')}
                  icon={Check}
                  tone="crimson"
                  stacked
                  busy={saving.isBusy}
                  disabled={!isReady}
                  onPress={() => saving.run(save)}
                  style={styles.share}
                />
              </View>
            </View>
          </View>
        )}
      </Sheet>
      {isLeaving && (
        <Confirm
          title={t('recorder.unsavedTitle')}
          message={t('recorder.unsaved')}
          confirmLabel={t('recorder.throwAway')}
          icon={Trash}
          destructive
          onConfirm={onClose}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  parts: { gap: SPACE.l },
  columns: { flexDirection: 'row' },
  actions: { flexDirection: 'row', gap: SPACE.s },
  share: { flex: 1 },
})
