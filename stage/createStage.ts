import { Group, type Object3D, type PerspectiveCamera, Scene } from 'three'
import { MODELS } from '@config/catalog/models'
import { WORLD_LOOKS } from '@config/catalog/worldLooks'
import { WORLDS } from '@config/catalog/worlds'
import type { FigureFrame } from '@config/types/frame'
import { figureBounds } from '@modules/posing/bounds'
import { createAssetShelf, type ReadAsset } from './assets/assetShelf'
import type { Detail, StageContents } from './contents'
import { type Brushes, FLOOR_SHAPES } from './effects/brushes'
import { paintEffect } from './effects/bursts'
import { ringFigure } from './effects/floorMarks'
import { Ribbons } from './effects/ribbons'
import { Sprites } from './effects/sprites'
import { type ModelAssets, Troupe } from './figures/troupe'
import { Lens } from './lens'
import { SHAPE } from './materials/shapes'
import { pickFigure } from './picking'
import type { StagePicture, StageQueries, ViewSize } from './types'
import { buildWorldSet, type WorldSet } from './worldSet'

const MOST_SPRITES = 640
const MOST_FLOOR_MARKS = 128
const RING_MARGIN = 0.3

/** A three.js scene that shows any frame. It has no renderer, so it outlives a lost GL context. */
export interface Stage extends StageQueries {
  readonly scene: Scene
  readonly camera: PerspectiveCamera
  /** The still, solid world, whose colour and depth depend on the camera alone. */
  readonly scenery: Object3D
  /** Everything else. Hide one of the two to draw them apart. */
  readonly action: Object3D
  /** Loads what is missing, and then frees the rest. Of calls that overlap, the newest wins. */
  load(contents: StageContents, detail?: Detail): Promise<void>
  /** Arranges the scene and camera. The result never depends on what was shown before. */
  show(picture: StagePicture, size: ViewSize): void
  /** Frees everything, until the next `load`. */
  dispose(): void
}

export function createStage(readAsset: ReadAsset): Stage {
  const shelf = createAssetShelf(readAsset)
  const lens = new Lens()
  const troupe = new Troupe()
  const air = new Sprites('sprites', Object.values(SHAPE), MOST_SPRITES)
  const floor = new Sprites('floorMarks', FLOOR_SHAPES, MOST_FLOOR_MARKS)
  const ribbons = new Ribbons()
  const scenery = new Group()
  const action = new Group().add(troupe.group, floor.mesh, ribbons.mesh, air.mesh)
  const scene = new Scene().add(scenery, action)
  scene.matrixWorldAutoUpdate = false

  let loaded: { world: WorldSet; models: ModelAssets; brushes: Brushes } | null = null
  let newestLoad = 0
  let figures: readonly FigureFrame[] = []

  async function load(
    { worldId, modelIds }: StageContents,
    detail: Detail = 'full'
  ): Promise<void> {
    const thisLoad = ++newestLoad
    const entries = [WORLDS.get(worldId), ...modelIds.map(MODELS.get)]
    const paths = entries.map((entry) =>
      detail === 'full' ? entry.assetPath : entry.lightAssetPath
    )
    const [worldAsset, ...modelAssets] = await Promise.all(paths.map(shelf.fetch))
    if (thisLoad !== newestLoad) return

    const look = WORLD_LOOKS.get(worldId)
    const keptWorld = loaded?.world.asset === worldAsset ? loaded.world : null
    if (!keptWorld) loaded?.world.dispose()
    loaded = {
      world: keptWorld ?? buildWorldSet(worldAsset, look, scenery, action),
      models: new Map(modelIds.map((id, index) => [id, modelAssets[index]])),
      brushes: { air, floor, ribbons, look, lens },
    }
    shelf.keepOnly(paths)
  }

  function show({ frame, ringedIds, inset }: StagePicture, size: ViewSize): void {
    lens.aim(frame.camera, size, inset)
    figures = frame.figures
    if (loaded) {
      const { world, models, brushes } = loaded
      world.show(frame.timeMs, lens.camera)
      troupe.perform(frame, models, brushes)
      for (const figure of figures) {
        if (!ringedIds?.includes(figure.id)) continue
        ringFigure(brushes, figure, figureBounds(figure).radius + RING_MARGIN, frame.timeMs)
      }
      for (const effect of frame.effects) paintEffect(brushes, effect)
    }
    air.flush()
    floor.flush()
    ribbons.flush()
  }

  function dispose(): void {
    newestLoad++
    for (const owned of [loaded?.world, troupe, air, floor, ribbons]) owned?.dispose()
    loaded = null
    shelf.keepOnly([])
  }

  return {
    scene,
    camera: lens.camera,
    scenery,
    action,
    load,
    show,
    dispose,
    pick: (point) => pickFigure(lens, figures, point),
    project: (position) => lens.project(position),
    pointOnLevel: (point, height) => lens.pointOnLevel(point, height),
    pointFacing: (point, anchor) => lens.pointFacing(point, anchor),
  }
}
