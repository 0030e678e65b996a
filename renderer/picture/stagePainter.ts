import {
  AlwaysDepth,
  DepthTexture,
  Mesh,
  PlaneGeometry,
  ShaderMaterial,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'
import type { Stage } from '@stage/createStage'

/** Draws what the stage shows onto the canvas. `stillView` names a camera that is at rest. */
type PaintStage = (stillView: string | null) => void

const vertexShader = /* glsl */ `
  void main() {
    gl_Position = vec4(position, 1.);
  }
`

const fragmentShader = /* glsl */ `
  uniform highp sampler2D colors, depths;

  void main() {
    ivec2 pixel = ivec2(gl_FragCoord.xy);
    gl_FragColor = texelFetch(colors, pixel, 0);
    gl_FragDepth = texelFetch(depths, pixel, 0).r;
  }
`

/** Fills the picture with a target's colour and depth. */
function createBackdrop({ texture, depthTexture }: WebGLRenderTarget): Mesh {
  const uniforms = { colors: { value: texture }, depths: { value: depthTexture } }
  const backdrop = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({ depthFunc: AlwaysDepth, uniforms, vertexShader, fragmentShader })
  )
  backdrop.frustumCulled = false
  return backdrop
}

/** While the camera is still, the world is drawn once and only the action again. */
export function createStagePainter(
  renderer: WebGLRenderer,
  stage: Stage,
  samples: number
): PaintStage {
  const { width, height } = MOVIE_SIZE
  const kept = new WebGLRenderTarget(width, height, {
    samples,
    depthTexture: new DepthTexture(width, height),
  })
  const backdrop = createBackdrop(kept)
  let keptView: string | null = null

  function draw(parts: { scenery: boolean; action: boolean }): void {
    stage.scenery.visible = parts.scenery
    stage.action.visible = parts.action
    if (parts.scenery) renderer.clear()
    else renderer.render(backdrop, stage.camera)
    renderer.render(stage.scene, stage.camera)
  }

  return (stillView) => {
    if (stillView && stillView !== keptView) {
      renderer.setRenderTarget(kept)
      draw({ scenery: true, action: false })
      renderer.setRenderTarget(null)
      keptView = stillView
    }
    draw({ scenery: !stillView, action: true })
  }
}
