import type { BufferGeometry } from 'three'
import { aim, gem, piping } from '../../kit/ornaments'
import { mix, type Paint, paint } from '../../kit/paint'
import { type Point, through, vector } from '../../kit/points'
import { lathe, orb, sweep } from '../../kit/shapes'
import { oval } from '../../kit/stickers'
import type { Blueprint } from '../../rig/blueprint'
import { NAVY } from '../../rig/palette'
import { bright, fade, glossy, glowing, moved, type Parts } from '../../rig/parts'

interface Engine {
  /** The centre of the nozzle. Off the middle, it is repeated on the other side. */
  nozzle: Point
  radius: number
}

interface Fittings {
  engine: Engine
  engineColour: Paint
  /** The left muzzle. */
  gun: Point
}

/** A pod of radius 1, from its nozzle to its intake. */
const POD = through([0.57, 0], [0.83, 0.22], [1, 1.95], [0.96, 3], [0.78, 3.4], [0.6, 3.25])

function bothSides([x, y, z]: Point): Point[] {
  return x === 0 ? [[x, y, z]] : through([x, y, z], [-x, y, z])
}

function fitEngines({ nozzle, radius }: Engine, make: () => Parts): Parts {
  return bothSides(nozzle).map((position) =>
    moved((part) => aim(part.scale(radius, radius, radius), position, [0, 0, 1]), make())
  )
}

/** Lays a shape drawn in XY flat, so that its +Y points forward. */
export function level(shape: BufferGeometry): BufferGeometry {
  return shape.rotateX(Math.PI / 2)
}

export function cockpit([x, y, z]: Point, halfSize: Point, frame: Paint): Parts {
  const [halfWidth, height, halfLength] = halfSize
  const sill = oval([x, z], [halfWidth, halfLength]).map(([across, along]): Point => [
    across,
    y + 0.03,
    along,
  ])
  return [
    glossy(
      fade('#183c84', y, '#58d4f8', y + height),
      orb(1, 16)
        .scale(...halfSize)
        .translate(x, y, z)
    ),
    glossy(frame, piping(sill, 0.045, 18)),
  ]
}

/** Adds engines, their flames and glowing muzzles to a hull that faces +Z. */
export function ship(
  accent: string,
  { engine, engineColour, gun }: Fittings,
  hull: Parts
): Blueprint {
  const guns = bothSides(gun)
  const pods = fitEngines(engine, () => [
    glossy(engineColour, lathe(POD, 12)),
    glossy(NAVY, lathe(through([0.66, 3.2], [0.35, 3.45], [0, 3.55]), 12)),
    glowing(mix(accent, '#ffffff', 0.4), lathe(through([0, -0.9], [0.42, -0.5], [0.62, 0.05]), 10)),
  ])
  return {
    body: [
      hull,
      pods,
      glowing(
        accent,
        guns.map((muzzle) =>
          orb(0.06)
            .scale(1, 1, 2)
            .translate(...muzzle)
        )
      ),
    ],
    glow: fitEngines(engine, () =>
      paint(orb(0.95, 10).scale(1, 4, 1).translate(0, -2.6, 0), accent, 1)
    ),
    extras: { engines: bothSides(engine.nozzle), guns },
  }
}

/** The lamp that gives each ship its animal's face. A visor makes it look keen. */
export function headlampEye(position: Point, facing: Point, radius: number, visor?: Paint): Parts {
  const lens = (size: number, height: number): BufferGeometry =>
    lathe(
      through(
        [size, height - 0.6],
        [size, height - 0.22],
        [size * 0.65, height - 0.06],
        [0, height]
      ),
      12
    ).rotateX(Math.PI / 2)
  const brow = sweep(
    through([-1.15, 0.15, 0], [-0.5, 0.68, 0.3], [0.5, 0.88, 0.25], [1.35, 0.55, -0.25]),
    [0.1, 0.34, 0.36, 0.05],
    7,
    5
  )
  return moved(
    (part) =>
      part
        .scale(radius, radius, radius)
        .lookAt(vector(facing))
        .translate(...position),
    bright('#fff8f0', lens(1, 0.3)),
    bright(fade('#2c78d8', -0.6, '#141838', 0.1), lens(0.74, 0.46)),
    glowing('#ffffff', gem([0.2, 0.2, 0.1]).translate(0.2, 0.12, 0.46)),
    visor ? glossy(visor, brow) : []
  )
}
