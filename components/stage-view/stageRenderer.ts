import type { ReactNode } from 'react'
import { setConsoleFunction, WebGLRenderer, type WebGLRendererParameters } from 'three'
import type { Detail } from '@stage/contents'

/** Fiber makes a deprecated Clock as it opens a canvas, and closes it in a way that expo-gl lacks. */
const FIBER_WARNINGS = /THREE\.Clock:|WEBGL_lose_context/

setConsoleFunction((level, message, ...details) => {
  // eslint-disable-next-line no-console -- passes on whatever else three has to say
  if (!FIBER_WARNINGS.test(message)) console[level](message, ...details)
})

export class StageRenderer extends WebGLRenderer {
  /** On phones, fiber replaces `render` with one that also presents the view. This one never does. */
  readonly renderOffScreen: WebGLRenderer['render'] = this.render.bind(this)
}

export interface StageCanvasProps {
  detail: Detail
  pixelRatio: number
  children: ReactNode
}

interface CanvasSettings {
  flat: true
  linear: true
  frameloop: 'demand'
  gl(defaults: { canvas: unknown }): StageRenderer
}

/**
 * What both platforms ask of fiber's canvas. `flat` and `linear` turn its colour conversions off,
 * as they are off screen, or else a snapshot would compile every shader a second time.
 */
export function canvasSettings(antialias: boolean): CanvasSettings {
  return {
    flat: true,
    linear: true,
    frameloop: 'demand',
    gl: ({ canvas }) =>
      new StageRenderer({ canvas: canvas as WebGLRendererParameters['canvas'], antialias }),
  }
}
