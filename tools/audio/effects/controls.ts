import type { Recipe } from './recipe'
import {
  after,
  air,
  chime,
  glide,
  product,
  ring,
  roomy,
  run,
  type Signal,
  struck,
  sum,
  swell,
  tone,
  wobble,
} from './synth'

const [G4, C5, E5, G5, A5, C6, E6, G6] = [392, 523.3, 659.3, 784, 880, 1046.5, 1318.5, 1568]

function horn(hz: number, seconds: number): Signal {
  const breath = swell(0.03, seconds)
  return product(tone(product(wobble(5.5, 0.004), hz), product(breath, 1.7)), breath, 0.4)
}

export const CONTROLS = {
  countdown: () => roomy(0.4, sum(chime(G5, 0.09), product(chime(G4, 0.07), 0.5))),
  // A clapperboard, then the chord that the countdown was leading to.
  go: (_, seed) =>
    roomy(
      0.6,
      sum(
        product(air(1900, 1.4, seed), struck(0.014), 2),
        run([C5, G5, C6, E6], 0.014, (hz) => product(chime(hz, 0.18), 0.5))
      )
    ),
  tap: (pitch) =>
    sum(
      product(tone(glide(620 * pitch, 980 * pitch, 0.025)), struck(0.016)),
      product(ring(2100 * pitch, [1, 1.6], 0.004), 0.2)
    ),
  place: (pitch) =>
    roomy(
      0.4,
      sum(
        product(tone(glide(260 * pitch, 820 * pitch, 0.06), 0.5), struck(0.035)),
        after(0.06, product(chime(G6 * pitch, 0.07), 0.35))
      )
    ),
  remove: (_, seed) =>
    sum(
      product(tone(glide(880, 230, 0.14), 0.6), struck(0.06)),
      product(air(glide(3200, 800, 0.25), 1.5, seed), swell(0.04, 0.3), 0.35)
    ),
  success: () =>
    roomy(
      0.9,
      sum(
        run([E5, G5, A5, G5], 0.1, (hz) => sum(horn(hz, 0.18), product(chime(hz, 0.08), 0.4))),
        after(
          0.42,
          run([C5, E5, C6], 0.005, (hz) => product(horn(hz, 1.05), 0.7))
        ),
        after(
          0.42,
          run([C6, E6, G6, C6 * 2], 0.07, (hz) => product(chime(hz, 0.2), 0.25))
        )
      )
    ),
  'test-tone': () =>
    roomy(
      0.5,
      run([C5, E5, G5, C6], 0.28, (hz) => sum(chime(hz, 0.25), horn(hz, 0.8)))
    ),
} satisfies Record<string, Recipe>
