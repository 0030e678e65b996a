import { WebGLRenderTarget } from 'three'
import type { Stage } from '@stage/createStage'
import type { ViewSize } from '@stage/types'
import { encodeJpeg } from './encodeJpeg'
import type { StageRenderer } from './stageRenderer'

/** expo-gl has no multisampled targets, so edges are smoothed by drawing large and halving. */
const OVERSAMPLING = 2
const JPEG_QUALITY = 0.85

/** A JPEG of what the stage is showing. The drawing is done, off screen, by the time it returns. */
export async function takeSnapshot(
  renderer: StageRenderer,
  stage: Stage,
  size: ViewSize
): Promise<Uint8Array> {
  const { width, height } = size
  const gl = renderer.getContext() as WebGL2RenderingContext
  const large = new WebGLRenderTarget(width * OVERSAMPLING, height * OVERSAMPLING)
  const framebuffer = gl.createFramebuffer()
  const pixels = gl.createRenderbuffer()
  try {
    renderer.setRenderTarget(large)
    renderer.renderOffScreen(stage.scene, stage.camera)
    gl.bindRenderbuffer(gl.RENDERBUFFER, pixels)
    gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height)
    gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer)
    gl.framebufferRenderbuffer(gl.DRAW_FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.RENDERBUFFER, pixels)
    gl.blitFramebuffer(
      0,
      0,
      large.width,
      large.height,
      0,
      height,
      width,
      0,
      gl.COLOR_BUFFER_BIT,
      gl.LINEAR
    )
  } finally {
    renderer.setRenderTarget(null)
    large.dispose()
  }
  return encodeJpeg(gl, framebuffer, size, JPEG_QUALITY).finally(() => {
    gl.deleteFramebuffer(framebuffer)
    gl.deleteRenderbuffer(pixels)
  })
}
