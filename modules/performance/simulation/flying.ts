import { FLOOR_RADIUS, SHIP_HEIGHT } from '@config/limits'
import { RISE_MS, SHIP_FALL_MS } from '@config/motion'
import type { Vec3 } from '@config/types/geometry'
import { approach, clamp, ease, lerp, smoothstep } from '@modules/math/scalar'
import { bearing, floorDistance } from '@modules/math/vector'
import {
  burst,
  centreOf,
  type Figure,
  raiseDust,
  sound,
  type StageState,
  TICK_MS,
  TICK_SECONDS,
} from './state'
import { advance, type Handling, standStill, turnTowards } from './steering'

export const SHIP_SPEED = 6

const IN_FLIGHT: Handling = { turnRate: 3.6, acceleration: 22 }
const ARRIVED = 0.15
/** A fly-by cuts its corners by this much, so that it curves. */
const PASSING = 1.7
const WINGS = { x: 24, y: 13, z: 5 }
const SPIN_RATE = 8
const WRECK_HEIGHT = 0.6
const ENGINE_EVERY_MS = 500

/** Where a ship waits offstage: high up to one side, beyond every picture. */
export function wingsFor(berth: Vec3): Vec3 {
  return { ...WINGS, x: berth.x < 0 ? -WINGS.x : WINGS.x }
}

/** Round the back, down across the front of the stage, and home. */
export function flyByRoute(berth: Vec3): Vec3[] {
  const side = berth.x < 0 ? -1 : 1
  const high = Math.min(SHIP_HEIGHT.max, Math.max(berth.y, SHIP_HEIGHT.usual) + 0.8)
  return [
    { x: -side * 3.6, y: high, z: -3.4 },
    { x: -side * 3.8, y: 3.2, z: 1.2 },
    { x: side * 3.8, y: 2.8, z: 1.4 },
    berth,
  ]
}

function followRoute(figure: Figure): void {
  const [goal, ...later] = figure.route
  const left = floorDistance(figure, goal)
  const passing = later.length > 0
  if (left < (passing ? PASSING : ARRIVED)) figure.route = later
  if (left < ARRIVED) return advance(figure, 0, IN_FLIGHT)

  const aligned = Math.max(0, Math.cos(turnTowards(figure, bearing(figure, goal), IN_FLIGHT)))
  const topSpeed = figure.topSpeed + Math.max(0, Math.hypot(figure.x, figure.z) - FLOOR_RADIUS)
  const speed = passing
    ? topSpeed * lerp(0.6, 1, aligned)
    : clamp(left * 2.2, 0.6, topSpeed) * aligned
  advance(figure, speed, IN_FLIGHT)
  // Climbs in step with the ground covered, so that the path is a slope.
  figure.y = lerp(figure.y, goal.y, clamp((1.3 * figure.speed * TICK_SECONDS) / left, 0, 0.08))
}

function spiralDown(state: StageState, figure: Figure): void {
  const before = figure.fallen
  figure.fallen = approach(before, 1, TICK_MS / SHIP_FALL_MS)
  advance(figure, figure.fallen < 1 ? 2.4 : 0, IN_FLIGHT)
  if (before === 1) return
  figure.rotY += SPIN_RATE * TICK_SECONDS * smoothstep(0, 0.2, figure.fallen)
  const share = (figure.fallen ** 2 - before ** 2) / (1 - before ** 2)
  figure.y = approach(figure.y, lerp(figure.y, WRECK_HEIGHT * figure.member.scale, share), 0.5)
  if (figure.fallen < 1) return
  burst(state, 'explosion', figure, centreOf(figure))
  raiseDust(state, figure)
  sound(state, 'explosion', figure)
}

/** One tick of a ship. */
export function moveShip(state: StageState, figure: Figure): void {
  if (figure.down) spiralDown(state, figure)
  else {
    figure.fallen = approach(figure.fallen, 0, TICK_MS / RISE_MS)
    if (figure.route.length > 0) followRoute(figure)
    else {
      standStill(figure, IN_FLIGHT)
      if (figure.onstage) figure.y = ease(figure.y, figure.berth.y, 0.06)
    }
    if (figure.speed > 1 && figure.onstage && state.nowMs % ENGINE_EVERY_MS === 0) {
      sound(state, 'engine', figure)
    }
  }
  figure.presence = smoothstep(WINGS.x - 1, WINGS.x - 5, Math.abs(figure.x))
}

export function isOverStage(figure: Figure): boolean {
  return Math.hypot(figure.x, figure.z) < FLOOR_RADIUS + 1
}
