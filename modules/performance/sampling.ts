import { GESTURE_MS } from '@config/motion'
import type { EffectFrame, FigureFrame } from '@config/types/frame'
import { noise } from '@modules/math/noise'
import { lerp } from '@modules/math/scalar'
import { directionTo, pointBetween } from '@modules/math/vector'
import { centreOf, type Figure, type StageState } from './simulation/state'

/** An instant, and the two ticks that it lies between. */
export interface Instant {
  timeMs: number
  before: StageState
  after: StageState
  share: number
}

const SEED_RANGE = 100_000

export function sampleFigure(
  { timeMs, before, share }: Instant,
  to: Figure,
  seed: number,
  mouth: number
): FigureFrame {
  const from = before.figures[to.index]
  const { mark, scale, weaponModelId } = to.member
  const rotY = lerp(from.rotY, to.rotY, share)
  const climbRate = lerp(from.climbRate, to.climbRate, share)
  const wakeX = lerp(from.wakeX, to.wakeX, share)
  const wakeZ = lerp(from.wakeZ, to.wakeZ, share)
  const sin = Math.sin(rotY)
  const cos = Math.cos(rotY)
  return {
    id: mark.id,
    modelId: mark.modelId,
    weaponModelId,
    scale,
    x: lerp(from.x, to.x, share),
    y: lerp(from.y, to.y, share),
    z: lerp(from.z, to.z, share),
    rotY,
    speed: lerp(from.speed, to.speed, share),
    turnRate: lerp(from.turnRate, to.turnRate, share),
    climbRate,
    stride: lerp(from.stride, to.stride, share),
    wake: { x: wakeX * cos - wakeZ * sin, y: climbRate, z: wakeX * sin + wakeZ * cos },
    flight: lerp(from.flight, to.flight, share),
    fallen: lerp(from.fallen, to.fallen, share),
    rising: !to.down && from.fallen > 0,
    presence: lerp(from.presence, to.presence, share),
    gestures: to.gestures
      .map(({ kind, startMs, variant }) => ({ kind, ageMs: timeMs - startMs, variant }))
      .filter(({ kind, ageMs }) => ageMs < GESTURE_MS[kind]),
    mouth,
    talk: lerp(from.talk, to.talk, share),
    lookYaw: lerp(from.lookYaw, to.lookYaw, share),
    seed: Math.floor(noise(seed, to.index) * SEED_RANGE),
  }
}

export function sampleEffects(
  { timeMs, before, after, share }: Instant,
  seed: number
): EffectFrame[] {
  return after.effects
    .filter(({ startMs, durationMs }) => timeMs < startMs + durationMs)
    .map(({ kind, startMs, durationMs, from, to, targetIndex, color, size }) => {
      const progress = (timeMs - startMs) / durationMs
      const end =
        targetIndex === null
          ? to
          : pointBetween(
              centreOf(before.figures[targetIndex]),
              centreOf(after.figures[targetIndex]),
              share
            )
      const { x, y, z } = kind === 'bolt' ? pointBetween(from, end, progress) : from
      return {
        kind,
        x,
        y,
        z,
        progress,
        direction: directionTo(from, end),
        color,
        size,
        seed: Math.floor(noise(seed + Math.round(from.x * 100), startMs) * SEED_RANGE),
      }
    })
}
