import { hold, start } from '../__fixtures__/device'
import { settingsChanged } from '../slices/settingsSlice'
import { flushSaves } from '../workflows/saving'
import { createScene, deleteScene, renameScene } from '../workflows/scenes'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function quietApp() {
  const app = await start()
  const [id, otherId] = [1, 2].map(() => app.dispatch(createScene('treetop-command')))
  await jest.runAllTimersAsync()
  const storedTitle = async () => (await start(app.device)).scene(id)?.title
  const rename = (title) => app.dispatch(renameScene(id, title))
  return { app, id, otherId, storedTitle, rename, records: app.device.records }
}

it('writes the first edit at once, and then only the newest of a burst', async () => {
  const { id, records, rename, storedTitle } = await quietApp()
  const setItem = jest.spyOn(records, 'setItem')
  for (const title of ['a', 'ab', 'abc', 'abcd']) {
    rename(title)
    await jest.advanceTimersByTimeAsync(10)
  }
  expect(await storedTitle()).toBe('a')
  await jest.runAllTimersAsync()
  expect(await storedTitle()).toBe('abcd')
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(Array(2).fill(`scenonaut/scene/${id}`))
})

it('runs one write at a time, and keeps an edit made during a slow one', async () => {
  const { app, records, rename, storedTitle } = await quietApp()
  const slow = hold(records, 'setItem')
  const setItem = jest.spyOn(records, 'setItem')
  rename('old')
  await slow.reached
  rename('new')
  const flushed = app.dispatch(flushSaves())
  await jest.runAllTimersAsync()
  expect(setItem).toHaveBeenCalledTimes(1)
  slow.open()
  await flushed
  expect(await storedTitle()).toBe('new')
})

it('does not let a slow save bring back a deleted scene', async () => {
  const { app, id, records, rename, storedTitle } = await quietApp()
  const slow = hold(records, 'setItem')
  rename('doomed')
  await slow.reached
  const deleted = app.dispatch(deleteScene(id))
  await jest.runAllTimersAsync()
  slow.open()
  await deleted
  expect(await storedTitle()).toBeUndefined()
})

it('says that the disk is full, keeps the last good save, and catches up with the next', async () => {
  const { app, otherId, records, rename, storedTitle } = await quietApp()
  records.setFull(true)
  rename('unsaved')
  await jest.runAllTimersAsync()
  expect([app.notice(), await storedTitle()]).toEqual(['storage.full', 'My Scene 1'])
  records.setFull(false)
  app.dispatch(renameScene(otherId, 'another'))
  await jest.runAllTimersAsync()
  expect(await storedTitle()).toBe('unsaved')
})

it('never lets a record shrink to where iOS deletes it before storing it again', async () => {
  const { app, records } = await quietApp()
  app.dispatch(settingsChanged({ haptics: false }))
  await app.dispatch(flushSaves())
  expect([...records.rows.values()].map(({ length }) => length > 1024)).toEqual([true, true, true])
})
