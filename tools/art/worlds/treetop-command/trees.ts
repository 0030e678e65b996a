import type { BufferGeometry } from 'three'
import { smoothstep } from '@modules/math/scalar'
import { buildGeometry, flip, weld } from '../../kit/geometry'
import { type Point, through, times } from '../../kit/points'
import { lathe, sheet, sweep } from '../../kit/shapes'
import { type Palette, rising, tone } from '../../scenery/colours'
import { bearings, polar, radiusOf } from '../../scenery/compass'
import type { Site } from '../../scenery/site'

type Foliage = 'leafy' | 'sparse' | 'plain'

interface LeafRow {
  count: number
  /** Where the leaves start and how far they reach, in radians down from the crown. */
  start: number
  reach: number
}

interface Tree {
  height: number
  girth: number
  spread: number
  palette: Palette
  foliage?: Foliage
}

const LEAF_ROWS: Record<'leafy' | 'sparse', LeafRow[]> = {
  leafy: [
    { count: 17, start: 1.2, reach: 0.65 },
    { count: 15, start: 0.85, reach: 0.55 },
    { count: 12, start: 0.48, reach: 0.55 },
    { count: 6, start: 0.02, reach: 0.62 },
  ],
  sparse: [
    { count: 11, start: 1.05, reach: 0.8 },
    { count: 9, start: 0.55, reach: 0.75 },
    { count: 5, start: 0.02, reach: 0.8 },
  ],
}
const BOUGHS: Record<Foliage, number> = { leafy: 4, sparse: 3, plain: 2 }

function umbrella(site: Site, palette: Palette): void {
  const sides = site.detail(16, 10)
  const rows = site.detail(
    through([0.82, 0.32], [0.45, 0.53], [0, 0.6]),
    through([0.68, 0.44], [0, 0.62])
  )
  const top = sheet(sides, rows.length, (round, up) => {
    const hem = Math.round(round * sides) % 2 ? [1.06, -0.16] : [0.97, 0.04]
    const [radius, height] = [hem, ...rows][Math.round(up * rows.length)]
    return polar(-round * 360, radius, height)
  })
  site.add(({ y }) => tone(palette, smoothstep(-0.4, 0.8, y)), weld(top))
  site.add(palette[0], lathe(through([0, 0], [0.95, 0.06]), sides / 2))
}

/** Leaves borrow the normals of the dome that they lie on, so the canopy shades as one shape. */
function shingles(
  site: Site,
  palette: Palette,
  { count, start, reach }: LeafRow,
  row: number
): void {
  const halfWidth = 200 / count
  for (const middle of bearings(count, (row * 180) / count)) {
    const bearing = middle + site.random(-54, 54) / count
    const length = reach * site.random(0.88, 1.15)
    const shade = site.random(-0.09, 0.09)
    const curl = site.random(0.07, 0.12) * (row ? 0.35 : 1)
    const corners = through(
      [0, -0.1, 0.95],
      [1, 0.3, 0.97],
      [0.72, 0.74, 1 + curl],
      [0, 1.05, 1.02 + curl * 1.4],
      [-0.72, 0.74, 1 + curl],
      [-1, 0.3, 0.97]
    )
    const leaf = (side: number): BufferGeometry =>
      buildGeometry(
        corners.flatMap(([across, along, out]) => {
          const fall = start + along * length
          return polar(
            bearing + across * halfWidth,
            Math.sin(fall) * out,
            (Math.cos(fall) * 0.62 - 0.04) * out
          )
        }),
        times(4, (blade) => [0, blade + 1, blade + 2]).flat(),
        corners.flatMap(([across, along]) => {
          const fall = start + along * length
          return polar(
            bearing + (across * halfWidth) / 2,
            Math.sin(fall) * side,
            (Math.cos(fall) + 0.35) * side
          )
        })
      )
    site.add(
      (_position, _normal, corner) =>
        tone(palette, 0.12 + corners[corner][1] * 0.42 + (1.2 - start) * 0.3 + shade),
      leaf(1)
    )
    if (start > 1.1) site.add(tone(palette, 0.3 + shade), flip(leaf(-1)))
  }
}

/** A dark dome shingled with big leaves. */
export function canopy(
  parent: Site,
  centre: Point,
  size: number,
  palette: Palette,
  foliage: Foliage
): void {
  const site = parent.at(centre, { turn: parent.random(0, 360), scale: size })
  const shown = site.detail<Foliage>(foliage, foliage === 'leafy' ? 'sparse' : 'plain')
  if (shown === 'plain') return umbrella(site, palette)
  if (foliage === 'leafy' && centre[1] > 3) times(2, () => hangingLight(site.fine, palette, size))
  const dome = through([0, 0.02], [0.6, -0.04], [0.93, 0.05], [0.72, 0.35], [0, 0.58])
  site.add(
    (point) => tone(palette, point.y < 0.1 ? radiusOf(point) * 0.3 : point.y),
    lathe(dome, shown === 'leafy' ? 10 : 7)
  )
  LEAF_ROWS[shown].forEach((leaves, row) => shingles(site, palette, leaves, row))
}

function hangingLight(site: Site, [vine]: Palette, canopySize: number): void {
  const [x, , z] = polar(site.random(0, 360), site.random(0.5, 0.85))
  const end: Point = [x, -site.random(0.5, 1), z]
  site.tube(vine, [0.006, 0.004], [x, -0.1, z], end)
  site.glowing.ball('#ffe49a', end, 0.11 / canopySize)
}

export function tree(
  site: Site,
  { height, girth, spread, palette, foliage = 'leafy' }: Tree
): void {
  const lean = site.random(-0.5, 0.5) * girth
  const crown: Point = [lean / 2, height, 0]
  const spine = through(
    [lean, -20, 0],
    [-lean, Math.min(-8, height - 10), 0],
    [0, Math.min(0, height - 5), 0],
    crown
  )
  const radii = [1.7, 1.25, 1, 0.85, 0.5].map((share) => share * girth)
  const isFluted = site.detail(foliage === 'leafy', false)
  const trunk = isFluted
    ? sweep(spine, radii, 18, 20, 0.09)
    : sweep(spine, radii, foliage === 'leafy' ? 6 : 3, site.sides(girth / 2))
  site.add(rising('#6a3c44', '#a8683f', -6, height), trunk)
  canopy(site, crown, spread, palette, foliage)
  for (const even of bearings(BOUGHS[foliage], site.random(0, 360))) {
    const bearing = even + site.random(-20, 20)
    const top = height - spread * site.random(0.25, 0.5)
    const reach = spread * site.random(0.9, 1.15)
    const bough = [
      polar(bearing, 0, top - spread * 0.65),
      polar(bearing, reach * 0.65, top - spread * 0.42),
      polar(bearing, reach, top + 0.3),
    ]
    site.tube('#8a5240', [girth * 0.5, girth * 0.3, girth * 0.18], ...bough)
    canopy(site, polar(bearing, reach, top), spread * site.random(0.52, 0.68), palette, foliage)
  }
}
