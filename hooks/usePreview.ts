import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useRef, useState } from 'react'
import { type PreviewSound, startPreview } from '@context/sound/preview'
import { useSound } from '@context/SoundContext'
import { noticeShown } from '@state/slices/noticeSlice'
import { useAppDispatch } from './useStore'

interface PreviewRequest extends PreviewSound {
  /** Called as the sound begins. What it returns is called as the sound ends. */
  onStart?(): () => void
}

export interface Preview {
  /** What is loading or sounding. */
  playingId: string | null
  isLoading: boolean
  play(id: string, request: PreviewRequest): void
  stop(): void
}

/** Plays one sound at a time, and stops when its screen or tab is left. */
export function usePreview(): Preview {
  const desk = useSound()
  const dispatch = useAppDispatch()
  const [current, setCurrent] = useState<{ id: string; isLoading: boolean } | null>(null)
  const stopCurrent = useRef<() => void>(undefined)

  const stop = useCallback(() => stopCurrent.current?.(), [])
  useFocusEffect(useCallback(() => stop, [stop]))

  const play = useCallback(
    (id: string, { onStart, ...sound }: PreviewRequest) => {
      stop()
      setCurrent({ id, isLoading: true })
      let afterwards: (() => void) | undefined
      stopCurrent.current = startPreview(desk, sound, {
        onStart() {
          setCurrent({ id, isLoading: false })
          afterwards = onStart?.()
        },
        onUnreadable: () => dispatch(noticeShown({ key: 'sound.unplayable' })),
        onEnd() {
          setCurrent(null)
          afterwards?.()
        },
      })
    },
    [desk, dispatch, stop]
  )

  return useMemo(
    () => ({ playingId: current?.id ?? null, isLoading: current?.isLoading ?? false, play, stop }),
    [current, play, stop]
  )
}
