import type { Smoothing } from '@modules/rendering/protocol'

const SOFTWARE_GL = /SwiftShader|llvmpipe|Basic Render/

/** Multisampling costs a graphics chip next to nothing, and doubles the work without one. */
export function bestSmoothing(): Smoothing {
  const probe = document.createElement('canvas').getContext('webgl2')
  const names = probe?.getExtension('WEBGL_debug_renderer_info')
  const isSoftware = names && SOFTWARE_GL.test(probe?.getParameter(names.UNMASKED_RENDERER_WEBGL))
  return isSoftware ? 'fxaa' : 'multisample'
}
