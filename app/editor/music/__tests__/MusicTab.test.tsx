import { act, screen } from '@testing-library/react-native'
import { settingsChanged } from '@state/slices/settingsSlice'
import { openEditor } from '@test/openEditor'
import { press, setAppState } from '@test/renderApp'

async function openMusic() {
  const app = await openEditor()
  await press('Music', 'tab')
  return app
}

test('a scene has one track or none', async () => {
  const { scene } = await openMusic()
  await press('Shadow Waltz', 'radio')
  await press('Comet Chase', 'radio')
  expect(scene().trackId).toBe('comet-chase')
  await press('No music', 'radio')
  expect(scene().trackId).toBeNull()
})

test('one track previews at a time, at the slider’s volume, and never in the background', async () => {
  const { services, store } = await openMusic()
  const music = () => services.speaker.played.filter(({ bus }) => bus === 'music')
  await press('Preview: Shadow Waltz')
  await press('Preview: Frozen Stars')
  await act(async () => store.dispatch(settingsChanged({ musicVol: 0 })))
  expect(music()).toMatchObject([
    { stopped: true },
    { sound: 'music/frozen-stars.m4a', stopped: false, volume: 0 },
  ])
  await setAppState('background')
  expect(music()[1].stopped).toBe(true)
  expect(screen.getByLabelText('Preview: Frozen Stars')).toBeOnTheScreen()
})

test('a locked track opens its pack and is not chosen', async () => {
  const { scene } = await openMusic()
  await press(/^Frozen Stars, locked/, 'radio')
  expect(await screen.findByText('Restore purchases')).toBeOnTheScreen()
  expect(scene().trackId).not.toBe('frozen-stars')
})
