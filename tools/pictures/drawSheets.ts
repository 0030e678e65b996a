import { ACTION_SHEETS } from './sheets/actions'
import { drawCast, drawFaces, drawLineUps, drawSilhouettes } from './sheets/cast'
import { drawStories } from './sheets/stories'
import { drawWorldRings, drawWorlds } from './sheets/worlds'
import { runPictureJobs } from './studio/darkroom'

void runPictureJobs({
  worlds: drawWorlds,
  rings: drawWorldRings,
  cast: drawCast,
  faces: drawFaces,
  silhouettes: drawSilhouettes,
  'line-ups': drawLineUps,
  stories: drawStories,
  ...ACTION_SHEETS,
})
