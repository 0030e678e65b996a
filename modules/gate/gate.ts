import type { Settings } from '@config/types/settings'
import { clamp } from '@modules/math/scalar'

export const GATE_TRIES = 3
const GATE_LOCK_MS = 60_000

export interface Question {
  left: number
  right: number
}

type GateRecord = Pick<Settings, 'gateLockUntil' | 'gateWrongAnswers'>

/** Tens, elevens and small multipliers are left out: children know those by heart. */
const LEFTS = [13, 14, 16, 17, 18, 19, 23, 24, 26, 27, 28, 29]
const RIGHTS = [4, 6, 7, 8, 9]

export function newQuestion(random: () => number, last?: Question): Question {
  const pick = (numbers: number[]): number => numbers[Math.floor(random() * numbers.length)]
  return { left: pick(LEFTS.filter((left) => left !== last?.left)), right: pick(RIGHTS) }
}

export function lockLeftMs({ gateLockUntil }: GateRecord, nowMs: number): number {
  return gateLockUntil ? clamp(Date.parse(gateLockUntil) - nowMs, 0, GATE_LOCK_MS) : 0
}

export function lockedFor(ms: number, nowMs: number): GateRecord {
  return { gateLockUntil: ms > 0 ? new Date(nowMs + ms).toISOString() : null, gateWrongAnswers: 0 }
}

export function afterWrongAnswer({ gateWrongAnswers }: GateRecord, nowMs: number): GateRecord {
  const wrong = gateWrongAnswers + 1
  return wrong < GATE_TRIES
    ? { gateLockUntil: null, gateWrongAnswers: wrong }
    : lockedFor(GATE_LOCK_MS, nowMs)
}
