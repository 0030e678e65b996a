import { writeFileSync } from 'node:fs'
import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import { encodeWav } from '@modules/sound/wav'
import { chosenEntries, projectFile } from './bakeTargets'
import { renderEffect } from './effects/renderEffect'
import { EFFECT_RATE } from './effects/synth'

for (const effect of chosenEntries(SOUND_EFFECTS)) {
  effect.audioPaths.forEach((audioPath, variation) => {
    const samples = renderEffect(effect, variation)
    writeFileSync(projectFile('assets', audioPath), encodeWav({ samples, sampleRate: EFFECT_RATE }))
  })
}
