import { PACKS } from '@config/catalog/packs'
import { EMPTY_PERFORMANCE } from '@modules/performance/performance'
import { makeTake } from '@modules/performance/take'
import { addFinishedScene, MOVES, placed, restart, start, VOICE } from '../__fixtures__/device'
import { selectCanRedo, selectCanUndo, selectIsReadOnly } from '../selectors'
import { productsBought, productsRestored } from '../slices/packSlice'
import { editScene, redoEdit, undoEdit } from '../workflows/editing'
import { keepMoves, loadKeptMoves } from '../workflows/moves'
import { createMovie } from '../workflows/movies'
import { createScene, deleteScene, renameScene, saveThumbnail } from '../workflows/scenes'

const ECLIPSE = [PACKS.get('eclipse').productId]
const LINE = {
  id: 'cue',
  placementId: 'hero',
  source: 'film',
  voiceClipId: null,
  order: 0,
  notBeforeMs: 0,
}
const many = (length, make) => Array.from({ length }, (_, index) => make(String(index)))

async function openScene() {
  const app = await start()
  return { app, id: app.dispatch(createScene('treetop-command')) }
}

describe('rules', () => {
  it.each([
    ['a locked model', 'locked', () => ({ placements: [placed('a', 'kito')] })],
    ['a locked track', 'locked', () => ({ trackId: 'dark-sun' })],
    ['a locked film line', 'locked', () => ({ cues: [{ ...LINE, filmLineId: 'kito-1' }] })],
    ['a 13th placement', 'placements', () => ({ placements: many(13, (id) => placed(id, 'zip')) })],
    [
      'a 31st cue',
      'cues',
      () => ({ cues: many(31, (id) => ({ ...LINE, id, filmLineId: 'zip-1' })) }),
    ],
    ['a 21st credit', 'credits', () => ({ credits: many(21, (name) => ({ role: '', name })) })],
    [
      'no camera',
      'lastCamera',
      ({ cameras }) => ({ cameras: cameras.map((camera) => ({ ...camera, enabled: false })) }),
    ],
    [
      'a number that would not load',
      'impossible',
      () => ({ placements: [{ ...placed('a', 'zip'), x: NaN }] }),
    ],
    [
      'a holder who is gone',
      'impossible',
      () => ({ placements: [placed('a', 'zapper', 'nobody')] }),
    ],
  ])('refuses %s, and says why', async (_, rule, changes) => {
    const { app, id } = await openScene()
    app.change(id, { placements: [placed('hero', 'tavi')] })
    const before = app.scene(id)
    expect(app.change(id, changes(before))).toBe(false)
    expect(app.notice()).toBe(`rules.${rule}`)
    expect(app.scene(id)).toBe(before)
  })

  it('makes no scene in a locked world', async () => {
    const app = await start()
    expect(app.dispatch(createScene('sky-reef'))).toBeNull()
    expect(app.getState().scenes).toEqual({})
  })

  it('lets a scene whose pack is lost be renamed and deleted, but not edited or filmed', async () => {
    const app = await start()
    app.dispatch(productsBought(ECLIPSE))
    const id = app.dispatch(createScene('sky-reef'))
    app.change(id, { trackId: 'heroes-march' })
    app.dispatch(productsRestored([]))

    expect(selectIsReadOnly(app.getState(), id)).toBe(true)
    expect(app.change(id, { trackId: null })).toBe(false)
    app.dispatch(undoEdit(id))
    expect(await app.dispatch(keepMoves(id, MOVES))).toBe(false)
    expect(await app.dispatch(createMovie(makeTake(app.scene(id), MOVES, 'en', String)))).toBeNull()
    expect(app.notice()).toBe('rules.readOnly')
    expect(await app.device.files.list('scenes')).toEqual([])

    app.dispatch(renameScene(id, 'Still mine'))
    expect(app.scene(id)).toMatchObject({ title: 'Still mine', trackId: 'heroes-march' })
    expect(await app.dispatch(deleteScene(id))).toBe(true)
  })
})

describe('undo', () => {
  it('steps back and forth, and a new edit ends the way forward', async () => {
    const { app, id } = await openScene()
    app.change(id, { trackId: 'heroes-march' })
    app.change(id, { trackId: 'comet-chase' })
    app.dispatch(undoEdit(id))
    app.dispatch(undoEdit(id))
    expect([app.scene(id).trackId, selectCanUndo(app.getState(), id)]).toEqual([null, false])
    app.dispatch(redoEdit(id))
    expect(app.scene(id).trackId).toBe('heroes-march')
    app.change(id, { cueMode: 'manual' })
    expect(selectCanRedo(app.getState(), id)).toBe(false)
    app.dispatch(undoEdit(id))
    expect((await restart(app)).scene(id)).toMatchObject({
      trackId: 'heroes-march',
      cueMode: 'auto',
    })
  })

  it('joins edits that share a merge key, but not across an undo', async () => {
    const { app, id } = await openScene()
    app.change(id, { trackId: 'heroes-march' }, 'music')
    app.change(id, { trackId: 'comet-chase' }, 'music')
    app.dispatch(undoEdit(id))
    expect(app.scene(id).trackId).toBeNull()
    app.dispatch(redoEdit(id))
    app.change(id, { trackId: 'shadow-waltz' }, 'music')
    app.dispatch(undoEdit(id))
    expect(app.scene(id).trackId).toBe('comet-chase')
  })

  it('makes no step for an edit that changes nothing, or for a thumbnail', async () => {
    const { app, id } = await openScene()
    const { updatedAt } = app.scene(id)
    expect(app.dispatch(editScene(id, (scene) => scene))).toBe(true)
    await app.dispatch(saveThumbnail(id, VOICE))
    expect([selectCanUndo(app.getState(), id), app.scene(id).updatedAt]).toEqual([false, updatedAt])
  })

  it('brings back a clip and moves with their files, and keeps the newest thumbnail', async () => {
    const app = await start()
    const { files } = app.device
    const { sceneId } = await addFinishedScene(app)
    const oldThumbnail = app.scene(sceneId).thumbnailPath
    await app.dispatch(keepMoves(sceneId, null, (scene) => ({ ...scene, clips: [], cues: [] })))
    expect(await app.dispatch(loadKeptMoves(sceneId))).toBe(EMPTY_PERFORMANCE)
    await app.dispatch(saveThumbnail(sceneId, new Uint8Array([9])))

    app.dispatch(undoEdit(sceneId))
    expect(await files.read(app.scene(sceneId).clips[0].filePath)).toEqual(VOICE)
    expect(await app.dispatch(loadKeptMoves(sceneId))).toEqual(MOVES)
    expect([...(await files.read(app.scene(sceneId).thumbnailPath))]).toEqual([9])
    expect(await files.size(oldThumbnail)).toBeNull()
  })
})
