import fc from 'fast-check'
import { PACKS } from '@config/catalog/packs'
import { createEngine } from '@modules/performance/engine'
import { EMPTY_PERFORMANCE } from '@modules/performance/performance'
import { makeTake } from '@modules/performance/take'
import {
  addFinishedScene,
  addVoice,
  filesNeededBy,
  format1Device,
  fromNewerVersion,
  hold,
  launchOn,
  MOVES,
  restart,
  spoilFile,
  start,
  VOICE,
} from '../__fixtures__/device'
import format1 from '../__fixtures__/format1.json'
import { selectMovies, selectScenes, selectUnreportedScenes } from '../selectors'
import { productsBought, purchaseStarted } from '../slices/packSlice'
import { setAsideNoticeRead } from '../slices/setAsideSlice'
import { settingsChanged } from '../slices/settingsSlice'
import { undoEdit } from '../workflows/editing'
import { keepMoves, loadKeptMoves } from '../workflows/moves'
import { discardMovie, keepLink, loadTake, retryMovie } from '../workflows/movies'
import { duplicateScene } from '../workflows/scenes'

const cutOff = (text) => text.slice(0, text.length / 2)

it('opens everything that was stored as format 1', async () => {
  const device = format1Device()
  const app = await start(device)
  const [scene] = selectScenes(app.getState())
  const [movie] = selectMovies(app.getState())
  const stored = (name) => format1.records[`scenonaut/${name}`].data

  expect({ scene, movies: [movie] }).toEqual(stored(`scene/${scene.id}`))
  for (const name of ['settings', 'packs', 'setAsideSeen'])
    expect(app.getState()[name]).toEqual(stored(name))
  expect(device.links.deleteRequests).toEqual(stored('uploadDeletes'))
  expect(await app.dispatch(loadKeptMoves(scene.id))).toEqual(
    format1.files[scene.performancePath].data
  )
  expect(await app.dispatch(loadTake(movie.id))).toEqual(format1.files[movie.takePath].data)
  expect(await device.files.list('scenes')).toEqual(Object.keys(format1.files))
})

describe('repairs', () => {
  it('fails a movie that was rendering, locks a pack that was being bought and clears an old link', async () => {
    const app = await start()
    const { movieId, link } = await addFinishedScene(app)
    await app.dispatch(keepLink(movieId, { ...link, id: 'old', expiresAt: '2020-01-01T00:00:00Z' }))
    await app.dispatch(retryMovie(movieId))
    app.dispatch(productsBought([PACKS.get('eclipse').productId]))
    app.dispatch(purchaseStarted('fire-and-frost'))

    const next = await restart(app)
    expect(next.movie(movieId)).toMatchObject({
      state: 'failed',
      failure: 'interrupted',
      shareUrl: null,
    })
    expect(next.getState().packs).toEqual({
      'first-flight': 'owned',
      'fire-and-frost': 'locked',
      eclipse: 'owned',
    })
  })

  it('deletes the upload of a link that has expired by this clock, however late', async () => {
    const app = await start()
    const { links } = app.device
    const { movieId, link } = await addFinishedScene(app)
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(link.expiresAt) + 1)
    links.outcome = 'refuse'
    const offline = await restart(app)
    clock.mockRestore()
    links.outcome = 'succeed'
    await restart(offline)
    expect([offline.movie(movieId).shareId, links.uploads]).toEqual([null, []])
  })

  it('offers Retry for a movie whose video is gone', async () => {
    const app = await start()
    const { movieId } = await addFinishedScene(app)
    await app.device.files.remove(app.movie(movieId).filePath)
    const next = await restart(app)
    expect(next.movie(movieId)).toMatchObject({ state: 'failed', failure: 'missingFile' })
    expect((await next.dispatch(loadTake(movieId))).performance).toEqual(MOVES)
  })
})

describe('what cannot be read', () => {
  it.each([
    ['cut off', 'damaged', cutOff],
    ['empty', 'damaged', () => ''],
    ['made with an unknown model', 'damaged', (text) => text.replace('"tavi"', '"nobody"')],
    ['from a newer version', 'newer', fromNewerVersion],
  ])(
    'a scene that is %s is reported once, and left as it is with its files',
    async (_, problem, spoil) => {
      const app = await start()
      const { records, files } = app.device
      const [{ sceneId }, healthy] = [await addFinishedScene(app), await addFinishedScene(app)]
      const key = `scenonaut/scene/${sceneId}`
      const spoiled = spoil(records.rows.get(key))
      records.rows.set(key, spoiled)
      const paths = [...files.contents.keys()]

      const next = await restart(app)
      expect(selectScenes(next.getState())).toEqual([app.scene(healthy.sceneId)])
      expect(selectUnreportedScenes(next.getState())).toEqual([{ sceneId, problem }])
      next.dispatch(setAsideNoticeRead([sceneId]))
      expect(selectUnreportedScenes((await restart(next)).getState())).toEqual([])
      expect([records.rows.get(key), [...files.contents.keys()]]).toEqual([spoiled, paths])
    }
  )

  it.each([cutOff, fromNewerVersion])(
    'settings (%p) are not written over, and new ones still last',
    async (spoil) => {
      const device = format1Device()
      const spoiled = spoil(device.records.rows.get('scenonaut/settings'))
      device.records.rows.set('scenonaut/settings', spoiled)
      const app = await start(device)
      app.dispatch(settingsChanged({ gateWrongAnswers: 1 }))
      expect((await restart(app)).getState().settings).toMatchObject({
        locale: 'en',
        gateWrongAnswers: 1,
      })
      expect(device.records.rows.get('scenonaut/settings')).toBe(spoiled)
    }
  )

  it.each([
    ['missing', (files, path) => files.contents.delete(path)],
    ['cut off', (files, path) => files.contents.set(path, cutOff(files.contents.get(path)))],
  ])('a take and moves that are %s cost no clip, and the scene still opens', async (_, spoil) => {
    const app = await start()
    const { files } = app.device
    const { sceneId, movieId } = await addFinishedScene(app)
    const [{ filePath }] = app.scene(sceneId).clips
    app.change(sceneId, { clips: [], cues: [] })
    spoil(files, app.movie(movieId).takePath)
    spoil(files, app.scene(sceneId).performancePath)

    const next = await restart(app)
    expect(await next.dispatch(loadTake(movieId))).toBeNull()
    expect(await next.dispatch(loadKeptMoves(sceneId))).toBe(EMPTY_PERFORMANCE)
    expect([next.notice(), await files.read(filePath)]).toEqual(['storage.movesUnreadable', VOICE])
  })

  it('moves from a newer version ask for an update, and are neither replaced nor swept', async () => {
    const first = await start()
    const { files } = first.device
    const { sceneId } = await addFinishedScene(first)
    const path = first.scene(sceneId).performancePath
    const newer = await spoilFile(files, path, fromNewerVersion)

    const app = await restart(first)
    expect(await app.dispatch(loadKeptMoves(sceneId))).toBe(EMPTY_PERFORMANCE)
    expect(app.notice()).toBe('storage.movesNewer')
    for (const moves of [MOVES, null])
      expect(await app.dispatch(keepMoves(sceneId, moves))).toBe(false)
    expect((await restart(app)).scene(sceneId).performancePath).toBe(path)
    expect(await files.read(path)).toEqual(newer)
  })

  it('storage that will not open stops the launch before it sweeps anything', async () => {
    const device = format1Device()
    device.records.getAllKeys = () => Promise.reject(new Error('Database Error'))
    await expect(start(device)).rejects.toThrow('Database Error')
    expect([...device.files.contents.keys()]).toEqual(Object.keys(format1.files))
  })

  it('any value in a record may be damaged: the scene then plays or is set aside', async () => {
    const [key, row] = Object.entries(format1.records).find(([key]) => key.includes('/scene/'))
    const damage = fc.tuple(
      fc.nat(140),
      fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.constant(undefined))
    )
    await fc.assert(
      fc.asyncProperty(damage, async ([place, value]) => {
        const device = format1Device()
        let seen = 0
        device.records.rows.set(
          key,
          String(JSON.stringify(row, (_, old) => (seen++ === place ? value : old)))
        )
        const state = (await start(device)).getState()
        const [scene] = selectScenes(state)
        expect(Object.keys(state.setAside)).toHaveLength(scene ? 0 : 1)
        if (scene) createEngine(makeTake(scene, MOVES, 'en', String)).frameAt(1000)
        else expect([...device.files.contents.keys()]).toEqual(Object.keys(format1.files))
      }),
      { seed: 1, numRuns: 400 }
    )
  })
})

describe('the sweep', () => {
  it('removes old moves, and a clip once neither the scene nor a take names it', async () => {
    const app = await start()
    const { sceneId, movieId } = await addFinishedScene(app)
    await app.dispatch(keepMoves(sceneId, null, (scene) => ({ ...scene, clips: [], cues: [] })))
    await app.dispatch(discardMovie(movieId))
    await app.device.files.write('scenes/nobody/voice.wav', VOICE)
    await restart(app)
    expect(await app.device.files.list('scenes')).toEqual([app.scene(sceneId).thumbnailPath])
  })

  it('spares files that are made, or that Undo comes to need, while it runs', async () => {
    const first = await start()
    const { device } = first
    const { sceneId } = await addFinishedScene(first)
    const listing = hold(device.files, 'list', 'scenes')
    const app = await launchOn(device)
    await addVoice(app, sceneId)
    await app.dispatch(keepMoves(sceneId, null))
    await app.dispatch(duplicateScene(sceneId))
    await addFinishedScene(app)
    listing.open()
    await app.tidied

    app.dispatch(undoEdit(sceneId))
    const needed = Object.values(app.getState().scenes).flatMap(filesNeededBy)
    expect([...device.files.contents.keys()]).toEqual(expect.arrayContaining(needed))
  })
})
