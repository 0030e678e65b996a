import { MODELS } from '@config/catalog/models'
import { SHIP_HEIGHT } from '@config/limits'
import type { ModelKind } from '@config/types/content'
import type { Vec3 } from '@config/types/geometry'
import type { Placement, Scene } from '@config/types/scene'
import { clamp } from '@modules/math/scalar'
import { bearing, floorDistance, type FloorPoint } from '@modules/math/vector'

const marks = (...pairs: [number, number][]): FloorPoint[] => pairs.map(([x, z]) => ({ x, z }))

/** Best first. The first two are a duel apart, and from the audience nobody hides behind another. */
const MARKS: Record<ModelKind, FloorPoint[]> = {
  // prettier-ignore
  character: marks(
    [-1.3, 0.9], [1.3, 0.9], [-2.9, -0.7], [2.9, -0.7], [0, -1.2], [-4.1, 0.2],
    [4.1, 0.2], [-1.1, -3.2], [1.2, -3.2], [-2.9, -3.4], [3, -3.4], [0, 2.8]
  ),
  // prettier-ignore
  weapon: marks(
    [0, 2.2], [-2.4, 2.4], [2.4, 2.4], [-1.2, 3.4], [1.2, 3.4], [-3.7, 1.8],
    [3.7, 1.8], [-1.5, -1.6], [1.5, -1.6], [-4, -2], [4, -2], [0, -4.2]
  ),
  // prettier-ignore
  ship: marks(
    [0, -1.6], [-2.4, -1.8], [2.4, -1.8], [-4.2, -0.4], [4.2, -0.4], [0, -4.2],
    [-3.4, -3.8], [3.4, -3.8], [-2.4, 0.6], [2.4, 0.6], [-4.4, 2], [4.4, 2]
  ),
}
const ELBOW_ROOM = 1.2
/** Actors cheat out: they turn only this share of the way to a partner, so their faces show. */
const CHEAT = { share: 0.62, widest: 1.15 }

export function kindOf({ modelId }: Pick<Placement, 'modelId'>): ModelKind {
  return MODELS.get(modelId).kind
}

export function usualHeight(kind: ModelKind): number {
  return kind === 'ship' ? SHIP_HEIGHT.usual : 0
}

/** The best mark that nobody stands on, or else the one with the most room. */
export function freeMark({ placements }: Scene, kind: ModelKind): Vec3 {
  const neighbours = placements.filter(
    (other) => !other.holderId && (kindOf(other) === 'ship') === (kind === 'ship')
  )
  const roomAt = (mark: FloorPoint): number =>
    Math.min(ELBOW_ROOM, ...neighbours.map((other) => floorDistance(mark, other)))
  const best = MARKS[kind].reduce((most, mark) => (roomAt(mark) > roomAt(most) ? mark : most))
  return { ...best, y: usualHeight(kind) }
}

/** The heading towards the nearest figure of the same kind, or else across the stage's middle. */
export function facingPartner({ placements }: Scene, figure: Placement): number {
  const [partner] = placements
    .filter((other) => other.id !== figure.id && kindOf(other) === kindOf(figure))
    .sort((one, other) => floorDistance(figure, one) - floorDistance(figure, other))
  const heading = bearing(figure, partner ?? { x: -figure.x, z: figure.z + 0.2 })
  return clamp(heading * CHEAT.share, -CHEAT.widest, CHEAT.widest)
}
