import { DepthTexture, type WebGLRenderer, WebGLRenderTarget } from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'
import type { Smoothing } from '@modules/rendering/protocol'
import type { Stage } from '@stage/createStage'

/** Draws what the stage shows onto the canvas. `stillView` names a camera that is at rest. */
export type PaintStage = (stillView: string | null) => void

/** On a graphics chip, multisampling and the world's triangles cost next to nothing. */
function multisample(renderer: WebGLRenderer, stage: Stage): PaintStage {
  return () => {
    renderer.clear()
    renderer.render(stage.scene, stage.camera)
  }
}

/** Without one both are dear, so edges are left to FXAA and a still camera's world is drawn once. */
function fxaa(renderer: WebGLRenderer, stage: Stage): PaintStage {
  const { width, height } = MOVIE_SIZE
  const [draft, kept] = [0, 1].map(() => {
    const target = new WebGLRenderTarget(width, height, {
      depthTexture: new DepthTexture(width, height),
    })
    renderer.initRenderTarget(target)
    return target
  })
  const gl = renderer.getContext() as WebGL2RenderingContext
  let keptView: string | null = null

  function draw(target: WebGLRenderTarget, parts: { scenery: boolean; action: boolean }): void {
    stage.scenery.visible = parts.scenery
    stage.action.visible = parts.action
    renderer.setRenderTarget(target)
    if (parts.scenery) renderer.clear()
    renderer.render(stage.scene, stage.camera)
  }

  return (stillView) => {
    if (stillView) {
      if (stillView !== keptView) draw(kept, { scenery: true, action: false })
      keptView = stillView
      renderer.copyTextureToTexture(kept.texture, draft.texture)
      renderer.copyTextureToTexture(kept.depthTexture!, draft.depthTexture!)
    }
    draw(draft, { scenery: !stillView, action: true })
    renderer.state.bindFramebuffer(gl.DRAW_FRAMEBUFFER, null)
    gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST)
    renderer.setRenderTarget(null)
  }
}

export const STAGE_PAINTERS: Record<Smoothing, typeof fxaa> = { multisample, fxaa }

const SOFTWARE_GL = /SwiftShader|llvmpipe|Basic Render/

export function bestSmoothing(): Smoothing {
  const probe = document.createElement('canvas').getContext('webgl2')
  const names = probe?.getExtension('WEBGL_debug_renderer_info')
  const isSoftware = names && SOFTWARE_GL.test(probe?.getParameter(names.UNMASKED_RENDERER_WEBGL))
  return isSoftware ? 'fxaa' : 'multisample'
}
