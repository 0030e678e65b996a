import type { Vec3 } from '@config/types/geometry'
import type { Placement, Scene } from '@config/types/scene'
import { floorDistance } from '@modules/math/vector'
import { castOf } from '@modules/performance/cast'
import { kindOf, usualHeight } from '@modules/scene/placementMarks'
import { addPlacement, changeMark, handWeapon, type MarkChange } from '@modules/scene/placements'
import type { StageQueries, ViewPoint } from '@stage/types'
import type { Draft } from './staging'
import type { Drag } from './useStageDrag'

const TURN_PER_PIXEL = 0.02
const DOUBLING_PIXELS = 110
/** A character of scale 1 catches a weapon that is dropped on this outline, in metres. */
const CATCH = { reach: 0.6, bottom: -0.2, top: 2 }
const STAGE_CENTRE: Vec3 = { x: 0, y: 0, z: 0 }

const changing = (id: string, change: MarkChange): Draft => ({
  edit: (scene) => changeMark(scene, id, change),
  ringedId: id,
})

/** Where `anchor` would be in the view if it moved with the finger, so that nothing jumps. */
function carried(
  view: StageQueries,
  anchor: Vec3,
  origin: ViewPoint
): (point: ViewPoint) => ViewPoint {
  const from = view.project(anchor) ?? origin
  return ({ x, y }) => ({ x: from.x + x - origin.x, y: from.y + y - origin.y })
}

function intoHand(
  view: StageQueries,
  scene: Scene,
  point: ViewPoint,
  weaponId: string,
  loose: Draft
): Draft {
  const catcher = castOf(scene).find(({ kind, mark, scale }) => {
    const touched = view.pointFacing(point, mark)
    const isLevel = touched.y > CATCH.bottom && touched.y < CATCH.top * scale
    return kind === 'character' && isLevel && floorDistance(touched, mark) < CATCH.reach * scale
  })
  if (!catcher) return loose
  const { id } = catcher.mark
  return { edit: (before) => handWeapon(loose.edit(before), weaponId, id), ringedId: id }
}

/** A ship hangs under the finger, over the stage's middle or nearer. The rest stand on the floor. */
export function placing(view: StageQueries, scene: Scene, id: string, modelId: string): Drag {
  const kind = kindOf({ modelId })
  return (point) => {
    const inAir = view.pointFacing(point, STAGE_CENTRE)
    const isAloft = kind === 'ship' && inAir.y > 0
    const at = isAloft ? inAir : view.pointOnLevel(point, 0)
    const y = Math.max(at.y, usualHeight(kind) / 2)
    const draft: Draft = {
      edit: (before) => changeMark(addPlacement(before, id, modelId, at), id, { y }),
      ringedId: id,
    }
    return kind === 'weapon' ? intoHand(view, scene, point, id, draft) : draft
  }
}

export function moving(view: StageQueries, scene: Scene, mark: Placement, origin: ViewPoint): Drag {
  const foot = carried(view, { ...mark, y: 0 }, origin)
  const middle = carried(view, { ...mark, y: mark.scale }, origin)
  return (point) => {
    const { x, z } = view.pointOnLevel(foot(point), 0)
    const draft = changing(mark.id, { x, z })
    return kindOf(mark) === 'weapon' ? intoHand(view, scene, middle(point), mark.id, draft) : draft
  }
}

export function lifting(view: StageQueries, mark: Placement, origin: ViewPoint): Drag {
  const centre = carried(view, mark, origin)
  return (point) => changing(mark.id, { y: view.pointFacing(centre(point), mark).y })
}

/** The handle sits at the figure's near left, which swings towards the viewer as it turns right. */
export function turning({ id, rotY }: Placement, origin: ViewPoint): Drag {
  return ({ x, y }) => changing(id, { rotY: rotY + (x - origin.x + y - origin.y) * TURN_PER_PIXEL })
}

export function sizing({ id, scale }: Placement, origin: ViewPoint): Drag {
  return ({ x, y }) =>
    changing(id, { scale: scale * 2 ** ((x - origin.x + origin.y - y) / DOUBLING_PIXELS) })
}
