import { WORLDS } from '@config/catalog/worlds'
import type { Vec3 } from '@config/types/geometry'
import type { Camera, CameraSlot, Scene, Shot } from '@config/types/scene'
import { bearing, floorDistance, pointAlong } from '@modules/math/vector'
import { type CastMember, castOf } from '@modules/performance/cast'
import { subjectAt } from './framing'
import { audienceSide, overShoulder } from './rig'
import { clampToCameraVolume } from './volume'

const ORIGIN: Vec3 = { x: 0, y: 0, z: 0 }

/** Whom the camera follows already, or else a character of its own. */
function starOf(scene: Scene, { targetPlacementId, slot }: Camera): CastMember | undefined {
  const cast = castOf(scene)
  const characters = cast.filter(({ kind }) => kind === 'character')
  const candidates = characters.length > 0 ? characters : cast
  return (
    cast.find(({ mark }) => mark.id === targetPlacementId) ??
    candidates[Math.max(0, slot - 2) % candidates.length]
  )
}

/** The camera moved, and given someone to follow, as that kind of shot needs. */
export function presetCamera(scene: Scene, slot: CameraSlot, shot: Shot): Camera {
  const camera = scene.cameras[slot - 1]
  const star = shot === 'wide' ? undefined : starOf(scene, camera)
  if (!star) {
    const model = WORLDS.get(scene.worldId).cameraDefaults[shot === 'wide' ? 0 : 1]
    const place = pointAlong(ORIGIN, bearing(ORIGIN, camera), floorDistance(ORIGIN, model), model.y)
    return { ...camera, ...clampToCameraVolume(place), shot, targetPlacementId: null }
  }
  const subject = subjectAt(star, star.mark, star.mark.rotY, true)
  const { rotY, radius } = subject
  const side = audienceSide(rotY)
  const place =
    shot === 'shoulder'
      ? overShoulder(subject, radius, rotY, side)
      : clampToCameraVolume(pointAlong(subject, rotY - side * 0.75, radius * 3.2, radius * 0.3))
  return { ...camera, ...place, shot, targetPlacementId: star.mark.id }
}
