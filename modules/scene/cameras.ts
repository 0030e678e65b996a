import type { Vec3 } from '@config/types/geometry'
import type { Camera, CameraSlot, Scene, Shot } from '@config/types/scene'
import { presetCamera } from '@modules/cameras/presets'
import { clampToCameraVolume } from '@modules/cameras/volume'

function changeCamera(scene: Scene, slot: CameraSlot, change: Partial<Camera>): Scene {
  const before = scene.cameras[slot - 1]
  const keys = Object.keys(change) as (keyof Camera)[]
  if (keys.every((key) => change[key] === before[key])) return scene
  const cameras = scene.cameras.map((one) => (one === before ? { ...before, ...change } : one))
  return { ...scene, cameras }
}

/** Turning the active camera off makes the lowest that is on the active one. */
export function switchCamera(scene: Scene, slot: CameraSlot, enabled: boolean): Scene {
  const switched = changeCamera(scene, slot, { enabled })
  if (enabled || slot !== scene.activeCamera) return switched
  const lowest = switched.cameras.find((camera) => camera.enabled)
  return { ...switched, activeCamera: lowest?.slot ?? slot }
}

/** Makes a camera the one that the movie opens on, and switches it on. */
export function activateCamera(scene: Scene, slot: CameraSlot): Scene {
  const switched = switchCamera(scene, slot, true)
  return slot === scene.activeCamera ? switched : { ...switched, activeCamera: slot }
}

/** A camera that is put somewhere stays there, so it no longer rides on a shoulder. */
export function moveCamera(scene: Scene, slot: CameraSlot, to: Vec3): Scene {
  const { shot } = scene.cameras[slot - 1]
  return changeCamera(scene, slot, {
    ...clampToCameraVolume(to),
    shot: shot === 'shoulder' ? 'close' : shot,
  })
}

export function chooseShot(scene: Scene, slot: CameraSlot, shot: Shot): Scene {
  return changeCamera(scene, slot, presetCamera(scene, slot, shot))
}

/** With no shoulder to look over, a camera steps back for a wide shot. */
export function followingNobody(scene: Scene, camera: Camera): Camera {
  if (camera.shot === 'shoulder') return presetCamera(scene, camera.slot, 'wide')
  return { ...camera, targetPlacementId: null }
}

export function followWith(scene: Scene, slot: CameraSlot, targetId: string | null): Scene {
  const camera = scene.cameras[slot - 1]
  if (targetId === camera.targetPlacementId) return scene
  if (!targetId) return changeCamera(scene, slot, followingNobody(scene, camera))
  const following = changeCamera(scene, slot, { targetPlacementId: targetId })
  return camera.shot === 'shoulder' ? chooseShot(following, slot, 'shoulder') : following
}
