import { RingGeometry } from 'three'
import { mix } from '../../kit/paint'

import { rising, tone } from '../../scenery/colours'
import { bearings, polar } from '../../scenery/compass'
import { banner, porthole } from '../../scenery/fittings'
import { sunflower } from '../../scenery/outlines'
import type { Site } from '../../scenery/site'
import { EMERALD, GOLD, MAGENTA, MOONLIGHT, ROOF, STONE } from './palette'
import { sparkle, topiary } from './props'
import { crescent, curledRoof, lancet, spire, terrace } from './spires'

const ORBITS = [
  { radius: 1.6, roll: 28, bearing: 250, colour: '#70e0ff' },
  { radius: 2.3, roll: -24, bearing: 110, colour: '#ff80d0' },
  { radius: 3, roll: 10, bearing: 235, colour: '#90ffb0' },
]

export function keep(site: Site): void {
  terrace(site, 5.4)
  site.lathe(
    rising(STONE[1], STONE[2], 0, 3),
    [3, 0],
    [2.7, 1.2],
    [2.7, 2.7],
    [3.1, 3.1],
    [3.1, 3.4],
    [0, 3.4]
  )
  for (const bearing of bearings(14))
    site.around(bearing, 2.95, 3.6).box(STONE[2], [0, 0, 0], [0.7, 0.5, 0.35])
  site.lathe(STONE[2], [1.8, 3.4], [1.7, 4.4], [1.85, 5.5])
  curledRoof(site.at([0, 5.5, 0], { scale: [1.65, 1.4, 1.65] }))
  const clock = site.at([0, 4.6, 1.85])
  porthole(clock, 0.66, GOLD, ['#e0ffe8', '#50e8b8'])
  clock.tube(ROOF[0], [0.06], [-0.3, 0.2, 0.12], [0, 0, 0.12])
  clock.tube(ROOF[0], [0.05], [0.15, 0.5, 0.12], [0, 0, 0.12])
  lancet(site.at([0, 0, 2.8], { scale: 1.4 }))
  site.lamp(MAGENTA, [0, 1.2, 4.4], 5, 5)
  for (const side of [-1, 1]) {
    spire(site.at([side * 3.9, 0, 1]), 0.95, 3.8 + side * 0.4, 90 - side * 90)
    spire(site.at([side * 2.9, 0, -2.2]), 0.8, 6 - side * 0.9, 90 - side * 90)
    banner(site.posed({ turn: side * 36 }).at([0, 2.9, 3]), ROOF[2], 0.75, 2)
    site.lamp('#ffd0c0', [side * 2.6, 6, 4.2], 9, 8)
  }
}

/** The stolen sun, kept as the middle of a clockwork sky. */
export function orrery(site: Site): void {
  terrace(site, 3.2)
  site.lathe(STONE[2], [1.9, 0], [1.8, 0.4], [1, 0.6], [0.5, 1.3])
  site.lathe(GOLD, [0.7, 1.2], [0.25, 1.6], [0.15, 2.4])
  const sun = site.at([0, 3.9, 0])
  crescent(sun.posed({ scale: 1.6 }))
  sun.glowing.ball((_position, { z }) => mix('#ff9828', '#fffbd0', z), [0, 0.1, 0], 0.75)
  sun.halo('#ffb040', [0, 0.1, 0], 1.9)
  sun.lamp('#ffc070', [0, -1, 1.5], 10, 8)
  for (const { radius, roll, bearing, colour } of ORBITS) {
    const orbit = sun.posed({ roll, pitch: 24 }).glowing
    orbit.hoop('#e8a850', radius, 0.05)
    orbit.ball(
      (_position, { y }) => mix(ROOF[1], colour, y * 0.6 + 0.7),
      polar(bearing, radius),
      0.14 + radius * 0.11
    )
  }
}

export function moonGate(site: Site): void {
  terrace(site, 4.6)
  for (const step of [0, 1, 2])
    site.block(STONE[2], [0, 0.15 + step * 0.3, 0], [5 - step, 0.3, 4 - step])
  const gate = site.at([0, 3.9, 0])
  crescent(gate.posed({ scale: 3.3 }))
  const whirl = new RingGeometry(0, 2.35, site.detail(40, 20), site.detail(8, 4))
  gate.at([0, 0.7, 0]).glowing.add(({ x, y }) => {
    const reach = Math.hypot(x, y)
    return tone(
      ['#401890', MAGENTA, '#fff0ff'],
      1 - reach * 0.34 + Math.sin(Math.atan2(y, x) * 3 + reach * 4) * 0.2
    )
  }, whirl)
  gate.halo(MAGENTA, [0, 0.7, -1], 3.8, 0.3)
  gate.lamp(MAGENTA, [0, -1, 2], 10, 8)
  for (const side of [-1, 1]) topiary(site.at([side * 3.6, 0, 1.6], { scale: 1.6 }))
}

export function hourglass(site: Site): void {
  terrace(site, 3.6)
  const glass = site.at([0, 4.2, 0], { roll: 12 })
  for (const roll of [0, 180])
    glass.posed({ roll }).lathe(GOLD, [0, 2.4], [1.9, 2.4], [2, 2.7], [0.6, 3], [0, 3.5])
  glass.glowing.lathe(
    rising('#20c898', '#e0ffd0', -2.4, -1.2),
    [1.1, -2.4],
    [1.45, -1.8],
    [1.3, -1.2]
  )
  glass.glowing.lathe('#388098', [1.3, -1.2], [0.7, -0.55], [0.16, 0])
  glass.glowing.lathe(rising('#e0ffd0', '#20c898', 0, 1.3), [0.16, 0], [0.7, 0.55], [1.3, 1.2])
  glass.glowing.lathe(rising('#4898a8', '#305888', 1.2, 2.4), [1.3, 1.2], [1.45, 1.8], [1.1, 2.4])
  for (const bearing of bearings(4, 55))
    glass.tube(
      ROOF[2],
      [0.2, 0.1, 0.2, 0.1, 0.2],
      polar(bearing, 1.7, -2.4),
      polar(bearing, 1.7, 2.4)
    )
  glass.halo(EMERALD, [0, 0, 0], 2.4, 0.3)
  site.lamp(MOONLIGHT, [0, 4.5, 3.6], 12, 8)
  site.lamp(EMERALD, [0, 1, 2.6], 4, 5)
}

/** The magician's hat, spilling stars. */
export function hatFountain(site: Site): void {
  terrace(site, 3.2)
  const hat = site.at([0.4, 0, 0], { roll: 10 })
  hat.lathe(
    ROOF[1],
    [1.5, -0.3],
    [1.3, 1.4],
    [1.35, 2.4],
    [2.3, 2.6],
    [2.3, 2.8],
    [1.2, 2.65],
    [0, 2.2]
  )
  hat.lathe(GOLD, [1.38, 1.7], [1.42, 2.3])
  hat.halo(GOLD, [0, 3.2, 0], 1.9, 0.4)
  site.lamp('#ffd0c0', [0, 2, 3.2], 8, 6)
  sunflower(15, 1).forEach(([x, y], index) => {
    const spot = hat.at([x * (2 + y * 1.2), 5 + y * 2, 0], {
      scale: hat.random(0.3, 0.7),
      roll: hat.random(-20, 20),
    })
    sparkle(spot, [MOONLIGHT, GOLD, EMERALD, '#ff98e8'][index % 4])
  })
}

/** Steps that hang in the air, winding up a tower. */
export function floatingStair(site: Site): void {
  spire(site, 1.3, 6.4)
  for (let step = 0; step < 20; step++) {
    const tread = site.around(step * 27 + 60, 2.3, step * 0.32 - 1.4)
    tread.box(STONE[2], [0, 0, 0], [0.85, 0.16, 1.3])
    tread.fine.glowing.box(MAGENTA, [0, -0.12, 0], [0.75, 0.08, 1.2])
  }
  site.lamp('#ffd0c0', [1, 7, 4], 9, 8)
}
