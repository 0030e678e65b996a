import { useEffect } from 'react'
import { View } from 'react-native'

class WebGLRenderingContext {}
class WebGL2RenderingContext {}

/** Counts what the views of a test have drawn. */
export const glActivity = { presented: 0 }

const ANSWERS = {
  getParameter: (name) =>
    /VERSION/.test(name) ? 'WebGL 2.0' : /BOX|VIEWPORT/.test(name) ? [0, 0, 1, 1] : 4096,
  getContextAttributes: () => ({ alpha: true, depth: true }),
  getShaderPrecisionFormat: () => ({ precision: 23, rangeMin: 127, rangeMax: 127 }),
  getExtension: () => null,
  getProgramParameter: (_, name) => (name === 'LINK_STATUS' ? true : 0),
  getShaderParameter: () => true,
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  endFrameEXP: () => void glActivity.presented++,
}

/** Takes every call and draws nothing, so the phone's stage code runs whole. Constants are their names. */
function createContext() {
  const fields = {
    drawingBufferWidth: 390,
    drawingBufferHeight: 219,
    canvas: undefined,
    then: undefined,
    ...ANSWERS,
  }
  return new Proxy(fields, {
    get: (known, name) =>
      name in known || typeof name !== 'string'
        ? known[name]
        : /^[A-Z]/.test(name)
          ? name
          : () => ({}),
  })
}

export function GLView({ onContextCreate, style }) {
  useEffect(() => {
    Object.assign(globalThis, { WebGLRenderingContext, WebGL2RenderingContext })
    onContextCreate(createContext())
  }, [onContextCreate])
  return <View style={style} />
}

GLView.takeSnapshotAsync = () => Promise.reject(new Error('This context has no pixels.'))
