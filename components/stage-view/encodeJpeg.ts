import { File } from 'expo-file-system'
import { type ExpoWebGLRenderingContext, GLView } from 'expo-gl'
import type { ViewSize } from '@stage/types'

/** Encodes a framebuffer whose first row is the top of the picture. */
export async function encodeJpeg(
  gl: WebGL2RenderingContext,
  framebuffer: WebGLFramebuffer,
  { width, height }: ViewSize,
  quality: number
): Promise<Uint8Array> {
  const context = gl as ExpoWebGLRenderingContext
  // expo-gl holds calls back until a frame ends, and its snapshot runs only those already sent.
  context.flushEXP()
  const { localUri } = await GLView.takeSnapshotAsync(context, {
    framebuffer,
    rect: { x: 0, y: 0, width, height },
    flip: true,
    format: 'jpeg',
    compress: quality,
  })
  const file = new File(localUri)
  try {
    return await file.bytes()
  } finally {
    file.delete()
  }
}
