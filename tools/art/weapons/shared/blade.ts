import type { BufferGeometry } from 'three'
import { smoothstep, TAU } from '@modules/math/scalar'
import { flip, weld } from '../../kit/geometry'
import { bead } from '../../kit/ornaments'
import { mix, paint } from '../../kit/paint'
import { spline, through } from '../../kit/points'
import { lathe, sheet } from '../../kit/shapes'
import type { Blueprint } from '../../rig/blueprint'
import { GOLD } from '../../rig/palette'
import { glossy, glowing, matte, type Parts } from '../../rig/parts'

interface BladeShape {
  /** Half-widths, from the guard to the tip. */
  widths: number[]
  /** How far the blade leans to +X at each share of its length. */
  lean?: (along: number) => number
  base?: number
  length?: number
}

const HALO_MARGIN = 0.15

/** A glowing solid that is white on its flat and coloured at its edge. */
export function whiteHot(accent: string, shape: BufferGeometry): Parts {
  return glowing(
    (_position, normal) =>
      mix(accent, '#ffffff', smoothstep(0.85, 1, Math.abs(normal.z)) * 0.85 + 0.12),
    shape
  )
}

/** Wound inside out, a halo draws behind the core and never hides it. */
export function halo(accent: string, shape: BufferGeometry): Parts {
  return paint(flip(shape), accent, 1)
}

/** A broad blade of light along +Y, on the given hilt. */
export function bladeWeapon(
  accent: string,
  { widths, lean = () => 0, base = 0.15, length = 1 }: BladeShape,
  hilt: Parts
): Blueprint {
  const profile = spline(widths.map((width) => [width, 0]))
  const shape = (margin: number, sides: number, rings: number): BufferGeometry =>
    weld(
      sheet(sides, rings, (round, step) => {
        // Rings crowd towards both ends, where the outline turns fastest.
        const along = 0.5 - 0.5 * Math.cos(step * Math.PI)
        const swell = margin * Math.sqrt(Math.max(0, 1 - (2 * along - 1) ** 4))
        const width = Math.max(0, profile.getPoint(along).x)
        return [
          Math.sin(round * TAU) * (width + swell) + lean(along),
          base - margin * 0.7 + along * (length + margin * 1.5),
          Math.cos(round * TAU) * (width * 0.4 + swell),
        ]
      })
    )
  return {
    body: [hilt, whiteHot(accent, shape(0, 8, 18))],
    glow: halo(accent, shape(HALO_MARGIN, 12, 15)),
    extras: { tip: [lean(1), base + length, 0] },
  }
}

export function grip(colour: string): Parts {
  return [
    matte(
      colour,
      lathe(through([0.032, -0.12], [0.032, 0.1], [0.055, 0.13], [0.05, 0.17], [0, 0.17]), 8)
    ),
    glossy(GOLD, bead([0, -0.13, 0], 0.044)),
  ]
}
