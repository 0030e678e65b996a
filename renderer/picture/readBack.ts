import { MOVIE_SIZE } from '@config/movieFormat'

/** Holds two frames, so that GL already has the next to draw while the last one is fetched. */
export interface ReadBack {
  /** Has GL copy the canvas once it is drawn, and doesn't wait for that. */
  request(index: number): void
  /** Waits for that copy, and puts it in `pixels`. */
  fetch(index: number): void
  readonly pixels: Uint8Array
}

export function createReadBack(gl: WebGL2RenderingContext): ReadBack {
  const { width, height } = MOVIE_SIZE
  const pixels = new Uint8Array(width * height * 4)
  const buffers = [gl.createBuffer(), gl.createBuffer()]
  const bind = (index: number): void =>
    gl.bindBuffer(gl.PIXEL_PACK_BUFFER, buffers[index % buffers.length])
  for (const index of buffers.keys()) {
    bind(index)
    // Chromium expects a fence before each read of a READ buffer, and waiting for one takes timers.
    gl.bufferData(gl.PIXEL_PACK_BUFFER, pixels.length, gl.STREAM_COPY)
  }

  return {
    request(index) {
      bind(index)
      gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, 0)
      gl.flush()
    },
    fetch(index) {
      bind(index)
      gl.getBufferSubData(gl.PIXEL_PACK_BUFFER, 0, pixels)
    },
    pixels,
  }
}
