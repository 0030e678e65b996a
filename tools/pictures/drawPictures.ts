import { drawBrand } from './artwork/brand'
import { drawPackCards, drawWorldCards } from './artwork/cards'
import { drawPortraits } from './artwork/portraits'
import { drawPosters } from './artwork/posters'
import { runPictureJobs } from './studio/darkroom'

void runPictureJobs({
  models: drawPortraits,
  worlds: drawWorldCards,
  packs: drawPackCards,
  posters: drawPosters,
  brand: drawBrand,
})
