import { useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useServices } from '@context/ServicesContext'
import { clamp } from '@modules/math/scalar'
import { rootMeanSquare } from '@modules/sound/envelope'
import type { Recording } from '@modules/sound/wav'
import type { MicrophoneAccess } from '@services/microphone'
import { type Capture, createCapture } from './capture'

const METER_DB = { empty: -55, full: -10 }

export type RecorderProblem = 'denied' | 'missing'

interface Recorder {
  problem: RecorderProblem | null
  /** Set while the microphone hears. The level is from 0 to 1. */
  live: { elapsedMs: number; level: number } | null
  /** It stays until a hold that is long enough replaces it, so a slip loses nothing. */
  draft: { id: string; recording: Recording } | null
  tip: 'tooShort' | 'sayAgain' | null
  hold(): void
  release(): void
  retake(): void
  askAgain(): void
}

function meterLevel({ samples }: Recording): number {
  const decibels = 20 * Math.log10(rootMeanSquare(samples))
  return clamp((decibels - METER_DB.empty) / (METER_DB.full - METER_DB.empty), 0, 1)
}

export function useRecorder(): Recorder {
  const { microphone, system } = useServices()
  const [access, setAccess] = useState<MicrophoneAccess | RecorderProblem>('unasked')
  const [live, setLive] = useState<Recorder['live']>(null)
  const [draft, setDraft] = useState<Recorder['draft']>(null)
  const [tip, setTip] = useState<Recorder['tip']>(null)
  const latest = useRef<{ capture: Capture; done: Promise<void> }>(undefined)

  useEffect(() => {
    // Where this can't be read, the first hold asks.
    const readAccess = (): void => void microphone.access().then(setAccess, () => {})
    readAccess()
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'active') readAccess()
      else latest.current?.capture.interrupt()
    })
    return () => {
      changes.remove()
      latest.current?.capture.interrupt()
    }
  }, [microphone])

  async function ask(): Promise<boolean> {
    const answer = await microphone.requestAccess().catch((): RecorderProblem => 'missing')
    setAccess(answer)
    return answer === 'granted'
  }

  async function record(capture: Capture, earlierHold?: Promise<void>): Promise<void> {
    await earlierHold
    if (access !== 'granted' && !((await ask()) && capture.isHeld())) return
    try {
      const recording = await capture.run((piece, elapsedMs) => {
        setTip(null)
        setLive({ elapsedMs, level: meterLevel(piece) })
      })
      if (recording) setDraft({ id: system.newId(), recording })
      setTip(recording ? null : 'tooShort')
    } catch {
      // Access may have been taken away since it was read.
      if (await ask()) setAccess('missing')
    }
    setLive(null)
  }

  return {
    problem: access === 'denied' || access === 'missing' ? access : null,
    live,
    draft,
    tip,
    hold() {
      latest.current?.capture.interrupt()
      const capture = createCapture(microphone)
      latest.current = { capture, done: record(capture, latest.current?.done) }
    },
    release: () => latest.current?.capture.release(),
    retake: () => setTip('sayAgain'),
    askAgain: () => void ask(),
  }
}
