import { screen, waitFor } from '@testing-library/react-native'
import { layOut, press } from './renderApp'

export async function untilSetIsUp() {
  await screen.findByRole('radio', { name: 'Camera 1' })
  await layOut()
}

/** From the Editor into Play, ready to perform. */
export async function rehearse() {
  await press('Play')
  await untilSetIsUp()
  await waitFor(() => expect(screen.getByRole('button', { name: 'Swing' })).toBeEnabled())
}
