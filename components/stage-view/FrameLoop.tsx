import { useFrame, useThree } from '@react-three/fiber'
import { useLayoutEffect, useRef, useState } from 'react'
import type { LiveStage } from './liveStage'
import { watchForSlowFrames } from './quality'
import type { StageRenderer } from './stageRenderer'

interface FrameLoopProps {
  live: LiveStage
  playing: boolean
  /** Draws a frame. Null while there is nothing to draw, or nobody to see it. */
  onFrame: (() => void) | null
  onSlow: () => void
}

/** Takes over fiber's drawing, and asks for the next frame only while something is moving. */
export function FrameLoop({ live, playing, onFrame, onSlow }: FrameLoopProps): null {
  const renderer = useThree((state) => state.gl as StageRenderer)
  const invalidate = useThree((state) => state.invalidate)
  const [isSlowAfter] = useState(watchForSlowFrames)
  const askedAtMs = useRef<number | null>(null)
  const isShowing = onFrame !== null

  useLayoutEffect(
    () => live.attach({ renderer, requestFrame: invalidate }),
    [live, renderer, invalidate]
  )
  useLayoutEffect(() => live.handle.wake(), [live, playing, isShowing])

  useFrame(() => {
    const nowMs = performance.now()
    if (askedAtMs.current !== null && isSlowAfter(nowMs - askedAtMs.current)) onSlow()
    onFrame?.()
    const goesOn = isShowing && (playing || live.isAwake())
    askedAtMs.current = goesOn ? nowMs : null
    if (goesOn) invalidate()
  }, 1)

  return null
}
