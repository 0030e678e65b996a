import { FLOOR_RADIUS } from '@config/limits'
import { FALL_MS, RISE_MS, strideLength } from '@config/motion'
import type { Vec3 } from '@config/types/geometry'
import { approach, clamp, ease, turnBetween } from '@modules/math/scalar'
import { bearing, floorDistance } from '@modules/math/vector'
import { type Figure, raiseDust, sound, type StageState, TICK_MS, TICK_SECONDS } from './state'
import { advance, type Handling, standStill, turnTowards } from './steering'

const ON_FOOT: Handling = { turnRate: 11, acceleration: 14 }
const ARRIVED = 0.05
const BODY_RADIUS = 0.42
const LOOK_AHEAD = 1.2
const LUNGE_SPEED = 6
const HOVER_HEIGHT = 1.25
const TAKE_OFF_MS = 450
const DROP_SPEED = 3.2
const BEAM_MS = 700
/** How far into a fall the body meets the floor. */
const THUD_AT = 0.6

function isInTheWay(other: Figure, walker: Figure): boolean {
  return (
    other !== walker &&
    other.member.kind === 'character' &&
    other.onstage &&
    Math.abs(other.y - walker.y) < 1
  )
}

/** Walkers go round whoever is in the way, and never push them: that would change another track. */
function findWay(state: StageState, walker: Figure, goal: Vec3): { heading: number; left: number } {
  let heading = bearing(walker, goal)
  let left = floorDistance(walker, goal)
  for (const other of state.figures) {
    if (!isInTheWay(other, walker)) continue
    const room = BODY_RADIUS * (walker.member.scale + other.member.scale)
    const gap = floorDistance(walker, other)
    if (gap > room + LOOK_AHEAD) continue
    const towards = bearing(walker, other)
    const aside = turnBetween(towards, heading)
    const clearance = Math.asin(Math.min(1, room / gap))
    if (Math.abs(aside) >= clearance) continue
    if (floorDistance(goal, other) < room) left = Math.min(left, gap - room)
    else if (gap < left) heading = towards + (aside < 0 ? -clearance : clearance)
  }
  return { heading, left }
}

function followRoute(state: StageState, figure: Figure): void {
  const { heading, left } = findWay(state, figure, figure.route[0])
  if (left < ARRIVED) {
    figure.route = []
    return standStill(figure, ON_FOOT)
  }
  const aligned = Math.max(0, Math.cos(turnTowards(figure, heading, ON_FOOT)))
  advance(figure, clamp(left * 3, 0.5, figure.topSpeed) * aligned, ON_FOOT)
}

function lunge(figure: Figure): void {
  const most = clamp(Math.abs(figure.lunge) * 0.3, 0.02, LUNGE_SPEED * TICK_SECONDS)
  const step = approach(0, figure.lunge, most)
  figure.lunge -= step
  figure.x += Math.sin(figure.facing ?? figure.rotY) * step
  figure.z += Math.cos(figure.facing ?? figure.rotY) * step
}

function countSteps(state: StageState, figure: Figure): void {
  const { scale, kind } = figure.member
  const before = Math.floor(figure.stride * 2)
  figure.stride += (figure.speed * TICK_SECONDS) / (strideLength(figure.speed / scale) * scale)
  const stepped = Math.floor(figure.stride * 2) > before
  if (stepped && kind === 'character' && figure.flight === 0) sound(state, 'step', figure)
}

function hover(state: StageState, figure: Figure): void {
  const wasAloft = figure.y > 0
  const flying = figure.airborne && figure.fallen === 0
  figure.flight = approach(figure.flight, Number(flying), TICK_MS / TAKE_OFF_MS)
  figure.y = flying
    ? ease(figure.y, HOVER_HEIGHT, 0.12 * figure.flight)
    : approach(figure.y, 0, DROP_SPEED * TICK_SECONDS * (1.4 - figure.flight))
  if (wasAloft && figure.y === 0 && !figure.down) {
    sound(state, 'land', figure)
    raiseDust(state, figure)
  }
}

function topple(state: StageState, figure: Figure): void {
  const before = figure.fallen
  figure.fallen = approach(before, Number(figure.down), TICK_MS / (figure.down ? FALL_MS : RISE_MS))
  if (before < THUD_AT && figure.fallen >= THUD_AT) {
    sound(state, 'thud', figure)
    raiseDust(state, figure)
  }
}

/** One tick of a character or a loose weapon. */
export function moveWalker(state: StageState, figure: Figure): void {
  if (figure.route.length > 0 && figure.fallen === 0) followRoute(state, figure)
  else standStill(figure, ON_FOOT)
  if (figure.lunge !== 0) lunge(figure)
  const overshoot = Math.hypot(figure.x, figure.z) / FLOOR_RADIUS
  if (overshoot > 1) {
    figure.x /= overshoot
    figure.z /= overshoot
  }
  countSteps(state, figure)
  hover(state, figure)
  topple(state, figure)
  figure.presence = approach(figure.presence, Number(figure.onstage), TICK_MS / BEAM_MS)
}
