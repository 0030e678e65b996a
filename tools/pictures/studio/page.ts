import { WebGLRenderer } from 'three'
import type { ReadAsset } from '@stage/assets/assetShelf'
import { createStage } from '@stage/createStage'
import type { Layer } from '@stage/layers'
import { contentsOfFrame, type StudioShot } from './shot'

declare const readAsset: ReadAsset

const WORLD_LAYERS: readonly string[] = [
  'stage',
  'surround',
  'distance',
  'sky',
  'floorMarks',
  'halos',
  'motes',
] satisfies Layer[]

const stage = createStage(readAsset)
const renderer = new WebGLRenderer({ alpha: true })

async function shoot(shot: StudioShot): Promise<Uint8Array> {
  const [width, height] = [shot.width, shot.height].map((side) => side * (shot.pixelRatio ?? 1))
  await stage.load(contentsOfFrame(shot.frame), shot.detail)
  stage.show(shot, shot)
  stage.scene.traverse(({ layers, name }) =>
    layers.set(shot.cutOut && WORLD_LAYERS.includes(name) ? 1 : 0)
  )
  renderer.setSize(width, height)
  renderer.render(stage.scene, stage.camera)
  const gl = renderer.getContext()
  const pixels = new Uint8Array(width * height * 4)
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels)
  return pixels
}

Object.assign(window, { shoot })
