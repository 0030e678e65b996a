import { ACTION_SHEETS } from './sheets/actions'
import { drawCast, drawLineUps, drawSilhouettes } from './sheets/cast'
import { drawWorldRings, drawWorlds } from './sheets/worlds'
import { runPictureJobs } from './studio/darkroom'

void runPictureJobs({
  worlds: drawWorlds,
  rings: drawWorldRings,
  cast: drawCast,
  silhouettes: drawSilhouettes,
  'line-ups': drawLineUps,
  ...ACTION_SHEETS,
})
