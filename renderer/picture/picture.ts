import { LinearSRGBColorSpace, WebGLRenderer } from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'
import type { Frame } from '@config/types/frame'
import type { Engine } from '@modules/performance/engine'
import { frameTimeMs, layersAt } from '@modules/rendering/plan'
import { RenderError, type Smoothing } from '@modules/rendering/protocol'
import { movieTiming } from '@modules/titles/timing'
import type { ReadAsset } from '@stage/assets/assetShelf'
import { contentsOf } from '@stage/contents'
import { createStage } from '@stage/createStage'
import { isSoftwareGl } from '@stage/isSoftwareGl'
import { I420_COLOR_SPACE, toI420 } from '../encoding/i420'
import { loadFonts } from './fonts'
import { createFxaa } from './fxaa'
import { createOverlays } from './overlays'
import { createReadBack } from './readBack'
import { createStagePainter } from './stagePainter'

/** How far into the action the poster is taken. */
const POSTER_SHARE = 0.4

/** Drawing throws once the GL context has been lost, which by itself would only give black. */
export interface Picture {
  /** What was last drawn, as RGBA from the bottom row up. */
  readonly pixels: Uint8Array
  /** The caller closes it. */
  draw(index: number): VideoFrame
  drawPoster(): void
  dispose(): void
}

function createRenderer(smoothing: Smoothing): WebGLRenderer {
  const canvas = Object.assign(document.createElement('canvas'), MOVIE_SIZE)
  const context = canvas.getContext('webgl2', {
    antialias: smoothing === 'multisample',
    preserveDrawingBuffer: true,
  })
  if (!context) throw new RenderError('contextLost')
  return Object.assign(new WebGLRenderer({ canvas, context }), {
    autoClear: false,
    outputColorSpace: LinearSRGBColorSpace,
  })
}

export async function openPicture(
  engine: Engine,
  readAsset: ReadAsset,
  chosenSmoothing?: Smoothing
): Promise<Picture> {
  const isSoftware = isSoftwareGl(document.createElement('canvas'))
  const smoothing = chosenSmoothing ?? (isSoftware ? 'fxaa' : 'multisample')
  const { scene, captions } = engine.take
  const timing = movieTiming(engine.take)
  const stage = createStage(readAsset)
  await Promise.all([stage.load(contentsOf(scene)), loadFonts()])

  const renderer = createRenderer(smoothing)
  const gl = renderer.getContext() as WebGL2RenderingContext
  const paintStage = createStagePainter(renderer, stage, gl.getParameter(gl.SAMPLES))
  const overlays = createOverlays(renderer, scene)
  const { width, height } = MOVIE_SIZE
  const readBack = createReadBack(gl)
  const planes = new Uint8Array(width * height * 1.5)
  const smoothEdges =
    smoothing === 'fxaa' ? createFxaa(planes.subarray(0, width * height), width) : null
  let drawnIndex: number | null = null
  // A context can be lost and restored between two frames, and what it held is gone all the same.
  let wasLost = false
  renderer.domElement.addEventListener('webglcontextlost', () => (wasLost = true))

  function checked(paint: () => void): void {
    try {
      paint()
    } finally {
      if (wasLost || gl.isContextLost()) throw new RenderError('contextLost')
    }
  }

  function stillViewOf({ camera, cameraSlot }: Frame, nextMs: number): string | null {
    const view = JSON.stringify(camera)
    return view === JSON.stringify(engine.cameraAt(nextMs, cameraSlot)) ? view : null
  }

  function drawAction(ms: number, nextMs: number | null): Frame {
    const frame = engine.frameAt(ms)
    stage.show({ frame }, MOVIE_SIZE)
    paintStage(isSoftware && nextMs !== null ? stillViewOf(frame, nextMs) : null)
    return frame
  }

  function drawLayers(index: number): void {
    const { actionMs, titles, darkness } = layersAt(timing, frameTimeMs(index))
    if (actionMs !== null) {
      const { speech } = drawAction(actionMs, layersAt(timing, frameTimeMs(index + 1)).actionMs)
      if (speech && scene.captionsEnabled && !titles) overlays.caption(captions[speech.cueId])
    }
    if (titles) overlays.titles(titles)
    if (darkness > 0) overlays.darken(darkness)
    overlays.endFrame()
    readBack.request(index)
    drawnIndex = index
  }

  function readFrame(index: number): void {
    if (drawnIndex !== index) drawLayers(index)
    // GL works on the next frame while this one is converted, smoothed and encoded.
    drawLayers(index + 1)
    readBack.fetch(index)
    toI420(readBack.pixels, width, height, planes)
    if (layersAt(timing, frameTimeMs(index)).actionMs !== null) smoothEdges?.()
  }

  return {
    pixels: readBack.pixels,
    draw(index) {
      checked(() => readFrame(index))
      return new VideoFrame(planes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        colorSpace: I420_COLOR_SPACE,
        timestamp: frameTimeMs(index) * 1000,
        duration: frameTimeMs(1) * 1000,
      })
    },
    drawPoster() {
      drawnIndex = null
      checked(() => {
        drawAction(timing.actionMs * POSTER_SHARE, null)
        readBack.request(0)
        readBack.fetch(0)
      })
    },
    dispose() {
      stage.dispose()
      renderer.dispose()
      gl.getExtension('WEBGL_lose_context')?.loseContext()
    },
  }
}
