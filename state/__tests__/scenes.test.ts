import { PACKS } from '@config/catalog/packs'
import { MAX_SCENES, MIN_FREE_BYTES } from '@config/limits'
import {
  addFinishedScene,
  createDevice,
  filesNeededBy,
  hold,
  restart,
  start,
  upload,
  VOICE,
} from '../__fixtures__/device'
import { selectOwnedPackIds, selectScenes } from '../selectors'
import { productsBought } from '../slices/packSlice'
import { settingsChanged } from '../slices/settingsSlice'
import { deleteAllData } from '../workflows/deleteAllData'
import { loadKeptMoves } from '../workflows/moves'
import {
  discardMovie,
  hasRoomToRecord,
  keepLink,
  loadTake,
  withdrawLink,
} from '../workflows/movies'
import {
  createScene,
  deleteScene,
  duplicateScene,
  renameScene,
  saveThumbnail,
} from '../workflows/scenes'

async function withScene() {
  const app = await start()
  return { app, ...app.device, ...(await addFinishedScene(app)) }
}

describe('titles', () => {
  it('takes the next free number, in the language of the device', async () => {
    const app = await start(createDevice(['ja', 'ru', 'en']))
    const make = () => app.dispatch(createScene('fossil-dunes'))
    const [first, second] = [make(), make(), make()]
    await app.dispatch(deleteScene(second))
    expect(app.scene(make()).title).toBe('Моя сцена 2')
    app.dispatch(renameScene(first, '  Дуэль \r\n'))
    expect(app.scene(first).title).toBe('Дуэль')
    app.dispatch(renameScene(first, '   '))
    expect(app.scene(first).title).toBe('Моя сцена 1')
  })
})

describe('duplicating', () => {
  it('copies everything under new ids, but no movie, and outlives the original', async () => {
    const { app, sceneId, files } = await withScene()
    const copyId = await app.dispatch(duplicateScene(sceneId))
    await app.dispatch(deleteScene(sceneId))

    const next = await restart(app)
    const { scene, movies } = next.getState().scenes[copyId]
    const moves = await next.dispatch(loadKeptMoves(copyId))
    const [hero, blade] = scene.placements
    expect([scene.title, movies]).toEqual(['My Scene 2', []])
    expect(JSON.stringify([scene, moves])).not.toMatch(
      new RegExp(`${sceneId}|"(hero|blade|clip|spoken|quoted)"`)
    )
    expect([blade.holderId, scene.cameras[0].targetPlacementId]).toEqual([hero.id, hero.id])
    expect([Object.keys(moves.figures), moves.lines[0].cueId]).toEqual([
      [hero.id],
      scene.cues[0].id,
    ])
    expect(await files.read(scene.clips[0].filePath)).toEqual(VOICE)
  })

  it('copies the rest of a scene that has lost a clip file', async () => {
    const { app, sceneId, files } = await withScene()
    await files.remove(app.scene(sceneId).clips[0].filePath)
    expect(app.scene(await app.dispatch(duplicateScene(sceneId))).placements).toHaveLength(2)
  })

  it('leaves nothing if the original is deleted meanwhile', async () => {
    const { app, sceneId, files } = await withScene()
    const writing = hold(files, 'write', 'scenes')
    const copying = app.dispatch(duplicateScene(sceneId))
    await writing.reached
    await app.dispatch(deleteScene(sceneId))
    writing.open()
    expect([await copying, files.contents.size]).toEqual([null, 0])
  })

  it('stops at the limit, also when two copies race for the last place', async () => {
    const app = await start()
    const make = () => app.dispatch(createScene('fossil-dunes'))
    const [id] = Array.from({ length: MAX_SCENES - 1 }, make)
    await Promise.all([app.dispatch(duplicateScene(id)), app.dispatch(duplicateScene(id))])
    expect([make(), app.notice()]).toEqual([null, 'rules.scenes'])
    expect(selectScenes(app.getState())).toHaveLength(MAX_SCENES)
  })
})

describe('deleting a scene', () => {
  it('removes its record, files and upload, and nothing of another', async () => {
    const { app, sceneId, files, records, links } = await withScene()
    const other = await addFinishedScene(app)
    await app.dispatch(deleteScene(sceneId))
    expect([...records.rows, ...files.contents.keys()].join()).not.toContain(sceneId)
    expect((await files.list('scenes')).sort()).toEqual(
      filesNeededBy(app.getState().scenes[other.sceneId]).sort()
    )
    expect(links.uploads.map(({ id }) => id)).toEqual([other.link.id])
  })

  it('does not wait for a server that never answers', async () => {
    const { app, sceneId, links, link } = await withScene()
    hold(links, 'remove')
    expect(await app.dispatch(deleteScene(sceneId))).toBe(true)
    expect(app.getState().uploadDeletes).toEqual([link.id])
  })

  it('asks again at each launch until the upload is gone', async () => {
    const { app, sceneId, links, link } = await withScene()
    links.outcome = 'refuse'
    await app.dispatch(deleteScene(sceneId))
    const offline = await restart(app)
    links.outcome = 'succeed'
    await restart(await restart(offline))
    expect([links.uploads, links.deleteRequests]).toEqual([[], [link.id, link.id, link.id]])
  })

  it('works on a full disk, unless the secret of an upload would be lost', async () => {
    const { app, sceneId, movieId, records, links, link } = await withScene()
    records.setFull(true)
    links.outcome = 'refuse'
    expect(await app.dispatch(deleteScene(sceneId))).toBe(false)
    expect([app.notice(), app.movie(movieId).shareId]).toEqual(['storage.full', link.id])
    links.outcome = 'succeed'
    expect(await app.dispatch(deleteScene(sceneId))).toBe(true)
    expect(links.uploads).toEqual([])
  })

  it('takes away a thumbnail and an upload that arrive too late', async () => {
    const { app, sceneId, movieId, files, links } = await withScene()
    const writing = hold(files, 'write', 'scenes')
    const saving = app.dispatch(saveThumbnail(sceneId, VOICE))
    await app.dispatch(deleteScene(sceneId))
    writing.open()
    await saving
    expect(await app.dispatch(keepLink(movieId, await upload(app.device)))).toBe(false)
    expect([files.contents.size, links.uploads]).toEqual([0, []])
  })
})

describe('movies', () => {
  it('keeps a take as it was, whatever happens to the scene', async () => {
    const { app, sceneId, movieId, files } = await withScene()
    app.change(sceneId, { clips: [], cues: [] })
    const take = await (await restart(app)).dispatch(loadTake(movieId))
    expect(await files.read(take.scene.clips[0].filePath)).toEqual(VOICE)
  })

  it('withdraws a link and keeps the movie', async () => {
    const { app, movieId, links } = await withScene()
    await app.dispatch(withdrawLink(movieId))
    expect((await restart(app)).movie(movieId)).toMatchObject({ state: 'ready', shareUrl: null })
    expect(links.uploads).toEqual([])
  })

  it('discards a movie with its files and its upload', async () => {
    const { app, sceneId, movieId, files, links } = await withScene()
    await app.dispatch(discardMovie(movieId))
    const record = app.getState().scenes[sceneId]
    expect([record.movies, links.uploads]).toEqual([[], []])
    expect((await files.list('scenes')).sort()).toEqual(filesNeededBy(record).sort())
  })

  it.each([
    [MIN_FREE_BYTES - 1, false],
    [MIN_FREE_BYTES, true],
  ])('with %d bytes free, has room to record: %s', async (bytes, hasRoom) => {
    const app = await start()
    app.device.files.setFreeBytes(bytes)
    expect(await app.dispatch(hasRoomToRecord())).toBe(hasRoom)
  })
})

it('deletes all data but purchases, the lock of the gate and queued deletes', async () => {
  const { app, files, records, links, link } = await withScene()
  const gateLockUntil = new Date(Date.now() + 60_000).toISOString()
  records.rows.set('scenonaut/scene/broken', '{"a child’s words')
  await files.write('scenes/broken/voice.wav', VOICE)
  app.dispatch(productsBought([PACKS.get('eclipse').productId]))
  app.dispatch(
    settingsChanged({ locale: 'ru', haptics: false, hintsSeen: ['drag'], gateLockUntil })
  )
  links.outcome = 'refuse'

  expect(await app.dispatch(deleteAllData())).toBe(true)
  expect(files.contents.size).toBe(0)
  expect([...records.rows.keys()].filter((key) => key.includes('/scene/'))).toEqual([])
  const state = (await start(app.device)).getState()
  expect(state.settings).toEqual({ ...(await start()).getState().settings, gateLockUntil })
  expect(selectOwnedPackIds(state)).toEqual(['first-flight', 'eclipse'])
  expect(state.uploadDeletes).toEqual([link.id])
})
