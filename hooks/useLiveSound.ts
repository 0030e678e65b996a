import { useEffect, useState } from 'react'
import { createLiveSound, type LiveSound } from '@context/sound/liveSound'
import { useSound } from '@context/SoundContext'

/** The sound of Play and Record. The object never changes, and falls silent on unmount. */
export function useLiveSound(): LiveSound {
  const desk = useSound()
  const [live] = useState(() => createLiveSound(desk))
  useEffect(() => live.release, [live])
  return live
}
