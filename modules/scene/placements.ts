import { MAX_SCALE, MIN_SCALE, SHIP_HEIGHT } from '@config/limits'
import type { Placement, Scene } from '@config/types/scene'
import { clamp, turnBetween } from '@modules/math/scalar'
import { type FloorPoint, pointAlong } from '@modules/math/vector'
import { clampToFloor } from '@modules/performance/floor'
import { followingNobody } from './cameras'
import { withCues } from './dialogue'
import { facingPartner, freeMark, kindOf } from './placementMarks'

export type MarkChange = Partial<Omit<Placement, 'id' | 'modelId'>>

/** Where a weapon is put down: beside the hand that held it. */
const PUT_DOWN = { turn: -1.1, reach: 1.1 }

export function findPlacement({ placements }: Scene, id: string | null): Placement | undefined {
  return placements.find((placement) => placement.id === id)
}

export function weaponOf({ placements }: Scene, characterId: string): Placement | undefined {
  return placements.find(({ holderId }) => holderId === characterId)
}

function withinLimits(placement: Placement): Placement {
  return {
    ...clampToFloor(placement),
    y: kindOf(placement) === 'ship' ? clamp(placement.y, SHIP_HEIGHT.min, SHIP_HEIGHT.max) : 0,
    rotY: turnBetween(0, placement.rotY),
    scale: clamp(placement.scale, MIN_SCALE, MAX_SCALE),
  }
}

/** A value beyond its limit stops there, and a change that changes nothing returns `scene`. */
export function changeMark(scene: Scene, id: string, change: MarkChange): Scene {
  const before = findPlacement(scene, id)
  if (!before) return scene
  const after = withinLimits({ ...before, ...change })
  const keys = Object.keys(change) as (keyof MarkChange)[]
  if (keys.every((key) => after[key] === before[key])) return scene
  return { ...scene, placements: scene.placements.map((one) => (one === before ? after : one)) }
}

/** Puts a model at a point, or on a free mark, turned to its nearest partner. */
export function addPlacement(scene: Scene, id: string, modelId: string, at?: FloorPoint): Scene {
  const mark = freeMark(scene, kindOf({ modelId }))
  const { x, z } = at ?? mark
  const fresh = { id, modelId, rotY: 0, scale: 1, holderId: null, startsOffstage: false }
  const placement = withinLimits({ ...fresh, x, y: mark.y, z })
  const rotY = facingPartner(scene, placement)
  return { ...scene, placements: [...scene.placements, { ...placement, rotY }] }
}

export function putWeaponDown(scene: Scene, characterId: string): Scene {
  const holder = findPlacement(scene, characterId)
  const weapon = weaponOf(scene, characterId)
  if (!holder || !weapon) return scene
  const { x, z } = pointAlong(holder, holder.rotY + PUT_DOWN.turn, PUT_DOWN.reach * holder.scale)
  return changeMark(scene, weapon.id, { x, z, holderId: null })
}

/** A hand holds one weapon, so whatever it held is put down. A camera on the weapon follows its holder. */
export function handWeapon(scene: Scene, weaponId: string, holderId: string): Scene {
  const cameras = scene.cameras.map((camera) =>
    camera.targetPlacementId === weaponId ? { ...camera, targetPlacementId: holderId } : camera
  )
  const emptyHanded = putWeaponDown({ ...scene, cameras }, holderId)
  return changeMark(emptyHanded, weaponId, { holderId, startsOffstage: false })
}

/** Who gets a tapped weapon: the chosen character if its hand is free, or the first whose is. */
export function freeHand(scene: Scene, chosenId: string | null): string | null {
  const unarmed = scene.placements.filter(
    (placement) => kindOf(placement) === 'character' && !weaponOf(scene, placement.id)
  )
  return (unarmed.find(({ id }) => id === chosenId) ?? unarmed[0])?.id ?? null
}

/** Takes its cues too, drops its weapon and frees its cameras. Its clips stay, for others to speak. */
export function removePlacement(scene: Scene, id: string): Scene {
  const cleared: Scene = {
    ...scene,
    placements: putWeaponDown(scene, id).placements.filter((placement) => placement.id !== id),
    clips: scene.clips.map((clip) =>
      clip.placementId === id ? { ...clip, placementId: null } : clip
    ),
    cameras: scene.cameras.map((camera) =>
      camera.targetPlacementId === id ? followingNobody(scene, camera) : camera
    ),
  }
  return withCues(
    cleared,
    scene.cues.filter(({ placementId }) => placementId !== id)
  )
}
