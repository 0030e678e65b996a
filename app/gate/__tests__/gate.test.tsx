import { screen } from '@testing-library/react-native'
import { answerGate } from '@test/gate'
import { press, renderApp } from '@test/renderApp'

let now
beforeEach(() => {
  now = Date.UTC(2027, 0, 1)
  jest.spyOn(Date, 'now').mockImplementation(() => now)
})
afterEach(() => jest.restoreAllMocks())

async function openGate(services = {}) {
  const app = await renderApp(services)
  await press('Settings')
  await press('Delete all my data')
  return app.services
}

async function restart({ records }) {
  await screen.unmountAsync()
  return openGate({ records })
}

test('a right answer allows one action, and a wrong one brings a new question', async () => {
  await openGate()
  const first = await answerGate(1)
  expect(screen.queryByText('Delete everything?')).toBeNull()
  expect(await answerGate()).not.toBe(first)
  expect(screen.getByText('Delete everything?')).toBeOnTheScreen()
  await press('Cancel')
  await press('Delete all my data')
  expect(screen.getByText('3 tries left')).toBeOnTheScreen()
})

test('three wrong answers close it for a minute, and restarting changes neither', async () => {
  const services = await openGate()
  await answerGate(1)
  await answerGate(1)
  await restart(services)
  expect(screen.getByText('1 try left')).toBeOnTheScreen()
  await answerGate(1)
  expect(screen.getByText('1:00')).toBeOnTheScreen()
  now += 45_000
  await restart(services)
  expect(screen.getByText('0:15')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull()
  now += 15_000
  expect(await screen.findByText('3 tries left')).toBeOnTheScreen()
})

test('a clock set back keeps it closed for a minute, not for a year', async () => {
  await openGate()
  for (let tries = 0; tries < 3; tries++) await answerGate(1)
  now += 10_000
  await screen.findByText('0:50')
  now -= 365 * 86_400_000
  await screen.findByText('1:00')
  now += 60_000
  expect(await screen.findByText('3 tries left')).toBeOnTheScreen()
})
