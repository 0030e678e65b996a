import { phone } from '@test/doubles/expoAudio'
import { createMicrophone } from '../microphone'

jest.mock('expo-audio', () => jest.requireActual('@test/doubles/expoAudio'))

test('access that has lapsed is asked for again, and a refusal then stands', async () => {
  phone.permission = 'lapsed'
  const microphone = createMicrophone()
  expect(await microphone.access()).toBe('unasked')

  const asking = microphone.requestAccess()
  phone.answerPrompt('lapsed')
  expect(await asking).toBe('denied')
  expect(await microphone.access()).toBe('denied')
})
