import { selectOwnedPackIds, selectPackState } from '@state/selectors'
import { createStore } from '@state/store'
import { createMemoryServices } from '@test/stand-ins/memoryServices'
import { launch } from '../launch'
import { buyPack, restorePurchases, STORE_TIMEOUT_MS } from '../purchases'
import { flushSaves } from '../saving'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

async function start(services = createMemoryServices()) {
  const store = createStore(services)
  await store.dispatch(launch())
  const eclipse = () => selectPackState(store.getState(), 'eclipse')
  return { ...store, services, billing: services.billing, eclipse }
}

test.each([
  ['succeed', 'owned', 'packs.bought'],
  ['cancel', 'locked', undefined],
  ['fail', 'locked', 'packs.buyFailed'],
  ['time-out', 'locked', 'packs.buyFailed'],
])('a purchase that ends with "%s" leaves the pack %s', async (outcome, state, notice) => {
  const { dispatch, getState, services, billing, eclipse } = await start()
  billing.nextOutcome = outcome
  const buying = dispatch(buyPack('eclipse'))
  expect(eclipse()).toBe('purchasing')
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS)
  await buying
  expect([eclipse(), getState().notice?.key]).toEqual([state, notice])
  expect((await start(services)).eclipse()).toBe(state)
})

test('a payment that goes through after the time-out still unlocks the pack', async () => {
  const { dispatch, billing, eclipse } = await start()
  billing.buy = (id) => new Promise((resolve) => setTimeout(resolve, 2 * STORE_TIMEOUT_MS, [id]))
  void dispatch(buyPack('eclipse'))
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS)
  expect(eclipse()).toBe('locked')
  await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS)
  expect(eclipse()).toBe('owned')
})

test('after a kill during a purchase the pack is locked, and Restore unlocks it', async () => {
  const killed = await start()
  killed.billing.nextOutcome = 'time-out'
  void killed.dispatch(buyPack('eclipse'))
  await killed.dispatch(flushSaves())
  const { dispatch, eclipse } = await start(killed.services)
  expect(eclipse()).toBe('locked')
  await dispatch(restorePurchases())
  expect(eclipse()).toBe('owned')
})

test('Restore rebuilds the owned set, and takes nothing away when it fails', async () => {
  const { dispatch, getState, billing } = await start()
  await dispatch(restorePurchases())
  Object.assign(billing, { ownedIds: [], nextOutcome: 'fail' })
  await dispatch(restorePurchases())
  expect(selectOwnedPackIds(getState())).toHaveLength(3)
  await dispatch(restorePurchases())
  expect(selectOwnedPackIds(getState())).toEqual(['first-flight'])
})
