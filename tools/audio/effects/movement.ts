import { lerp, smoothstep } from '@modules/math/scalar'
import type { Recipe } from './recipe'
import {
  after,
  air,
  arch,
  chime,
  driven,
  glide,
  product,
  ring,
  roomy,
  run,
  type Signal,
  struck,
  sum,
  swell,
  thump,
  tone,
  wobble,
} from './synth'

const SPARKLE = [523, 659, 784, 988, 1175, 1480, 1760, 2093]

function motor(hz: Signal, seed: number): Signal {
  return sum(
    product(tone(hz, 2.6), wobble(23, 0.35), 0.45),
    product(tone(product(hz, 1.506), 1.8), 0.25),
    product(tone(product(hz, 9.1)), 0.06),
    product(air(product(hz, 6), 0.9, seed), 0.7)
  )
}

function beam(pitches: number[], seed: number): Signal {
  const sweep = glide(pitches[0], pitches[pitches.length - 1], 0.5)
  return roomy(
    1,
    sum(
      run(pitches, 0.055, (hz) => product(chime(hz, 0.13), 0.5)),
      product(air(product(sweep, 3), 6, seed), swell(0.25, 0.85), 0.3),
      product(tone(product(sweep, 0.5), 0.8), wobble(26, 0.7), swell(0.2, 0.7), 0.2)
    )
  )
}

export const MOVEMENT = {
  step: (pitch, seed) =>
    sum(
      product(thump(260 * pitch, 120, 0.014), 0.7),
      product(air(900 * pitch, 1.6, seed), struck(0.016)),
      after(0.035 * pitch, product(air(2300 * pitch, 1, seed + 1), struck(0.02), 0.22))
    ),
  'take-off': (pitch, seed) =>
    roomy(
      0.5,
      sum(
        product(thump(150, 260, 0.04), 0.6),
        product(air(glide(380 * pitch, 2800 * pitch, 0.8), 1.6, seed), swell(0.2, 1)),
        product(
          tone(product(glide(190 * pitch, 900 * pitch, 0.75), wobble(19, 0.03)), 1.2),
          swell(0.3, 0.95),
          0.3
        )
      )
    ),
  land: (pitch, seed) =>
    sum(
      thump(240 * pitch, 85, 0.035),
      after(0.07, product(thump(280 * pitch, 110, 0.02), 0.5)),
      product(air(glide(2200 * pitch, 600, 0.3), 1, seed), struck(0.09), 0.7)
    ),
  // The sine window keeps the power steady when a new one starts every half second.
  engine: (pitch, seed) =>
    product(motor(product(wobble(2, 0.015), 124 * pitch), seed), (t) => Math.sin(Math.PI * t)),
  'fly-by': (pitch, seed) =>
    roomy(
      0.5,
      product(
        sum(
          motor((t) => pitch * lerp(250, 120, smoothstep(0.55, 1.25, t)), seed),
          product(air(arch(600, 3600, 0.8, 1.7), 1.8, seed + 1), 0.8)
        ),
        swell(0.8, 2.3)
      )
    ),
  fall: (pitch, seed) => {
    const slide = (): Signal => product(glide(1650 * pitch, 380 * pitch, 0.6), wobble(11, 0.03))
    return product(
      sum(tone(slide(), 0.25), product(air(slide(), 14, seed), 0.35)),
      (t) => smoothstep(0, 0.01, t) * smoothstep(0.62, 0.4, t)
    )
  },
  thud: (pitch, seed) =>
    roomy(
      0.3,
      sum(
        thump(200 * pitch, 58, 0.06),
        product(air(650, 0.8, seed), struck(0.04)),
        after(
          0.05,
          product(
            tone(product(glide(190 * pitch, 310 * pitch, 0.4), wobble(17, 0.13)), 1.6),
            struck(0.14),
            0.35
          )
        ),
        after(0.19, product(thump(220 * pitch, 90, 0.025), 0.35))
      )
    ),
  'ship-fall': (_, seed) =>
    roomy(
      0.5,
      sum(
        product(ring(410, [1, 1.73, 2.76, 4.1], 0.08), 0.5),
        product(
          motor(glide(230, 75, 1.4), seed),
          driven(2, wobble(glide(17, 6, 1.4), 1)),
          swell(0.1, 2)
        ),
        product(tone(glide(2100, 620, 1.5)), swell(0.7, 1.9), 0.25)
      )
    ),
  'beam-in': (_, seed) => beam(SPARKLE, seed),
  'beam-out': (_, seed) => beam([...SPARKLE].reverse(), seed),
} satisfies Record<string, Recipe>
