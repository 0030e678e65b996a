import { CLASH_POINT, FIRE_RELEASE_MS, MUZZLE_POINT, SWING_CONTACT_MS } from '@config/motion'
import type { GestureKind } from '@config/types/frame'
import type { Vec3 } from '@config/types/geometry'
import { clamp, turnBetween } from '@modules/math/scalar'
import {
  bearing,
  distance,
  floorDistance,
  pointAlong,
  pointBetween,
  withinRadius,
} from '@modules/math/vector'
import { type Beat, burst, centreOf, type Figure, sound, type StageState } from './state'

/** Wider than a half circle, because actors stand turned out towards the audience. */
const AHEAD = 1.8
const LONGEST_LUNGE = 1.5
const LONGEST_STEP_BACK = 0.5
const REACH_SLACK = 0.6
/** A blow runs this long before the next can start, which also keeps flashes under three a second. */
const BLOW_MS = 350
/** Nobody flinches this soon after a shot or a flinch of their own, or a gunfight would flicker. */
const STEADY_MS = 600
const BOLT_METRES_PER_MS = 0.011
const SHORTEST_FLIGHT_MS = 150
const STRAY_BOLT = { range: 7, radius: 6.3 }
const SHIP_NOSE = 1.6

function nearestAhead(state: StageState, attacker: Figure): Figure | undefined {
  let nearest: Figure | undefined
  for (const other of state.figures) {
    if (other === attacker || !other.onstage || other.down) continue
    if (Math.abs(turnBetween(attacker.rotY, bearing(attacker, other))) > AHEAD) continue
    if (!nearest || distance(attacker, other) < distance(attacker, nearest)) nearest = other
  }
  return nearest
}

function gesture(state: StageState, figure: Figure, kind: GestureKind, variant = 0): void {
  figure.gestures = [...figure.gestures, { kind, startMs: state.nowMs, variant }]
}

function beganWithin(state: StageState, figure: Figure, ms: number, kinds: GestureKind[]): boolean {
  return figure.gestures.some(
    ({ kind, startMs }) => state.nowMs - startMs < ms && kinds.includes(kind)
  )
}

export function isMidBlow(state: StageState, figure: Figure): boolean {
  return beganWithin(state, figure, BLOW_MS, ['swing', 'fire'])
}

function hasBladeUp(state: StageState, figure: Figure): boolean {
  return (
    figure.member.hasBlade &&
    !figure.down &&
    beganWithin(state, figure, 2 * SWING_CONTACT_MS, ['swing', 'parry'])
  )
}

function guard(state: StageState, defender: Figure, attacker: Figure, variant: number): void {
  if (!defender.member.hasBlade || defender.fallen > 0) return
  if (beganWithin(state, defender, SWING_CONTACT_MS, ['swing', 'fire', 'parry'])) return
  defender.facing = bearing(defender, attacker)
  gesture(state, defender, 'parry', variant)
}

function flinch(state: StageState, figure: Figure): void {
  if (figure.fallen > 0 || isMidBlow(state, figure)) return
  if (beganWithin(state, figure, STEADY_MS, ['fire', 'flinch'])) return
  gesture(state, figure, 'flinch')
}

function duellingDistance(one: Figure, other: Figure): number {
  return CLASH_POINT.ahead * (one.member.scale + other.member.scale)
}

function beginAttack(
  state: StageState,
  attacker: Figure,
  next: Beat['kind'],
  afterMs: number
): Figure | undefined {
  const target = nearestAhead(state, attacker)
  if (target) attacker.facing = bearing(attacker, target)
  state.beats.push({
    at: state.nowMs + afterMs,
    kind: next,
    attackerIndex: attacker.index,
    targetIndex: target?.index ?? null,
  })
  return target
}

export function swing(state: StageState, attacker: Figure): void {
  const variant = attacker.swings++
  gesture(state, attacker, 'swing', variant)
  sound(state, attacker.member.hasBlade ? 'swing' : 'punch', attacker)
  const target = beginAttack(state, attacker, 'contact', SWING_CONTACT_MS)
  if (!target) return
  guard(state, target, attacker, variant)

  // Blades meet halfway; a bare hand, or a blade that nothing stops, has to get closer.
  const blades = Number(attacker.member.hasBlade) + Number(target.member.hasBlade)
  const gap =
    floorDistance(attacker, target) - duellingDistance(attacker, target) * (0.6 + 0.2 * blades)
  const longest = LONGEST_LUNGE * attacker.member.scale
  if (attacker.route.length === 0 && gap < longest + REACH_SLACK) {
    attacker.lunge = clamp(gap, -LONGEST_STEP_BACK, longest)
  }
}

export function fire(state: StageState, attacker: Figure): void {
  gesture(state, attacker, 'fire')
  beginAttack(state, attacker, 'release', FIRE_RELEASE_MS)
}

function clashPoint(figure: Figure, towards: Figure): Vec3 {
  const { scale } = figure.member
  return pointAlong(
    figure,
    bearing(figure, towards),
    CLASH_POINT.ahead * scale,
    CLASH_POINT.height * scale
  )
}

function hit(state: StageState, attacker: Figure, target: Figure): void {
  const front = pointAlong(centreOf(target), bearing(target, attacker), 0.3 * target.member.scale)
  burst(state, 'impact', attacker, front)
  sound(state, 'hit', target)
  flinch(state, target)
}

function landSwing(state: StageState, attacker: Figure, target: Figure): void {
  const inReach =
    distance(centreOf(attacker), centreOf(target)) <
    duellingDistance(attacker, target) + REACH_SLACK
  if (!hasBladeUp(state, target)) {
    if (inReach) hit(state, attacker, target)
    else flinch(state, target)
  } else if (inReach) {
    burst(
      state,
      'clash',
      attacker,
      pointBetween(clashPoint(attacker, target), clashPoint(target, attacker), 0.5)
    )
    sound(state, 'clash', attacker)
  }
}

function releaseBolt(state: StageState, attacker: Figure, target: Figure | undefined): void {
  const { kind, scale, glow, mark } = attacker.member
  const isShip = kind === 'ship'
  const from = isShip
    ? pointAlong(attacker, attacker.rotY, SHIP_NOSE * scale)
    : pointAlong(attacker, attacker.rotY, MUZZLE_POINT.ahead * scale, MUZZLE_POINT.height * scale)
  const to = target
    ? centreOf(target)
    : withinRadius(
        pointAlong(from, attacker.rotY, STRAY_BOLT.range, isShip ? -from.y : 0),
        STRAY_BOLT.radius + scale
      )
  const durationMs = Math.max(
    SHORTEST_FLIGHT_MS,
    Math.round(distance(from, to) / BOLT_METRES_PER_MS)
  )
  const targetIndex = target?.index ?? null
  const strikeAt = state.nowMs + durationMs

  state.effects.push({
    kind: 'bolt',
    startMs: state.nowMs,
    durationMs,
    from,
    to,
    targetIndex,
    color: glow,
    size: mark.scale,
  })
  burst(state, 'muzzle', attacker, from, to)
  sound(state, isShip ? 'ship-shot' : 'shot', attacker)
  state.beats.push(
    { at: strikeAt - SWING_CONTACT_MS, kind: 'guard', attackerIndex: attacker.index, targetIndex },
    { at: strikeAt, kind: 'strike', attackerIndex: attacker.index, targetIndex, point: to }
  )
}

function landBolt(state: StageState, attacker: Figure, target: Figure): void {
  if (!hasBladeUp(state, target)) return hit(state, attacker, target)
  burst(
    state,
    'impact',
    attacker,
    pointBetween(centreOf(target), clashPoint(target, attacker), 0.6)
  )
  sound(state, 'deflect', target)
}

export function playBeat(
  state: StageState,
  { kind, attackerIndex, targetIndex, point }: Beat
): void {
  const attacker = state.figures[attackerIndex]
  const aimedAt = targetIndex === null ? undefined : state.figures[targetIndex]
  const target = aimedAt?.onstage ? aimedAt : undefined
  if (kind === 'release') releaseBolt(state, attacker, target)
  else if (!target) {
    if (point) burst(state, 'impact', attacker, point)
  } else if (kind === 'contact') landSwing(state, attacker, target)
  else if (kind === 'guard') guard(state, target, attacker, target.gestures.length)
  else landBolt(state, attacker, target)
}
