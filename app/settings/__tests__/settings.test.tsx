import { act, fireEvent, screen } from '@testing-library/react-native'
import { selectScenes, selectSettings } from '@state/selectors'
import { answerGate } from '@test/gate'
import { press, renderApp, storeScene } from '@test/renderApp'

async function openSettings() {
  const app = await renderApp({ prepare: (store) => storeScene(store) })
  await press('Settings')
  return app
}

test('each language applies at once', async () => {
  await openSettings()
  const titles = new Set()
  for (const language of ['Русский', 'Español', 'Deutsch', 'Français', 'English']) {
    await press(language, 'radio')
    titles.add(screen.getByRole('heading').props.children)
  }
  expect(titles.size).toBe(5)
})

test('the sliders change the volumes, and haptics can be switched off', async () => {
  const { store, services } = await openSettings()
  const step = (name, actionName) =>
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    })
  step('Music volume', 'increment')
  step('Effects volume', 'decrement')
  expect(selectSettings(store.getState())).toMatchObject({ musicVol: 0.75, sfxVol: 0.85 })
  await press('Haptics', 'switch')
  expect(services.system.vibrations.splice(0)).toEqual(['tap', 'tap'])
  await press('Privacy')
  expect(services.system.vibrations).toEqual([])
})

test('Check audio gives a tip on a muted device', async () => {
  const { services } = await openSettings()
  act(() => services.speaker.setMuted(true))
  await press('Check audio')
  expect(await screen.findByText(/Turn off silent mode/)).toBeOnTheScreen()
})

test('Delete all my data is gated and confirmed', async () => {
  const { store } = await openSettings()
  await press('Delete all my data')
  await answerGate()
  expect(selectScenes(store.getState())).toHaveLength(1)
  await press('Delete everything')
  await screen.findByText('Everything has been deleted.')
  expect(selectScenes(store.getState())).toEqual([])
})

test('the licence notices name the LGPL code in the AAC encoder', async () => {
  await openSettings()
  await press('Licences')
  await press('FFmpeg AAC encoder')
  expect(screen.getByText(/GNU Lesser General Public License/)).toBeOnTheScreen()
})
