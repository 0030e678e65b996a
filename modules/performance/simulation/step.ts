import { GESTURE_MS } from '@config/motion'
import type { Take } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { type Subject, subjectAt } from '@modules/cameras/framing'
import { moveRig } from '@modules/cameras/rig'
import { approach, clamp, ease, turnBetween } from '@modules/math/scalar'
import { bearing } from '@modules/math/vector'
import { type CastMember, castOf } from '../cast'
import { lineAt, type ScheduledLine } from '../lines'
import { countUntil } from '../track'
import { playBeat } from './combat'
import { moveShip, wingsFor } from './flying'
import { addressListeners, startWaitingAction, takeGoal } from './goals'
import { type Figure, type StageState, TICK_MS, TICK_SECONDS } from './state'
import { moveWalker } from './walking'

const TALK_EASE_MS = 250
const WIDEST_GLANCE = 0.9
/** Like a stage actor, a figure in profile turns its face this far out to the audience. */
const CHEAT_OUT = 0.5

function figureOnMark(member: CastMember, index: number): Figure {
  const { x, y, z, rotY, startsOffstage } = member.mark
  const isShip = member.kind === 'ship'
  const berth = { x, y: isShip ? y : 0, z }
  const start = isShip && startsOffstage ? wingsFor(berth) : berth
  return {
    index,
    member,
    x: start.x,
    y: start.y,
    z: start.z,
    rotY: start === berth ? rotY : bearing(start, berth),
    speed: 0,
    turnRate: 0,
    climbRate: 0,
    stride: 0,
    wakeX: 0,
    wakeZ: 0,
    route: [],
    topSpeed: 0,
    berth,
    facing: null,
    lunge: 0,
    airborne: false,
    flight: 0,
    down: false,
    fallen: 0,
    onstage: !startsOffstage,
    presence: startsOffstage ? 0 : 1,
    gestures: [],
    swings: 0,
    waiting: null,
    talk: 0,
    lookYaw: 0,
  }
}

function subjectOf(figure: Figure): Subject {
  const { member, onstage, presence, berth, rotY } = figure
  // A camera that follows an absent ship waits where it will arrive.
  const isAway = member.kind === 'ship' && !onstage && presence === 0
  return subjectAt(member, isAway ? berth : figure, rotY, onstage)
}

export function openingState(scene: Scene): StageState {
  const figures = castOf(scene).map(figureOnMark)
  const subjects = figures.map(subjectOf)
  const rigs = scene.cameras.map((camera) => moveRig(null, camera, subjects))
  return { nowMs: -TICK_MS, figures, effects: [], beats: [], rigs, moments: [] }
}

/** The lagging quantities that make capes trail, ships bank and heads turn. */
function followThrough(figure: Figure, before: Figure, speaker: Figure | undefined): void {
  figure.turnRate = ease(figure.turnRate, (figure.rotY - before.rotY) / TICK_SECONDS, 0.14)
  figure.climbRate = ease(figure.climbRate, (figure.y - before.y) / TICK_SECONDS, 0.16)
  // From the speed and not the ground covered, or a lunge would start the legs walking.
  figure.wakeX = ease(figure.wakeX, Math.sin(figure.rotY) * figure.speed, 0.13)
  figure.wakeZ = ease(figure.wakeZ, Math.cos(figure.rotY) * figure.speed, 0.13)
  figure.talk = approach(figure.talk, Number(figure === speaker), TICK_MS / TALK_EASE_MS)
  const listens = speaker && speaker !== figure && speaker.onstage && !figure.down
  const turn = listens ? turnBetween(figure.rotY, bearing(figure, speaker)) : 0
  const cheat = figure.speed > 0 || figure.down ? 0 : -CHEAT_OUT * Math.sin(figure.rotY + turn) ** 3
  figure.lookYaw = ease(figure.lookYaw, clamp(turn + cheat, -WIDEST_GLANCE, WIDEST_GLANCE), 0.13)
}

/** The next tick. It reads no event later than its own start, which is what keeps the past fixed. */
export function step(before: StageState, take: Take, lines: readonly ScheduledLine[]): StageState {
  const nowMs = before.nowMs + TICK_MS
  const state: StageState = {
    nowMs,
    figures: before.figures.map((figure) => ({ ...figure })),
    effects: before.effects.filter(({ startMs, durationMs }) => startMs + durationMs > nowMs),
    beats: before.beats.filter(({ at }) => at > nowMs),
    rigs: before.rigs,
    moments: [],
  }

  for (const beat of before.beats) if (beat.at <= nowMs) playBeat(state, beat)

  for (const figure of state.figures) {
    if (figure.gestures.length > 0) {
      figure.gestures = figure.gestures.filter(
        ({ kind, startMs }) => startMs + GESTURE_MS[kind] > nowMs
      )
    }
    startWaitingAction(state, figure)
    const track = take.performance.figures[figure.member.mark.id] ?? []
    for (let index = countUntil(track, before.nowMs); track[index]?.at <= nowMs; index++) {
      takeGoal(state, figure, track[index])
    }
  }

  const speakerId = lineAt(lines, nowMs)?.placementId
  const speaker = state.figures.find(({ member }) => member.mark.id === speakerId)
  if (speaker) addressListeners(state, speaker)
  for (const figure of state.figures) {
    if (figure.member.kind === 'ship') moveShip(state, figure)
    else moveWalker(state, figure)
    followThrough(figure, before.figures[figure.index], speaker)
  }

  const subjects = state.figures.map(subjectOf)
  state.rigs = take.scene.cameras.map((camera, index) =>
    moveRig(before.rigs[index], camera, subjects)
  )
  return state
}
