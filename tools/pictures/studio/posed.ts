import { MODELS } from '@config/catalog/models'
import { WORLDS } from '@config/catalog/worlds'
import { SHIP_SCALE } from '@config/motion'
import type { CameraFrame, FigureFrame, Frame } from '@config/types/frame'

type Triple = readonly [x: number, y: number, z: number]

/** Mid-greeting: at time 0, a speaker with this seed has a hand raised. */
export const WAVING: Partial<FigureFrame> = { talk: 1, mouth: 0.85, seed: 0 }

/** A figure that stands still at the origin, unless `fields` say otherwise. */
export function figure(modelId: string, fields: Partial<FigureFrame> = {}): FigureFrame {
  const model = MODELS.get(modelId)
  const scale = model.kind === 'character' ? model.stature : model.kind === 'ship' ? SHIP_SCALE : 1
  const place = { x: 0, y: 0, z: 0, rotY: 0, scale }
  const motion = { speed: 0, turnRate: 0, climbRate: 0, stride: 0, wake: { x: 0, y: 0, z: 0 } }
  const state = { flight: 0, fallen: 0, rising: false, presence: 1, gestures: [] }
  const voice = { mouth: 0, talk: 0, lookYaw: 0 }
  return {
    id: modelId,
    modelId,
    weaponModelId: null,
    seed: 0,
    ...place,
    ...motion,
    ...state,
    ...voice,
    ...fields,
  }
}

export function camera([x, y, z]: Triple, target: Triple, fov: number): CameraFrame {
  return { position: { x, y, z }, target: { x: target[0], y: target[1], z: target[2] }, fov }
}

export function still(
  figures: FigureFrame[],
  view: CameraFrame,
  worldId = WORLDS.all[0].id
): Frame {
  return { timeMs: 0, worldId, figures, effects: [], cameraSlot: 1, camera: view, speech: null }
}
