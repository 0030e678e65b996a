import type { World } from '@config/types/content'
import type { Vec3 } from '@config/types/geometry'
import { defineCatalog } from './defineCatalog'

/** The whole stage, from the audience. Every world is composed for this view. */
const WIDE: Vec3 = { x: -0.2, y: 2.3, z: 7.9 }

/** The closer cameras each stand opposite a landmark, which puts it behind the actors. */
function world(id: string, packId: string, left: Vec3, right: Vec3): World {
  return {
    id,
    packId,
    cameraDefaults: [WIDE, left, right],
    nameKey: `worlds.${id}`,
    assetPath: `worlds/${id}.glb`,
    lightAssetPath: `worlds/light/${id}.glb`,
    picturePath: `pictures/worlds/${id}.jpg`,
  }
}

export const WORLDS = defineCatalog<World>('world', [
  world('treetop-command', 'first-flight', { x: -2.6, y: 1.4, z: 4.5 }, { x: 2.1, y: 1.7, z: 4.8 }),
  world('fossil-dunes', 'first-flight', { x: -2.3, y: 1.2, z: 4.7 }, { x: 3.1, y: 1.6, z: 4.2 }),
  world(
    'crystal-glacier',
    'fire-and-frost',
    { x: -2.6, y: 1.3, z: 4.5 },
    { x: 2.9, y: 1.6, z: 4.3 }
  ),
  world('comet-forge', 'fire-and-frost', { x: -2.9, y: 1.6, z: 4.3 }, { x: 2.6, y: 1.3, z: 4.5 }),
  world('sky-reef', 'eclipse', { x: -2.7, y: 1.2, z: 4.4 }, { x: 3, y: 1.5, z: 4.2 }),
  world('eclipse-citadel', 'eclipse', { x: -2.6, y: 1.6, z: 4.5 }, { x: 2.2, y: 1.3, z: 4.7 }),
])
