import { useTranslation } from 'react-i18next'
import type { Scene } from '@config/types/scene'
import { type Preview, usePreview } from '@hooks/usePreview'
import { useAppSelector } from '@hooks/useStore'
import { cueSound, cueWords } from '@modules/performance/lines'
import type { Line } from '@modules/scene/dialogue'
import { lineSource } from '@modules/sound/sources'
import { formatClock } from '@modules/text/clock'
import { selectSettings } from '@state/selectors'
import { useEditor } from '../EditorContext'

interface LineLabels {
  words: string
  detail: string
}

interface Lines extends Omit<Preview, 'play'> {
  labelsOf(line: Line): LineLabels
  /** Has a figure say a line on the stage. Pass `edited` for a change that isn't drawn yet. */
  say(id: string, line: Line, placementId: string, edited?: Scene): void
  toggle(id: string, line: Line, placementId: string): void
}

/** Names and previews lines of either kind. */
export function useLines(): Lines {
  const { t } = useTranslation()
  const { scene, showSpeech } = useEditor()
  const locale = useAppSelector((state) => selectSettings(state).locale)
  const { play, ...preview } = usePreview()

  function labelsOf(line: Line): LineLabels {
    const index = scene.clips.findIndex(({ id }) => id === line.voiceClipId)
    const filter = scene.clips[index]?.filter
    const kindKey = !filter
      ? 'dialogue.filmLine'
      : filter === 'none'
        ? 'dialogue.ownVoice'
        : `voices.${filter}`
    const length = formatClock(Math.max(1000, cueSound(scene, line, locale).durationMs))
    return {
      words: cueWords(scene, line, t) || t('dialogue.clipName', { number: index + 1 }),
      detail: `${t(kindKey)} · ${length}`,
    }
  }

  function say(id: string, line: Line, placementId: string, edited = scene): void {
    const source = lineSource(edited, line, locale)
    if (!source) return
    const { durationMs, envelope } = cueSound(edited, line, locale)
    play(id, {
      source,
      durationMs,
      bus: 'speech',
      gain: 1,
      onStart() {
        showSpeech({ placementId, envelope, durationMs, text: labelsOf(line).words })
        return () => showSpeech(null)
      },
    })
  }

  return {
    ...preview,
    labelsOf,
    say,
    toggle: (id, line, placementId) =>
      id === preview.playingId ? preview.stop() : say(id, line, placementId),
  }
}
