import { act, screen } from '@testing-library/react-native'
import en from '@config/locales/en.json'
import { openEditor } from '@test/openEditor'
import { press } from '@test/renderApp'

test('the Editor says only once that the device is muted', async () => {
  const { services, scene } = await openEditor()
  expect(screen.queryByText(en.sound.muted)).toBeNull()
  await act(async () => services.speaker.setMuted(true))
  expect(screen.getByText(en.sound.muted)).toBeOnTheScreen()
  await press('Got it')
  expect(screen.queryByText(en.sound.muted)).toBeNull()

  await press('Back')
  await press(scene().title)
  await screen.findByRole('tab', { name: 'Music' })
  expect(screen.queryByText(en.sound.muted)).toBeNull()
})
