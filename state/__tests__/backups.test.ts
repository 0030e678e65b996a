import {
  addFinishedScene,
  format1Device,
  fromNewerVersion,
  hold,
  launchOn,
  restart,
  spoilFile,
  start,
} from '../__fixtures__/device'
import { deleteAllData } from '../workflows/deleteAllData'
import { retryMovie } from '../workflows/movies'
import { flushSaves } from '../workflows/saving'
import { createScene, deleteScene, renameScene } from '../workflows/scenes'

async function withScene() {
  const app = await start()
  const made = await addFinishedScene(app)
  await app.dispatch(flushSaves())
  return { app, device: app.device, ...app.device, ...made }
}

/** AsyncStorage starts empty when it can't open what it had. */
function startWithoutRecords(device) {
  device.records.rows.clear()
  return start(device)
}

describe('when every record is lost', () => {
  it('the scenes come back with their files, and are stored again', async () => {
    const { app, device, files, records, sceneId } = await withScene()
    app.dispatch(createScene('fossil-dunes'))
    app.dispatch(renameScene(sceneId, 'The last edit'))
    await app.dispatch(flushSaves())
    const sceneFiles = () => [...files.contents].filter(([path]) => path.startsWith('scenes/'))
    const before = sceneFiles()

    expect((await startWithoutRecords(device)).getState().scenes).toEqual(app.getState().scenes)
    expect(sceneFiles()).toEqual(before)
    expect(records.rows.get(`scenonaut/scene/${sceneId}`)).toContain('The last edit')
  })

  it('a scene stored without a backup comes back, once the app has been opened', async () => {
    const device = format1Device()
    const { scenes } = (await start(device)).getState()
    expect((await startWithoutRecords(device)).getState().scenes).toEqual(scenes)
  })

  it('a movie that was rendering comes back with Retry', async () => {
    const { app, device, movieId } = await withScene()
    await app.dispatch(retryMovie(movieId))
    expect((await startWithoutRecords(device)).movie(movieId).failure).toBe('interrupted')
  })

  it('a scene comes back at each launch until there is room for its record', async () => {
    const { app, device, records } = await withScene()
    records.setFull(true)
    const next = await restart(await startWithoutRecords(device))
    expect(next.getState().scenes).toEqual(app.getState().scenes)
  })

  it.each([
    ['damaged', () => '{'],
    ['newer', fromNewerVersion],
  ])('a scene whose backup is %s is set aside with its files', async (problem, spoil) => {
    const { device, files, sceneId } = await withScene()
    await spoilFile(files, `backups/${sceneId}`, spoil)
    const before = new Map(files.contents)
    expect((await startWithoutRecords(device)).getState().setAside).toEqual({ [sceneId]: problem })
    expect(files.contents).toEqual(before)
  })

  it('nothing is swept if the backups can’t be listed', async () => {
    const { device, files } = await withScene()
    const before = new Map(files.contents)
    const { list } = files
    files.list = (folder) => (folder === 'backups' ? Promise.reject(new Error()) : list(folder))
    await startWithoutRecords(device)
    expect(files.contents).toEqual(before)
  })

  it('Home waits for no backup, and Delete all also takes the scenes on their way back', async () => {
    const { device, files, records, links } = await withScene()
    records.rows.clear()
    const listing = hold(files, 'list')
    const app = await launchOn(device)
    const deleted = app.dispatch(deleteAllData())
    listing.open()
    await Promise.all([deleted, app.tidied])
    expect([app.getState().scenes, files.contents.size, links.uploads]).toEqual([{}, 0, []])
    expect((await restart(app)).getState().scenes).toEqual({})
  })
})

it('a save counts though its backup found no room, and the next launch catches up', async () => {
  const { app, device, files, sceneId } = await withScene()
  files.setFreeBytes(0)
  app.dispatch(renameScene(sceneId, 'My Scene 2'))
  await app.dispatch(flushSaves())
  expect(app.notice()).toBeUndefined()
  files.setFreeBytes(Infinity)
  await start(device)
  expect((await startWithoutRecords(device)).scene(sceneId).title).toBe('My Scene 2')
})

it('a slow backup holds up no save, and does not bring back a deleted scene', async () => {
  const app = await start()
  const { files, records } = app.device
  const slow = hold(files, 'write')
  const sceneId = app.dispatch(createScene('fossil-dunes'))
  await slow.reached
  const saving = hold(records, 'setItem')
  app.dispatch(renameScene(sceneId, 'Doomed'))
  await saving.reached
  saving.open()
  const deleted = app.dispatch(deleteScene(sceneId))
  setImmediate(slow.open)
  await deleted
  expect([(await restart(app)).getState().scenes, files.contents.size]).toEqual([{}, 0])
})
