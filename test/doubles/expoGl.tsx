import { useEffect } from 'react'
import { AppState, Platform, View } from 'react-native'
import { EXPO_GL } from './expoGlLimits'

class WebGLRenderingContext {}
class WebGL2RenderingContext {}

/** What the views of a test have done. */
export const glActivity = {
  presented: 0,
  linkedPrograms: 0,
  /** Frames handed to the GL thread since JavaScript last waited for it. Nothing else bounds them. */
  backlog: 0,
  /** What Android does to the views of a covered screen. The result is the way back. */
  detachViews() {
    views.forEach((view) => (view.life.isOver = true))
    return () => views.forEach((view) => view.open())
  },
}

const views = new Set()

const ANSWERS = {
  getParameter: (name) =>
    /VERSION/.test(name) ? 'WebGL 2.0' : /BOX|VIEWPORT/.test(name) ? [0, 0, 1, 1] : 4096,
  getShaderPrecisionFormat: () => ({ precision: 23, rangeMin: 127, rangeMax: 127 }),
  getExtension: () => null,
  getProgramParameter: (_, name) => (name === 'LINK_STATUS' ? true : 0),
  getShaderParameter: () => true,
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  linkProgram: () => void glActivity.linkedPrograms++,
  endFrameEXP() {
    glActivity.presented++
    glActivity.backlog++
  },
}

const WAITS_FOR_GL_THREAD = /^(flushEXP|readPixels|checkFramebufferStatus|get(?!Extension))/

function call(name, parameters) {
  if (!EXPO_GL.methods.includes(name)) throw new Error(`EXGL: ${name}() isn't implemented yet!`)
  if (WAITS_FOR_GL_THREAD.test(name)) {
    if (Platform.OS === 'ios' && AppState.currentState !== 'active') {
      throw new Error(`${name} would freeze JavaScript until the app is active again`)
    }
    glActivity.backlog = 0
  }
  return name in ANSWERS ? ANSWERS[name](...parameters) : {}
}

/** Draws nothing, so the phone's stage code runs whole. Constants are their names. */
function createContext(life) {
  const fields = {
    drawingBufferWidth: 390,
    drawingBufferHeight: 219,
    canvas: undefined,
    then: undefined,
    getContextAttributes: () => ({ alpha: true, depth: true }),
  }
  return new Proxy(fields, {
    get(known, name) {
      if (name in known || typeof name !== 'string') return known[name]
      if (/^[A-Z]/.test(name)) return name
      // A destroyed context says nothing of it, and answers every call with undefined.
      return (...parameters) => (life.isOver ? undefined : call(name, parameters))
    },
  })
}

export function GLView({ onContextCreate, style }) {
  useEffect(() => {
    Object.assign(globalThis, { WebGLRenderingContext, WebGL2RenderingContext })
    const view = { open: () => onContextCreate(createContext((view.life = { isOver: false }))) }
    views.add(view)
    view.open()
    return () => {
      view.life.isOver = true
      views.delete(view)
    }
  }, [onContextCreate])
  return <View style={style} />
}

GLView.takeSnapshotAsync = () => Promise.reject(new Error('This context has no pixels.'))
