import type { BufferGeometry } from 'three'
import { lerp, TAU } from '@modules/math/scalar'
import { flip, weld } from '../../kit/geometry'
import { cushion, rounded } from '../../kit/ornaments'
import type { Paint } from '../../kit/paint'
import { type Point, through } from '../../kit/points'
import { sheet } from '../../kit/shapes'
import { matte, on, paired, type Parts } from '../../rig/parts'
import { CLOAK, HEM } from '../../rig/skeleton'

interface Cut {
  length: number
  /** How much wider the hem is than the top, in metres. */
  flare: number
}

interface SkirtCut extends Cut {
  waist: number
  /** How far the front parts at the hem, in radians each way. */
  parting?: number
}

const TRIM_FROM = 0.84

/** A point on a cape: `across` from edge to edge, `down` from collar to hem. */
export function capePoint({ length, flare }: Cut, across: number, down: number, inset = 0): Point {
  const angle = Math.PI + (across - 0.5) * 2.7
  const scallop = Math.abs(Math.sin(across * Math.PI * 4))
  const radius = 0.2 + flare * down ** 0.7 - 0.04 * scallop * down - inset
  return [
    Math.sin(angle) * radius * 1.12,
    1 - down * length * (1 - 0.12 * scallop),
    Math.cos(angle) * radius * 0.8 - 0.04,
  ]
}

export function cape(cut: Cut, colour: Paint, lining: Paint): Parts {
  const layer = (inset: number): BufferGeometry =>
    sheet(24, 5, (across, up) => capePoint(cut, across, 1 - up, inset))
  return on(CLOAK, matte(colour, layer(0)), matte(lining, weld(flip(layer(0.012)))))
}

export function skirt(
  { length, flare, waist, parting = 0 }: SkirtCut,
  colour: Paint,
  trim: Paint
): Parts {
  const tier = (top: number, bottom: number, rows: number): BufferGeometry =>
    sheet(28, rows, (round, up) => {
      const down = lerp(bottom, top, up)
      const gap = parting * lerp(0.24, 1, down)
      const angle = lerp(gap, TAU - gap, round)
      const radius = waist + flare * down ** 0.8 + 0.018 * down * Math.cos(round * TAU * 7)
      return [Math.sin(angle) * radius, 0.6 - down * length, Math.cos(angle) * radius * 0.88]
    })
  return on(
    HEM,
    matte(colour, weld(tier(0, TRIM_FROM, 3)), weld(flip(tier(0, 1, 1)))),
    matte(trim, weld(tier(TRIM_FROM, 1, 1)))
  )
}

export function bowTie(z: number): Parts {
  return paired(
    cushion(rounded(through([0, 0.92], [0.13, 0.86], [0.13, 0.98]), 9), 0.035).translate(0, 0, z)
  )
}
