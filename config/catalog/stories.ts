import { ECLIPSE_STORIES } from '@config/stories/eclipse'
import { FIRE_AND_FROST_STORIES } from '@config/stories/fireAndFrost'
import { FIRST_FLIGHT_STORIES } from '@config/stories/firstFlight'
import type { Story } from '@config/types/story'
import { defineCatalog } from './defineCatalog'

export const STORY_MS = 20_000

export const STORIES = defineCatalog<Story>('story', [
  ...FIRST_FLIGHT_STORIES,
  ...FIRE_AND_FROST_STORIES,
  ...ECLIPSE_STORIES,
])
