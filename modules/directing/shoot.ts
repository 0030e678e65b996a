import { MIN_ACTION_MS } from '@config/limits'
import { clamp } from '@modules/math/scalar'

export const COUNTDOWN_MS = 3000

export type ShootMode = 'play' | 'record'

/**
 * Record runs ready → countdown → crawl → action → credits → wrapped, or is abandoned before
 * anything is filmed. Play runs ready → action ⇄ paused.
 */
export type Phase =
  'ready' | 'countdown' | 'crawl' | 'action' | 'paused' | 'credits' | 'wrapped' | 'abandoned'

/** The one state machine of Play and Record. */
export interface Shoot {
  mode: ShootMode
  phase: Phase
  /** The clock's reading at the phase's start. Position is always now minus this. */
  since: number
  /** Where the action stands while it isn't running. */
  heldMs: number
}

export interface ShootLengths {
  crawlMs: number
  creditsMs: number
  /** Where the action stops by itself. */
  actionMs: number
}

export type ShootInput =
  { type: 'start' | 'tick' | 'skip' | 'stop' | 'background' } | { type: 'seek'; ms: number }

export function newShoot(mode: ShootMode): Shoot {
  return { mode, phase: 'ready', since: 0, heldMs: 0 }
}

export function actionPosition(
  { phase, since, heldMs }: Shoot,
  now: number,
  lengths: ShootLengths
): number {
  return phase === 'action' ? Math.min(now - since, lengths.actionMs) : heldMs
}

const FOLLOWING: Partial<Record<Phase, Phase>> = {
  countdown: 'crawl',
  crawl: 'action',
  action: 'credits',
  credits: 'wrapped',
}

function endPhase(shoot: Shoot, now: number, lengths: ShootLengths): Shoot {
  const heldMs = actionPosition(shoot, now, lengths)
  if (shoot.mode === 'play') return { ...shoot, phase: 'paused', heldMs }
  return { ...shoot, phase: FOLLOWING[shoot.phase] ?? shoot.phase, since: now, heldMs }
}

/** Passes every phase whose time is up. Each next one starts when the last ended, however late we look. */
function catchUp(shoot: Shoot, now: number, lengths: ShootLengths): Shoot {
  const { crawlMs: crawl, actionMs: action, creditsMs: credits } = lengths
  const phaseLengths: Partial<Record<Phase, number>> = {
    countdown: COUNTDOWN_MS,
    crawl,
    action,
    credits,
  }
  const endsAt = shoot.since + (phaseLengths[shoot.phase] ?? Infinity)
  return now < endsAt ? shoot : catchUp(endPhase(shoot, endsAt, lengths), now, lengths)
}

function stop(shoot: Shoot, now: number, lengths: ShootLengths): Shoot {
  const { mode, phase } = shoot
  if (mode === 'play') return phase === 'action' ? endPhase(shoot, now, lengths) : shoot
  if (phase === 'ready' || phase === 'countdown') return { ...shoot, phase: 'abandoned' }
  if (phase !== 'crawl' && phase !== 'action') return shoot
  const heldMs = Math.max(MIN_ACTION_MS, actionPosition(shoot, now, lengths))
  return { ...shoot, phase: 'credits', since: now, heldMs }
}

function obey(shoot: Shoot, input: ShootInput, now: number, lengths: ShootLengths): Shoot {
  const { mode, phase } = shoot
  switch (input.type) {
    case 'tick':
      return shoot
    case 'start':
      if (phase !== 'ready' && phase !== 'paused') return shoot
      return {
        ...shoot,
        phase: mode === 'play' ? 'action' : 'countdown',
        since: now - shoot.heldMs,
      }
    case 'skip':
      return phase === 'crawl' || phase === 'credits' ? endPhase(shoot, now, lengths) : shoot
    case 'stop':
      return stop(shoot, now, lengths)
    case 'background': {
      const stopped = stop(shoot, now, lengths)
      return stopped.phase === 'credits' ? endPhase(stopped, now, lengths) : stopped
    }
    case 'seek':
      return mode === 'play'
        ? { ...shoot, phase: 'paused', heldMs: clamp(input.ms, 0, lengths.actionMs) }
        : shoot
  }
}

export function nextShoot(
  shoot: Shoot,
  input: ShootInput,
  now: number,
  lengths: ShootLengths
): Shoot {
  return catchUp(obey(catchUp(shoot, now, lengths), input, now, lengths), now, lengths)
}
