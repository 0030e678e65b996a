import type { Recipe } from './recipe'
import {
  after,
  air,
  arch,
  chime,
  crackle,
  driven,
  glide,
  product,
  ring,
  roomy,
  run,
  struck,
  sum,
  swell,
  thump,
  tone,
  wobble,
} from './synth'

const CRYSTAL = [1, 1.007, 1.51, 2.32, 3.11, 4.27, 5.63]

/** The saga's blades are crystal: they whistle and ring, and never hum. */
export const BATTLE = {
  swing: (pitch, seed) =>
    roomy(
      0.4,
      sum(
        product(air(arch(450 * pitch, 2600 * pitch, 0.15, 0.42), 3.5, seed), swell(0.15, 0.46)),
        product(
          tone(arch(900 * pitch, 1500 * pitch, 0.16, 0.6), 0.5, 2.32),
          wobble(34, 0.4),
          swell(0.17, 0.5),
          0.16
        )
      )
    ),
  punch: (pitch, seed) =>
    sum(
      product(air(arch(260 * pitch, 1300 * pitch, 0.1, 0.28), 2.2, seed), swell(0.1, 0.31)),
      product(air(3800, 1, seed + 1), wobble(55, 0.8), swell(0.05, 0.18), 0.12)
    ),
  clash: (pitch, seed) =>
    roomy(
      0.7,
      driven(
        0.9,
        sum(
          product(ring(930 * pitch, CRYSTAL, 0.17), 0.55),
          product(air(3200, 0.7, seed), struck(0.018), 1.6),
          product(air(6500, 1.5, seed + 1), crackle(110, seed + 2), struck(0.16), 0.7),
          product(thump(320, 130, 0.03), 0.6)
        )
      )
    ),
  shot: (pitch, seed) =>
    roomy(
      0.5,
      sum(
        product(
          tone(
            product(arch(430 * pitch, 1750 * pitch, 0.012, 0.17), wobble(62, 0.09)),
            product(struck(0.07), 1.8),
            2
          ),
          struck(0.07)
        ),
        product(air(2600, 1, seed), struck(0.012), 0.7),
        product(thump(380, 150, 0.02), 0.45)
      )
    ),
  'ship-shot': (pitch, seed) =>
    roomy(
      0.7,
      run([820 * pitch, 690 * pitch], 0.085, (hz) =>
        sum(
          product(
            tone(
              product(glide(hz, hz / 5, 0.22), wobble(45, 0.08)),
              product(struck(0.12), 3.2),
              1.5
            ),
            struck(0.085)
          ),
          product(air(glide(2400, 500, 0.15), 1.2, seed), struck(0.05), 0.7),
          product(thump(220, 70, 0.05), 0.5)
        )
      )
    ),
  hit: (pitch, seed) =>
    roomy(
      0.4,
      driven(
        1.1,
        sum(
          thump(420 * pitch, 120, 0.04),
          product(ring(510 * pitch, [1, 1.62, 2.7], 0.06), 0.6),
          product(air(glide(2800, 700, 0.08), 0.9, seed), struck(0.03), 1.4),
          product(air(5000, 2, seed + 1), crackle(130, seed + 2), struck(0.09), 0.5)
        )
      )
    ),
  deflect: (pitch, seed) =>
    roomy(
      0.6,
      sum(
        product(ring(1500 * pitch, CRYSTAL, 0.06), 0.4),
        product(
          tone(product(glide(1000 * pitch, 3100 * pitch, 0.3), wobble(38, 0.05)), 0.4),
          struck(0.11),
          0.6
        ),
        product(air(4200, 1, seed), struck(0.01))
      )
    ),
  explosion: (pitch, seed) =>
    roomy(
      0.8,
      sum(
        driven(
          1.6,
          sum(
            thump(190 * pitch, 42, 0.14),
            product(
              air(glide(2200 * pitch, 170, 0.7), 0.7, seed),
              wobble(17, 0.3),
              struck(0.3),
              1.5
            ),
            product(air(2400, 1, seed + 1), crackle(55, seed + 2), struck(0.42), 0.55)
          )
        ),
        after(
          0.45,
          run([1320, 1870, 1110, 2350, 1580], 0.16, (hz) =>
            product(ring(hz * pitch, [1, 2.76], 0.05), 0.1)
          )
        ),
        after(1.3, product(chime(2093 * pitch, 0.09), 0.1))
      )
    ),
} satisfies Record<string, Recipe>
