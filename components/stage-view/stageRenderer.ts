import type { ReactNode } from 'react'
import { setConsoleFunction, WebGLRenderer, type WebGLRendererParameters } from 'three'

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
  pixelRatio: number
  children: ReactNode
}

/** What both platforms ask of fiber's canvas. `flat` turns its tone mapping off. */
export const CANVAS_SETTINGS = {
  flat: true,
  frameloop: 'demand',
  gl: ({ canvas }: { canvas: unknown }) =>
    new StageRenderer({ canvas: canvas as WebGLRendererParameters['canvas'], antialias: true }),
} as const
