import bakedDurations from '@config/baked/trackDurations.json'
import { TRACKS } from '@config/catalog/tracks'
import { chosenEntries, projectFile, saveMeasurements } from './bakeTargets'
import { writeAac } from './ffmpeg'
import { performScore } from './music/performScore'
import { renderLoop } from './music/renderLoop'
import { SCORES } from './music/scores'

const KILOBITS = 96

const durations: Record<string, number> = { ...bakedDurations }

for (const { id, audioPath } of chosenEntries(TRACKS)) {
  const rendition = performScore(SCORES[id])
  writeAac(projectFile('assets', audioPath), renderLoop(rendition), KILOBITS)
  durations[id] = rendition.durationMs
  saveMeasurements('trackDurations.json', durations)
  console.info(`${audioPath}: ${rendition.durationMs} ms`)
}
