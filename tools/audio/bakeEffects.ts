import { SOUND_EFFECTS } from '@config/catalog/soundEffects'
import { chosenEntries, projectFile } from './bakeTargets'
import { renderEffect } from './effects/renderEffect'
import { EFFECT_RATE } from './effects/synth'
import { writeSound } from './programs'

for (const effect of chosenEntries(SOUND_EFFECTS)) {
  effect.audioPaths.forEach((audioPath, variation) => {
    writeSound(projectFile('assets', audioPath), {
      samples: renderEffect(effect, variation),
      sampleRate: EFFECT_RATE,
      channels: 1,
    })
  })
}
