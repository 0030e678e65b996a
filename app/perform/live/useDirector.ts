import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { AppState } from 'react-native'
import type { Performance, Take } from '@config/types/performance'
import { useLiveSound } from '@hooks/useLiveSound'
import { useStayAwake } from '@hooks/useStayAwake'
import { Director } from '@modules/directing/director'
import type { ShootMode } from '@modules/directing/shoot'
import { useDirected } from './useDirected'

const clock = (): number => Math.round(performance.now())

export interface DirectingOptions {
  take: Take
  mode: ShootMode
  /** Play opens paused here. Without it, the shoot starts as soon as picture and sound are ready. */
  pausedAtMs?: number
  isStageReady: boolean
  /** Must be stable: a new one starts a new shoot. */
  onPerformed(performance: Performance): void
}

/** A director for a take, driven by the device's frames and heard through its speaker. */
export function useDirector({
  take,
  mode,
  pausedAtMs,
  isStageReady,
  onPerformed,
}: DirectingOptions): Director {
  const sound = useLiveSound()
  const [soundedTake, setSoundedTake] = useState<Take | null>(null)
  const director = useMemo(() => {
    const fresh = new Director({ take, mode, clock, onPerformed })
    if (pausedAtMs !== undefined) fresh.send({ type: 'seek', ms: pausedAtMs })
    return fresh
  }, [take, mode, pausedAtMs, onPerformed])
  const isRunning = useDirected(
    director,
    () => director.shoot.phase === 'countdown' || director.movieMs() !== null
  )
  useStayAwake()

  useEffect(() => void sound.prepare(take).then(() => setSoundedTake(take)), [sound, take])

  useEffect(() => {
    if (isStageReady && soundedTake === take && director.shoot.phase === 'ready')
      director.send({ type: 'start' })
  }, [director, isStageReady, soundedTake, take])

  const advance = useEffectEvent(() => {
    director.send({ type: 'tick' })
    const movieMs = director.movieMs()
    if (movieMs !== null) sound.playTo(director.engine, movieMs)
  })

  useEffect(() => {
    if (!isRunning) return
    let frame = requestAnimationFrame(function onFrame() {
      frame = requestAnimationFrame(onFrame)
      advance()
    })
    return () => {
      cancelAnimationFrame(frame)
      sound.stop()
    }
  }, [isRunning, sound])

  // Straight from the event, since a phone may freeze the app before another render.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => {
      if (state === 'background') director.send({ type: 'background' })
    })
    return () => changes.remove()
  }, [director])

  return director
}
