const SOFTWARE_GL = /SwiftShader|llvmpipe|Basic Render/

/** Multisampling and the world's triangles cost a graphics chip next to nothing. Without one, both are dear. */
export function isSoftwareGl(spareCanvas: HTMLCanvasElement): boolean {
  const probe = spareCanvas.getContext('webgl2')
  const names = probe?.getExtension('WEBGL_debug_renderer_info')
  return !!names && SOFTWARE_GL.test(probe?.getParameter(names.UNMASKED_RENDERER_WEBGL))
}
