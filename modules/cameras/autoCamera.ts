import type { CameraFrame, FigureFrame, Frame } from '@config/types/frame'
import type { Performance, Take } from '@config/types/performance'
import type { CameraSlot } from '@config/types/scene'
import { MODELS } from '@config/catalog/models'
import { turnBetween } from '@modules/math/scalar'
import { bearing, distance, pointAlong } from '@modules/math/vector'
import { createEngine, type Engine } from '@modules/performance/engine'
import { lineAt } from '@modules/performance/lines'
import { withCut } from '@modules/performance/performance'
import { countUntil } from '@modules/performance/track'
import { slotAt } from './cuts'
import { halfHeight, screenPosition } from './projection'

export const SHORTEST_SHOT_MS = 1500
/** How often the auto camera looks at the stage. */
export const AUTO_CAMERA_STEP_MS = 100

const STALE_SHOT_MS = 4000
/** It cuts to a speaker just before they begin. */
const SPEECH_LEAD_MS = 200
/** Another camera must be this much better to be worth a cut. */
const WORTH_A_CUT = 1.1
/** A camera that follows someone else on the move may pan away at any moment. */
const BY_CHANCE = 0.1
const SAFE_AREA = 0.88
const FACE_HEIGHT = 1.3
const TURNED_AWAY = 2.1
const FLY_BY_SPEED = 3.5

const isShip = (figure: FigureFrame): boolean => MODELS.get(figure.modelId).kind === 'ship'

/** How large a camera shows a figure: 0 if its face is out of the picture, and less from behind. */
export function prominence(camera: CameraFrame, figure: FigureFrame): number {
  const face = isShip(figure)
    ? figure
    : pointAlong(figure, 0, 0, FACE_HEIGHT * figure.scale * (1 - 0.7 * figure.fallen))
  const { x, y, depth } = screenPosition(camera, face)
  if (depth <= 0 || Math.abs(x) > SAFE_AREA || Math.abs(y) > SAFE_AREA) return 0
  const turn = Math.abs(turnBetween(figure.rotY, bearing(figure, camera.position)))
  const fromBehind = !isShip(figure) && turn > TURNED_AWAY
  return (figure.scale / (depth * halfHeight(camera.fov))) * (fromBehind ? 0.3 : 1)
}

/** Whom the audience wants to see: the speaker, else two fighters, else a passing ship. */
function centreOfAttention(engine: Engine, { figures, timeMs }: Frame): FigureFrame[] {
  const present = figures.filter(({ presence }) => presence > 0)
  const line = lineAt(engine.lines(), timeMs + SPEECH_LEAD_MS) ?? lineAt(engine.lines(), timeMs)
  const speaker = present.find(({ id }) => id === line?.placementId)
  if (speaker) return [speaker]
  const fighters = present.filter(({ gestures }) => gestures.length > 0)
  if (fighters.length > 1) return fighters
  const ship = present.find(
    (figure) => isShip(figure) && (figure.speed > FLY_BY_SPEED || figure.fallen % 1 > 0)
  )
  if (ship) return [ship]
  return present.filter(
    ({ speed, gestures, fallen, presence }) =>
      speed > 0 || gestures.length > 0 || fallen % 1 > 0 || presence < 1
  )
}

function best(slots: CameraSlot[], score: (slot: CameraSlot) => number): CameraSlot {
  return slots.reduce((leader, slot) => (score(slot) > score(leader) ? slot : leader))
}

/** The camera that an editor would be on at `ms`, given the cuts before it. */
export function chooseCamera(engine: Engine, ms: number): CameraSlot {
  const { scene, performance } = engine.take
  const slots = scene.cameras.filter(({ enabled }) => enabled).map(({ slot }) => slot)
  const widest = (): CameraSlot =>
    best(slots, (slot) => {
      const { position, fov } = engine.cameraAt(ms, slot)
      return (
        distance(position, { x: 0, y: 1, z: 0 }) *
        halfHeight(fov) *
        (scene.cameras[slot - 1].shot === 'wide' ? 2 : 1)
      )
    })
  if (ms === 0) return widest()

  const frame = engine.frameAt(ms)
  const current = frame.cameraSlot
  const heldMs = ms - (performance.cuts[countUntil(performance.cuts, ms) - 1]?.at ?? 0)
  // A cut now would still be held when that line begins.
  const lineIsNear = engine
    .lines()
    .some(({ startMs }) => startMs > ms + SPEECH_LEAD_MS && startMs < ms + SHORTEST_SHOT_MS)
  const attention = centreOfAttention(engine, frame)
  const shows = (slot: CameraSlot, figures: readonly FigureFrame[]): number[] => {
    const camera = engine.cameraAt(ms, slot)
    return figures.map((figure) => prominence(camera, figure))
  }
  const score = (slot: CameraSlot): number => {
    const { targetPlacementId } = scene.cameras[slot - 1]
    const followed = frame.figures.find(({ id }) => id === targetPlacementId)
    const isElsewhere =
      followed && !attention.includes(followed) && (followed.speed > 0 || followed.flight > 0)
    return Math.min(...shows(slot, attention)) * (isElsewhere ? BY_CHANCE : 1)
  }
  const speakerIsLost = frame.speech !== null && score(current) === 0
  if (heldMs < SHORTEST_SHOT_MS || (lineIsNear && !speakerIsLost)) return current

  if (attention.length > 0) {
    const favourite = best(slots, score)
    if (score(favourite) === 0) return widest()
    if (score(favourite) > score(current) * WORTH_A_CUT) return favourite
  }
  if (heldMs < STALE_SHOT_MS || frame.speech) return current
  if (current !== widest()) return widest()
  const fresh = slots.filter((slot) => slot !== current && score(slot) > 0)
  return fresh.length > 0 ? best(fresh, (slot) => Math.max(...shows(slot, frame.figures))) : current
}

/** The performance with its cuts from `fromMs` on made by the auto camera. */
export function withAutoCuts(take: Take, fromMs: number): Performance {
  const engine = createEngine(take)
  const cuts = take.performance.cuts.filter(({ at }) => at < fromMs)
  engine.setPerformance({ ...take.performance, cuts })
  const lastChanceMs = take.performance.durationMs - SHORTEST_SHOT_MS
  for (let at = fromMs; at === 0 || at <= lastChanceMs; at += AUTO_CAMERA_STEP_MS) {
    const slot = chooseCamera(engine, at)
    if (slot !== slotAt(engine.take, at))
      engine.setPerformance(withCut(engine.take.performance, { at, slot }))
  }
  return engine.take.performance
}
