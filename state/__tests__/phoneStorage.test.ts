import { MAX_SCENES } from '@config/limits'
import { createFiles } from '@services/device/files'
import { createRecords } from '@services/device/records'
import { androidAsyncStorage } from '@test/doubles/androidAsyncStorage'
import { disk } from '@test/doubles/expoFileSystem'
import { fullSceneRecords } from '@test/fixtures/fullScenes'
import withRecordRoom from '@tools/plugins/withRecordRoom'
import {
  addFinishedScene,
  createDevice,
  filesNeededBy,
  restart,
  start,
} from '../__fixtures__/device'
import { movieAdded, sceneAdded } from '../slices/sceneSlice'
import { flushSaves } from '../workflows/saving'

jest.mock('expo-file-system', () => jest.requireActual('@test/doubles/expoFileSystem'))
jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('@test/doubles/androidAsyncStorage').androidAsyncStorage
)

const startPhone = () =>
  start({ ...createDevice(), files: createFiles(), records: createRecords() })

beforeEach(async () => {
  const { gradleProperties } = withRecordRoom({}).mods.android
  const { modResults } = await gradleProperties({ modResults: [], modRequest: {} })
  const size = modResults.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')
  androidAsyncStorage.reset(Number(size.value))
  disk.reset()
})

it('keeps 250 full scenes over a restart, within the limits of the Android build', async () => {
  const app = await startPhone()
  const records = fullSceneRecords(MAX_SCENES)
  for (const { scene, movies } of records) {
    app.dispatch(sceneAdded({ sceneId: scene.id, scene }))
    for (const movie of movies) {
      await app.device.files.write(movie.filePath, new Uint8Array(1))
      app.dispatch(movieAdded(movie))
    }
  }
  const next = await restart(app)
  expect(app.notice()).toBeUndefined()
  expect(Object.values(next.getState().scenes)).toEqual(records)
})

it('refuses a row that Android could not read back, and keeps the last good save', async () => {
  const app = await startPhone()
  const { sceneId } = await addFinishedScene(app)
  app.change(sceneId, { title: `e${'\u0301'.repeat(1_100_000)}` })
  await app.dispatch(flushSaves())
  expect(app.notice()).toBe('storage.failed')
  expect((await startPhone()).scene(sceneId).title).toBe('My Scene 1')
})

it('loads the other scenes when one row fails the whole read', async () => {
  const { sceneId } = await addFinishedScene(await startPhone())
  await androidAsyncStorage.setItem('scenonaut/scene/huge', 'x'.repeat(3_000_000))
  const { scenes, setAside } = (await startPhone()).getState()
  expect([Object.keys(scenes), setAside]).toEqual([[sceneId], { huge: 'damaged' }])
})

it('opens every file after the document folder moves', async () => {
  const { sceneId } = await addFinishedScene(await startPhone())
  disk.moveDocuments('file:///containers/second/Documents')
  const app = await startPhone()
  const opened = await Promise.all(
    [...filesNeededBy(app.getState().scenes[sceneId]), `backups/${sceneId}`].map(
      app.device.files.uri
    )
  )
  expect(opened).toHaveLength(7)
  expect(opened.map(({ uri }) => uri).sort()).toEqual([...disk.files.keys()].sort())
})
