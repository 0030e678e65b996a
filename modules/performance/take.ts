import type { Locale } from '@config/types/locale'
import type { Performance, Take } from '@config/types/performance'
import type { Scene } from '@config/types/scene'
import { cueWords } from './lines'

export function makeTake(
  scene: Scene,
  performance: Performance,
  locale: Locale,
  translate: (key: string) => string
): Take {
  return {
    scene,
    performance,
    locale,
    // One seed per scene, so that Play and every movie of it blink and sparkle alike.
    seed: Date.parse(scene.createdAt) % 1_000_003,
    captions: Object.fromEntries(
      scene.cues.map((cue) => [cue.id, cueWords(scene, cue, translate)])
    ),
  }
}
