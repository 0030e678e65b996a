import { type BufferGeometry, type Material, Mesh } from 'three'

/** In drawing order: solid things from near to far, then see-through things from the floor up. */
const LAYERS = [
  'cast',
  'stage',
  'surround',
  'distance',
  'sky',
  'floorMarks',
  'halos',
  'motes',
  'glows',
  'trails',
  'sprites',
] as const

export type Layer = (typeof LAYERS)[number]

/** A mesh whose owner writes its `matrixWorld`, which spares three a walk of the scene each frame. */
export function createMesh<Paint extends Material>(
  geometry: BufferGeometry,
  material: Paint,
  layer: Layer
): Mesh<BufferGeometry, Paint> {
  const mesh = new Mesh(geometry, material)
  mesh.name = layer
  mesh.renderOrder = LAYERS.indexOf(layer)
  mesh.matrixAutoUpdate = false
  mesh.matrixWorldAutoUpdate = false
  return mesh
}
