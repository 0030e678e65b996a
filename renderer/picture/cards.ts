import {
  Camera,
  CanvasTexture,
  LinearFilter,
  Mesh,
  PlaneGeometry,
  ShaderMaterial,
  type Texture,
  type WebGLRenderer,
} from 'three'
import { MOVIE_SIZE } from '@config/movieFormat'
import type { Roll } from '@modules/titles/roll'
import { PREMULTIPLIED } from '@stage/materials/glow'

/** Something flat, painted once and then laid over many frames. */
export type Card = Texture<HTMLCanvasElement>

/** A card is always centred. Its `top` is a distance from the picture's bottom edge. */
export interface CardPlace {
  top: number
  opacity: number
  tilt?: Roll['tilt']
}

export type LayCard = (card: Card, place: CardPlace) => void

const vertexShader = /* glsl */ `
  uniform vec2 size;
  uniform float top, rise, recession;
  varying vec2 spot;

  void main() {
    spot = uv;
    float along = top - (1. - uv.y) * size.y;
    float depth = 1. + along * recession;
    vec2 placed = vec2(position.x * size.x, along * rise) * 2. / vec2(${MOVIE_SIZE.width}, ${MOVIE_SIZE.height});
    gl_Position = vec4(placed.x, placed.y - depth, 0., depth);
  }
`

const fragmentShader = /* glsl */ `
  uniform sampler2D card;
  uniform float opacity;
  varying vec2 spot;

  void main() {
    // The bias keeps far lines crisp, which shrink more in height than in width.
    gl_FragColor = texture2D(card, spot, -.6) * opacity;
  }
`

export function paintCard(
  { width, height }: { width: number; height: number },
  paint: (pen: CanvasRenderingContext2D) => void,
  willShrink = false
): Card {
  const canvas = Object.assign(document.createElement('canvas'), { width, height })
  paint(canvas.getContext('2d')!)
  const card = new CanvasTexture(canvas)
  card.premultiplyAlpha = true
  card.generateMipmaps = willShrink
  if (!willShrink) card.minFilter = LinearFilter
  return card
}

export function createCardLayer(renderer: WebGLRenderer): LayCard {
  const uniforms = {
    card: { value: null as Card | null },
    size: { value: [0, 0] },
    top: { value: 0 },
    rise: { value: 1 },
    recession: { value: 0 },
    opacity: { value: 1 },
  }
  const material = new ShaderMaterial({
    ...PREMULTIPLIED,
    depthTest: false,
    uniforms,
    vertexShader,
    fragmentShader,
  })
  const quad = new Mesh(new PlaneGeometry(), material)
  quad.frustumCulled = false
  const camera = new Camera()

  return (card, { top, opacity, tilt }) => {
    uniforms.card.value = card
    uniforms.size.value = [card.image.width, card.image.height]
    uniforms.top.value = top
    uniforms.rise.value = tilt ? tilt.horizon / tilt.halfSizeAt : 1
    uniforms.recession.value = tilt ? 1 / tilt.halfSizeAt : 0
    uniforms.opacity.value = opacity
    renderer.render(quad, camera)
  }
}
