import { readFileSync } from 'node:fs'
import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import { rootMeanSquare } from '@modules/sound/envelope'
import { decodeWav } from '@modules/sound/wav'
import { projectFile } from '../../bakeTargets'
import { renderEffect } from '../renderEffect'
import { EFFECT_RATE } from '../synth'

const baked = (audioPath) => decodeWav(readFileSync(projectFile('assets', audioPath))).samples
const distance = (one, other) => rootMeanSquare(one.map((sample, n) => sample - other[n]))

it.each(SOUND_EFFECTS.all)(
  '$id starts at once, ends quietly and never repeats itself',
  (effect) => {
    const variations = effect.audioPaths.map(baked)
    variations.forEach((samples, n) => {
      expect(samples.findIndex((sample) => Math.abs(sample) > 0.01)).toBeLessThan(EFFECT_RATE / 100)
      expect(Math.abs(samples.at(-1))).toBeLessThan(0.001)
      for (const earlier of variations.slice(0, n)) {
        expect(distance(samples, earlier)).toBeGreaterThan(rootMeanSquare(samples) / 2)
      }
    })
  }
)

it('renders a recipe to the same sound as its baked file', () => {
  const step = SOUND_EFFECTS.get('step')
  expect(distance(renderEffect(step, 2), baked(step.audioPaths[2]))).toBeLessThan(0.0001)
})
