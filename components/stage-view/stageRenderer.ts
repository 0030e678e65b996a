import type { ReactNode } from 'react'
import { setConsoleFunction, WebGLRenderer, type WebGLRendererParameters } from 'three'
import type { Detail } from '@stage/contents'

/** Fiber makes a Clock for every canvas, and three warns that Clock is deprecated. */
const FIBER_CLOCK_WARNING = 'THREE.Clock:'

setConsoleFunction((level, message, ...details) => {
  // eslint-disable-next-line no-console -- passes on whatever else three has to say
  if (!message.startsWith(FIBER_CLOCK_WARNING)) console[level](message, ...details)
})

export class StageRenderer extends WebGLRenderer {
  /** On phones, fiber replaces `render` with one that also presents the view. This one never does. */
  readonly renderOffScreen: WebGLRenderer['render'] = this.render.bind(this)
}

export interface StageCanvasProps {
  detail: Detail
  children: ReactNode
}

/** What both platforms ask of fiber's canvas. `flat` turns its tone mapping off. */
export const CANVAS_SETTINGS = {
  flat: true,
  frameloop: 'demand',
  gl: ({ canvas }: { canvas: unknown }) =>
    new StageRenderer({ canvas: canvas as WebGLRendererParameters['canvas'], antialias: true }),
} as const
