import type { World } from '@config/types/content'
import { defineCatalog } from './defineCatalog'

const WIDE_LEFT_RIGHT: World['cameraDefaults'] = [
  { x: -0.2, y: 2.3, z: 7.9 },
  { x: -3.4, y: 1.4, z: 4.4 },
  { x: 3.6, y: 1.7, z: 4.2 },
]

function world(id: string, packId: string, cameraDefaults: World['cameraDefaults']): World {
  return {
    id,
    packId,
    cameraDefaults,
    nameKey: `worlds.${id}`,
    assetPath: `worlds/${id}.glb`,
    lightAssetPath: `worlds/light/${id}.glb`,
    picturePath: `pictures/worlds/${id}.jpg`,
  }
}

export const WORLDS = defineCatalog<World>('world', [
  world('treetop-command', 'first-flight', WIDE_LEFT_RIGHT),
  world('fossil-dunes', 'first-flight', WIDE_LEFT_RIGHT),
  world('crystal-glacier', 'fire-and-frost', WIDE_LEFT_RIGHT),
  world('comet-forge', 'fire-and-frost', WIDE_LEFT_RIGHT),
  world('sky-reef', 'eclipse', WIDE_LEFT_RIGHT),
  world('eclipse-citadel', 'eclipse', WIDE_LEFT_RIGHT),
])
