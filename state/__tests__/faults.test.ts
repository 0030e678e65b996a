import { StorageFullError } from '@services/files'
import {
  addFinishedScene,
  addMovie,
  addVoice,
  filesNeededBy,
  MOVES,
  start,
} from '../__fixtures__/device'
import { selectMovies } from '../selectors'
import { deleteAllData } from '../workflows/deleteAllData'
import { keepMoves } from '../workflows/moves'
import { discardMovie, loadTake, withdrawLink } from '../workflows/movies'
import { flushSaves } from '../workflows/saving'
import { deleteScene, duplicateScene, renameScene, saveThumbnail } from '../workflows/scenes'

const CHANGES = {
  files: ['write', 'copy', 'remove'],
  records: ['setItem', 'multiRemove'],
  links: ['remove'],
}
const WRITES = { files: ['write', 'copy'], records: ['setItem'] }

const WORK = {
  'an edit': (app, { sceneId }) => app.dispatch(renameScene(sceneId, 'Edited')),
  'a new clip': (app, { sceneId }) => addVoice(app, sceneId),
  'new moves': (app, { sceneId }) => app.dispatch(keepMoves(sceneId, MOVES)),
  'a thumbnail': (app, { sceneId }) => app.dispatch(saveThumbnail(sceneId, new Uint8Array(1))),
  'a new movie': (app, { sceneId }) => addMovie(app, sceneId).catch(() => null),
  'a duplicate': (app, { sceneId }) => app.dispatch(duplicateScene(sceneId)),
  'withdrawing a link': (app, { movieId }) => app.dispatch(withdrawLink(movieId)),
  'deleting a movie': (app, { movieId }) => app.dispatch(discardMovie(movieId)),
  'deleting a scene': (app, { sceneId }) => app.dispatch(deleteScene(sceneId)),
  'deleting all data': (app) => app.dispatch(deleteAllData()),
}

/** Runs some work on a device where, after `healthy` of these calls, each meets the fault instead. */
async function runWithFault(work, calls, healthy, fault) {
  const first = await start()
  const made = await addFinishedScene(first)
  const { device } = first
  const faulty = { ...device }
  let strike
  const struck = new Promise((resolve) => (strike = resolve))
  const run = { made, device, strikes: [], heal: () => (healthy = Infinity) }
  for (const [service, names] of Object.entries(calls)) {
    faulty[service] = { ...device[service] }
    for (const name of names) {
      faulty[service][name] = (...args) => {
        if (healthy-- > 0) return device[service][name](...args)
        run.strikes.push(args[0])
        return fault(strike)
      }
    }
  }
  const app = await start(faulty)
  await Promise.race([
    Promise.resolve(work(app, made)).then(() => app.dispatch(flushSaves())),
    struck,
  ])
  return { ...run, app }
}

async function expectNothingLostOrLeft(name, { device, made }) {
  const app = await start(device)
  const state = app.getState()
  const movies = selectMovies(state)
  const takes = await Promise.all(movies.map(({ id }) => app.dispatch(loadTake(id))))
  const needed = [
    ...Object.values(state.scenes).flatMap(filesNeededBy),
    ...takes.flatMap(({ scene }) => scene.clips.map((clip) => clip.filePath)),
  ]
  const forRetry = movies
    .filter(({ state }) => state === 'failed')
    .flatMap((movie) => [movie.filePath, movie.posterPath])
  const found = [...device.files.contents.keys()].filter((path) => !forRetry.includes(path))

  expect(new Set(found)).toEqual(new Set(needed))
  expect(state.setAside).toEqual({})
  expect(
    movies.filter(({ state, failure }) => state !== 'ready' && failure !== 'interrupted')
  ).toEqual([])
  expect(device.links.uploads.map(({ id }) => id)).toEqual(
    movies.flatMap(({ shareId }) => shareId ?? [])
  )
  if (!name.startsWith('deleting')) expect(app.movie(made.movieId).state).toBe('ready')
}

async function atEachStep(work, calls, fault, check) {
  let healthy = 0
  for (; ; healthy++) {
    const run = await runWithFault(work, calls, healthy, fault)
    if (run.strikes.length === 0) break
    await check(run)
  }
  expect(healthy).toBeGreaterThan(0)
}

describe.each(Object.entries(WORK))('during %s', (name, work) => {
  it('a kill at any step loses nothing and leaves no orphan file or upload', () => {
    const die = (strike) => new Promise(() => strike())
    return atEachStep(work, CHANGES, die, (run) => expectNothingLostOrLeft(name, run))
  })

  // Nothing can record a removal on a disk that never takes another write.
  const endings = /^(deleting|withdrawing)/.test(name) ? ['gets room'] : ['gets room', 'stays full']

  it.each(endings)('a disk that fills at any write and then %s loses nothing', (ending) => {
    const refuse = () => Promise.reject(new StorageFullError())
    return atEachStep(work, WRITES, refuse, async (run) => {
      // The renderer writes a movie's video and poster, and reports those itself.
      if (!/(mp4|poster\.jpg)$/.test(run.strikes[0])) expect(run.app.notice()).toBe('storage.full')
      if (ending === 'gets room') run.heal()
      await run.app.dispatch(flushSaves())
      await expectNothingLostOrLeft(name, run)
    })
  })
})
