import { SHIP_HEIGHT } from '@config/limits'
import { RUN_SPEED, WALK_SPEED } from '@config/motion'
import type { Action } from '@config/types/content'
import type { Vec3 } from '@config/types/geometry'
import type { FigureEvent, GoEvent } from '@config/types/performance'
import { clamp } from '@modules/math/scalar'
import { bearing, floorDistance, pointAlong } from '@modules/math/vector'
import { clampToFloor } from '../floor'
import { fire, isMidBlow, swing } from './combat'
import { flyByRoute, isOverStage, SHIP_SPEED, wingsFor } from './flying'
import { type Figure, raiseDust, sound, type StageState } from './state'

const WALK_LENGTH = 1.4
const THREE_QUARTERS = 1.1

const isShip = (figure: Figure): boolean => figure.member.kind === 'ship'

function headFor(figure: Figure, goal: Vec3, topSpeed: number): void {
  figure.route = [goal]
  figure.berth = goal
  figure.topSpeed = topSpeed
  figure.facing = null
  figure.lunge = 0
}

function go(figure: Figure, { x, y, z }: GoEvent): void {
  const height = isShip(figure) ? clamp(y ?? figure.berth.y, SHIP_HEIGHT.min, SHIP_HEIGHT.max) : 0
  const topSpeed = isShip(figure) ? SHIP_SPEED : RUN_SPEED * Math.sqrt(figure.member.scale)
  headFor(figure, clampToFloor({ x, y: height, z }), topSpeed)
}

/** Steps forward. Where the edge or someone else leaves no room, it turns aside or back. */
function walk(state: StageState, figure: Figure): void {
  const { scale } = figure.member.mark
  const length = WALK_LENGTH * scale
  const from = { x: figure.x, y: figure.berth.y, z: figure.z }
  const goals = [0, 1.2, -1.2, Math.PI].map((turn) =>
    clampToFloor(pointAlong(from, figure.rotY + turn, length))
  )
  const isTaken = (goal: Vec3): boolean =>
    state.figures.some(
      (other) =>
        other !== figure &&
        other.onstage &&
        isShip(other) === isShip(figure) &&
        floorDistance(other, goal) < 0.9 &&
        floorDistance(other, figure) < 1.4
    )
  const goal = goals.find((point) => floorDistance(from, point) > length / 2 && !isTaken(point))
  figure.airborne = false
  headFor(figure, goal ?? goals[3], isShip(figure) ? SHIP_SPEED / 2 : WALK_SPEED * scale)
}

function fly(state: StageState, figure: Figure): void {
  if (isShip(figure)) {
    figure.facing ??= figure.rotY
    figure.route = flyByRoute(figure.berth)
    figure.topSpeed = SHIP_SPEED
    return sound(state, 'fly-by', figure)
  }
  figure.airborne = !figure.airborne
  if (!figure.airborne) return
  sound(state, 'take-off', figure)
  raiseDust(state, figure)
}

function fall(state: StageState, figure: Figure): void {
  figure.down = true
  figure.airborne = false
  figure.route = []
  figure.lunge = 0
  figure.facing = isShip(figure) ? figure.rotY : null
  sound(state, isShip(figure) ? 'ship-fall' : 'fall', figure)
}

function enter(state: StageState, figure: Figure): void {
  figure.onstage = true
  sound(state, isShip(figure) ? 'fly-by' : 'beam-in', figure)
  if (!isShip(figure)) return
  headFor(figure, figure.berth, SHIP_SPEED)
  figure.facing = figure.member.mark.rotY
}

function exit(state: StageState, figure: Figure): void {
  figure.onstage = false
  figure.waiting = null
  sound(state, isShip(figure) ? 'fly-by' : 'beam-out', figure)
  figure.route = isShip(figure) ? [wingsFor(figure.berth)] : []
  if (!isShip(figure)) return
  figure.down = false
  figure.topSpeed = SHIP_SPEED
}

export function takeGoal(state: StageState, figure: Figure, event: FigureEvent): void {
  if (event.kind === 'exit') {
    if (figure.onstage) exit(state, figure)
    return
  }
  if (!figure.onstage) enter(state, figure)
  figure.down = false
  if (event.kind === 'go') go(figure, event)
  else if (event.kind !== 'enter') {
    figure.waiting = event.kind
    startWaitingAction(state, figure)
  }
}

const PERFORM: Record<Action, (state: StageState, figure: Figure) => void> = {
  walk,
  fire,
  swing,
  fly,
  fall,
}

export function startWaitingAction(state: StageState, figure: Figure): void {
  const action = figure.waiting
  if (action === null || figure.fallen > 0) return
  if ((action === 'swing' || action === 'fire') && isMidBlow(state, figure)) return
  if (action !== 'fly' && !isOverStage(figure)) return
  figure.waiting = null
  PERFORM[action](state, figure)
}

/**
 * A speaker who has walked somewhere turns to the nearest listener, three-quarters to the audience.
 * One still on their mark keeps the way that the child turned them.
 */
export function addressListeners(state: StageState, speaker: Figure): void {
  if (speaker.stride === 0 || speaker.route.length > 0 || speaker.gestures.length > 0) return
  const [listener] = state.figures
    .filter((other) => other !== speaker && other.onstage && other.member.kind === 'character')
    .sort((one, other) => floorDistance(speaker, one) - floorDistance(speaker, other))
  speaker.facing = listener ? clamp(bearing(speaker, listener), -THREE_QUARTERS, THREE_QUARTERS) : 0
}
