import { type BufferGeometry, DoubleSide, type Intersection, Quaternion, Ray, Vector3 } from 'three'
import { MeshBVH } from 'three-mesh-bvh'
import { forEachVertex } from './geometry'
import { SELF_LIT } from './paint'
import { GOLDEN_ANGLE, times } from './points'

export type Tracer = (origin: Vector3, direction: Vector3, reach: number) => Intersection | null

const RAYS = 32
const DEEPEST_SHADE = 0.55

export function createTracer(geometry: BufferGeometry): Tracer {
  const tree = new MeshBVH(geometry.clone())
  const ray = new Ray()
  return (origin, direction, reach) =>
    tree.raycastFirst(ray.set(origin, direction), DoubleSide, 0, reach)
}

/** Cosine-weighted directions round a normal. They are fixed, so every bake gives the same bytes. */
export function hemisphereRays(normal: Vector3, count: number): Vector3[] {
  const turn = new Quaternion().setFromUnitVectors(new Vector3(0, 0, 1), normal)
  return times(count, (index) => {
    const spread = Math.sqrt((index + 0.5) / count)
    const angle = index * GOLDEN_ANGLE
    const rise = Math.sqrt(1 - spread * spread)
    return new Vector3(spread * Math.cos(angle), spread * Math.sin(angle), rise).applyQuaternion(
      turn
    )
  })
}

/** Darkens painted creases in place. It takes away green most, so shade is violet and never grey. */
export function shadeCreases(geometry: BufferGeometry, trace: Tracer, reach: number): void {
  const { color } = geometry.attributes
  forEachVertex(geometry, (position, normal, index) => {
    if (color.getW(index) < SELF_LIT) return
    position.addScaledVector(normal, 0.012)
    let blocked = 0
    for (const direction of hemisphereRays(normal, RAYS)) {
      const hit = trace(position, direction, reach)
      if (!hit?.face) continue
      const isBuried = hit.face.normal.dot(direction) > 0
      blocked += isBuried ? 0.5 : 1 - hit.distance / reach
    }
    const shade = Math.min(blocked / RAYS, DEEPEST_SHADE)
    color.setXYZ(
      index,
      color.getX(index) * (1 - shade * 0.85),
      color.getY(index) * (1 - shade * 1.15),
      color.getZ(index) * (1 - shade * 0.9)
    )
  })
}
