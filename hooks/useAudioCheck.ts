import { useState } from 'react'
import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import { assetSource } from '@modules/sound/sources'
import { useIsMuted } from './useIsMuted'
import { usePreview } from './usePreview'

interface AudioCheck {
  /** Null before the first check. It then follows the device. A browser's is always `unknown`. */
  result: 'muted' | 'audible' | 'unknown' | null
  check(): void
}

export function useAudioCheck(): AudioCheck {
  const preview = usePreview()
  const isMuted = useIsMuted()
  const [hasChecked, setHasChecked] = useState(false)
  const finding = isMuted === null ? 'unknown' : isMuted ? 'muted' : 'audible'

  return {
    result: hasChecked ? finding : null,
    check() {
      const { id, audioPaths, durationMs, gain } = SOUND_EFFECTS.get('test-tone')
      // It tests the device, so it plays as speech, which neither slider turns down.
      preview.play(id, { source: assetSource(audioPaths[0]), bus: 'speech', gain, durationMs })
      setHasChecked(true)
    },
  }
}
