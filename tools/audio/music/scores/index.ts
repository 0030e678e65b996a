import type { Score } from '../score'
import { BRIGHT_DAWN } from './brightDawn'
import { COMET_CHASE } from './cometChase'
import { CORAL_DRIFT } from './coralDrift'
import { CROSSED_BLADES } from './crossedBlades'
import { DARK_SUN } from './darkSun'
import { FROZEN_STARS } from './frozenStars'
import { HEROES_MARCH } from './heroesMarch'
import { SHADOW_WALTZ } from './shadowWaltz'
import { TIPTOE_TROUBLE } from './tiptoeTrouble'

export const SCORES: Record<string, Score> = {
  'heroes-march': HEROES_MARCH,
  'shadow-waltz': SHADOW_WALTZ,
  'comet-chase': COMET_CHASE,
  'crossed-blades': CROSSED_BLADES,
  'frozen-stars': FROZEN_STARS,
  'tiptoe-trouble': TIPTOE_TROUBLE,
  'dark-sun': DARK_SUN,
  'coral-drift': CORAL_DRIFT,
  'bright-dawn': BRIGHT_DAWN,
}
