import { backupPath } from '@modules/storage/paths'
import { NO_LINK } from '@modules/storage/repairs'
import { StorageFullError } from '@services/files'
import {
  addFinishedScene,
  addMovie,
  addVoice,
  filesNeededBy,
  MOVES,
  restart,
  start,
} from '../__fixtures__/device'
import { selectMovies } from '../selectors'
import { deleteAllData } from '../workflows/deleteAllData'
import { keepMoves } from '../workflows/moves'
import { discardMovie, failMovie, loadTake, withdrawLink } from '../workflows/movies'
import { flushSaves } from '../workflows/saving'
import { deleteScene, duplicateScene, renameScene, saveThumbnail } from '../workflows/scenes'
import { createLink } from '../workflows/sharing'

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
  'a new movie': (app, { sceneId }) =>
    addMovie(app, sceneId).catch(() =>
      app.dispatch(failMovie(app.getState().scenes[sceneId].movies[2]?.id, 'interrupted'))
    ),
  'a duplicate': (app, { sceneId }) => app.dispatch(duplicateScene(sceneId)),
  'a new link': (app, { unsharedId }) =>
    app.dispatch(createLink(unsharedId, { signal: new AbortController().signal, onProgress() {} })),
  'withdrawing a link': (app, { movieId }) => app.dispatch(withdrawLink(movieId)),
  'deleting a movie': (app, { movieId }) => app.dispatch(discardMovie(movieId)),
  'deleting a scene': (app, { sceneId }) => app.dispatch(deleteScene(sceneId)),
  'deleting all data': (app) => app.dispatch(deleteAllData()),
}

/** Runs some work on a device where, after `healthy` of these calls, each meets the fault instead. */
async function runWithFault(work, calls, healthy, fault) {
  const first = await start()
  const [made, other] = [await addFinishedScene(first), await addFinishedScene(first)]
  made.unsharedId = await addMovie(first, made.sceneId)
  const { device, getState } = await restart(first)
  const before = { scenes: getState().scenes, files: new Map(device.files.contents) }
  const faulty = { ...device }
  let strike
  const struck = new Promise((resolve) => (strike = resolve))
  const run = { made, other, before, device, strikes: [], heal: () => (healthy = Infinity) }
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
  const result = await Promise.race([
    Promise.resolve(work(app, made)).finally(() => app.dispatch(flushSaves())),
    struck,
  ])
  return { ...run, app, result }
}

/** The scene is as it was or as the work left it, with its old bytes, and the other is untouched. */
function expectNothingLost(name, { app, before, device, made, other }, { scenes }) {
  const old = before.scenes[made.sceneId]
  const changed = app.getState().scenes[made.sceneId]
  const allowed = [old, changed]
  // Two kinds of work have a stop halfway: a take awaits its video, and links go before a delete.
  if (name === 'a new movie') {
    const unmade = { ...changed.movies[2], state: 'failed', failure: 'interrupted' }
    allowed.push({ ...old, movies: [...old.movies, unmade] })
  }
  if (name.startsWith('deleting')) {
    allowed.push({ ...old, movies: old.movies.map((movie) => ({ ...movie, ...NO_LINK })) })
  } else {
    expect(scenes[made.sceneId].movies.slice(0, 2)).toMatchObject(
      old.movies.map(({ id }) => ({ id, state: 'ready' }))
    )
  }
  expect(allowed).toContainEqual(scenes[made.sceneId])

  const kept = Object.values(scenes).flatMap(filesNeededBy)
  if (name !== 'deleting all data') {
    expect(scenes[other.sceneId]).toEqual(before.scenes[other.sceneId])
    kept.push(backupPath(other.sceneId))
  }
  for (const path of kept.filter((path) => before.files.has(path)))
    expect(String(device.files.contents.get(path))).toBe(String(before.files.get(path)))
}

async function expectNoOrphanFile({ device, dispatch, getState }) {
  const state = getState()
  const movies = selectMovies(state)
  const takes = await Promise.all(movies.map(({ id }) => dispatch(loadTake(id))))
  const needed = [
    ...Object.keys(state.scenes).map(backupPath),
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
}

/** Launches again, and gives the scenes that were found. */
async function expectNothingLostOrLeft(name, run) {
  const next = await start(run.device)
  const state = next.getState()
  expectNothingLost(name, run, state)
  await expectNoOrphanFile(next)
  const { uploads } = run.device.links
  expect(new Set(uploads.map(({ id }) => id))).toEqual(
    new Set(selectMovies(state).flatMap(({ shareId }) => shareId ?? []))
  )
  if (run.result?.url) expect(uploads.at(-1).url).toBe(run.result.url)
  return state.scenes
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
    return atEachStep(work, CHANGES, die, (run) => {
      // The server makes the secret, so a kill before it is stored leaves an upload to expire.
      if (name === 'a new link' && run.strikes[0].startsWith('scenonaut/scene/')) {
        expect(run.result).toBeUndefined()
        run.device.links.uploads.pop()
      }
      return expectNothingLostOrLeft(name, run)
    })
  })

  // Nothing can record a removal on a disk that never takes another write.
  const endings = /^(deleting|withdrawing)/.test(name) ? ['gets room'] : ['gets room', 'stays full']

  it.each(endings)('a disk that fills at any write and then %s loses nothing', (ending) => {
    const refuse = () => Promise.reject(new StorageFullError())
    return atEachStep(work, WRITES, refuse, async (run) => {
      // The renderer reports its own video and poster, and a save counts without its backup.
      if (run.strikes.some((path) => !/^backups|(mp4|poster\.jpg)$/.test(path)))
        expect(run.app.notice()).toBe('storage.full')
      if (ending === 'gets room') run.heal()
      await run.app.dispatch(flushSaves())
      const stored = await expectNothingLostOrLeft(name, run)
      if (ending === 'gets room') expect(stored).toEqual(run.app.getState().scenes)
    })
  })
})
