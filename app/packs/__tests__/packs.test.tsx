import { screen } from '@testing-library/react-native'
import { answerGate } from '@test/gate'
import { press, renderApp } from '@test/renderApp'

async function openEclipse(services = {}) {
  const app = await renderApp(services)
  await press('Packs')
  await press('Eclipse, Locked')
  return app
}

test('Pack detail lists the contents, and Buy unlocks that one pack after the gate', async () => {
  const { store } = await openEclipse()
  for (const name of ['Sky Reef', 'Umbra', 'Manta', 'Dark Sun', /\$2\.99/]) {
    expect(await screen.findByText(name)).toBeOnTheScreen()
  }
  await press('Buy')
  expect(store.getState().packs.eclipse).toBe('locked')
  await answerGate()
  expect(await screen.findByText(/This pack is yours/)).toBeOnTheScreen()
  expect(store.getState().packs['fire-and-frost']).toBe('locked')
})

test('with no store, it says so and offers nothing', async () => {
  await openEclipse({ billing: null })
  expect(screen.getByText('The store isn’t available')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Buy|Restore/ })).toBeNull()
})
