import { toByteArray } from 'base64-js'
import type { ViewSize } from '@stage/types'

/** Encodes a framebuffer whose first row is the top of the picture. */
export async function encodeJpeg(
  gl: WebGL2RenderingContext,
  framebuffer: WebGLFramebuffer,
  { width, height }: ViewSize,
  quality: number
): Promise<Uint8Array> {
  const pixels = new ImageData(width, height)
  gl.bindFramebuffer(gl.READ_FRAMEBUFFER, framebuffer)
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels.data)
  gl.bindFramebuffer(gl.READ_FRAMEBUFFER, null)
  if (gl.isContextLost()) throw new Error('The GL context was lost, so the snapshot is blank.')

  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  canvas.getContext('2d')?.putImageData(pixels, 0, 0)
  // Encoding to a blob waits for idle time, of which a drawing stage leaves none.
  return toByteArray(canvas.toDataURL('image/jpeg', quality).split(',')[1])
}
