import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { openSettings } from 'expo-linking'
import { AccessibilityInfo } from 'react-native'
import { decodeWav } from '@modules/sound/wav'
import { createMicrophone } from '@services/device/microphone'
import { createSpeaker } from '@services/device/speaker'
import { phone } from '@test/doubles/expoAudio'
import { depthAt, whiteNoise } from '@test/fixtures/signals'
import { openEditor } from '@test/openEditor'
import { layOut, press, setAppState } from '@test/renderApp'
import { createMemoryFiles } from '@test/stand-ins/memoryFiles'

jest.mock('expo-audio', () => jest.requireActual('@test/doubles/expoAudio'))
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
// With a cold cache, the first test also compiles the Editor and Play.
jest.setTimeout(180_000)

const HARDWARE_RATE = 16_000
const TOO_SHORT = 'Too short – hold to talk'
const SAY_AGAIN = 'Hold the microphone and say it again'

const touch = (event) =>
  act(async () => fireEvent(screen.getByLabelText(/^(Hold to talk|Talk now!)$/), event))
const speak = (seconds) =>
  act(async () => phone.speakIntoMicrophone(whiteNoise(seconds, HARDWARE_RATE), HARDWARE_RATE))
const saveButton = () => screen.getByLabelText('Save')
const untilReadyToSave = () => waitFor(() => expect(saveButton()).toBeEnabled())

function expectMicrophoneClosed() {
  expect(phone.streams.size).toBe(0)
  expect(phone.isRecordOnly).toBe(false)
}

async function openRecorder(phoneState = {}) {
  phone.reset()
  Object.assign(phone, phoneState)
  const files = createMemoryFiles()
  const { scene } = await openEditor(
    {},
    { files, microphone: createMicrophone(), speaker: createSpeaker({ files }) }
  )
  await press('Dialogue', 'tab')
  await press('Morva', 'radio')
  await press('Record a line')
  return { scene, files }
}

async function record(seconds) {
  await touch('pressIn')
  await speak(seconds)
  await touch('pressOut')
  await untilReadyToSave()
}

async function nextVoice(files) {
  const isVoice = ({ source }) => typeof source === 'string'
  await waitFor(() => expect(phone.heard.some(isVoice)).toBe(true))
  const { source } = phone.heard.splice(0).find(isVoice)
  return decodeWav(await files.read(source.replace('memory:///', '')))
}

test('acceptance 4: a line recorded with the pilot filter sounds filtered in Play', async () => {
  const { scene, files } = await openRecorder()
  await press('Pilot', 'radio')
  await record(3)
  await press('Save')

  const [clip] = scene().clips
  expect(clip).toMatchObject({ filter: 'pilot', durationMs: 3000 })
  expect(scene().cues).toMatchObject([{ placementId: 'villain', voiceClipId: clip.id }])
  const raw = decodeWav(await files.read(clip.filePath))
  expect(depthAt(raw.samples, raw.sampleRate, 100)).toBeLessThan(5)

  await press('Play')
  await screen.findByText('Rehearsal')
  await layOut()
  const { samples, sampleRate } = await nextVoice(files)
  expect(depthAt(samples, sampleRate, 100)).toBeGreaterThan(30)
  expect(depthAt(samples, sampleRate, 6000)).toBeGreaterThan(24)
})

test('the sheet stops scrolling while a line is spoken, so a wandering finger keeps its hold', async () => {
  function canScroll(view = screen.getByLabelText('Save')) {
    return view.type === 'RCTScrollView' ? view.props.scrollEnabled : canScroll(view.parent)
  }
  await openRecorder()
  await touch('pressIn')
  await speak(1)
  expect(canScroll()).toBe(false)
  await touch('pressOut')
  await untilReadyToSave()
  expect(canScroll()).toBe(true)
})

test('acceptance 5: letting go before half a second says Too short and saves nothing', async () => {
  const { scene } = await openRecorder()
  await touch('pressIn')
  await speak(0.4)
  await touch('pressOut')
  expect(await screen.findByText(TOO_SHORT)).toBeOnTheScreen()
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    TOO_SHORT,
    { queue: true }
  )
  expect(saveButton()).toBeDisabled()
  expect(scene().clips).toEqual([])
  expectMicrophoneClosed()
})

test('acceptance 6: a denied microphone is explained, with a way to the settings and back', async () => {
  await openRecorder({ permission: 'denied' })
  expect(await screen.findByText(/needs the microphone/)).toBeOnTheScreen()
  await press('Open settings')
  expect(openSettings).toHaveBeenCalled()

  await setAppState('background')
  phone.permission = 'granted'
  await setAppState('active')
  expect(await screen.findByText('Hold to talk')).toBeOnTheScreen()
})

test('letting go while the microphone is still opening closes it', async () => {
  let finishOpening
  await openRecorder({ streamStarts: new Promise((resolve) => (finishOpening = resolve)) })
  await touch('pressIn')
  await touch('pressOut')
  await act(async () => finishOpening())
  expect(await screen.findByText(TOO_SHORT)).toBeOnTheScreen()
  expectMicrophoneClosed()
})

test('letting go during the permission prompt leaves the recorder idle and ready', async () => {
  await openRecorder({ permission: 'undetermined' })
  await touch('pressIn')
  await touch('pressOut')
  await act(async () => phone.answerPrompt('granted'))
  expectMicrophoneClosed()
  expect(screen.queryByText(TOO_SHORT)).toBeNull()
  await record(1)
})

test('with no microphone it says so, and works once there is one', async () => {
  await openRecorder({ hasMicrophone: false })
  await touch('pressIn')
  expect(await screen.findByText('We can’t find a microphone')).toBeOnTheScreen()
  expectMicrophoneClosed()
  phone.hasMicrophone = true
  await press('Try again')
  await record(1)
})

test.each([
  ['the 15-second limit', () => speak(15), '0:15'],
  ['backgrounding', () => setAppState('background'), '0:02'],
  ['a call that stops the sound', async () => {}, '0:02'],
])('%s closes the microphone and keeps what was said', async (_, happen, clock) => {
  await openRecorder()
  await touch('pressIn')
  await speak(2)
  expect(screen.getByLabelText('Level')).not.toHaveAccessibilityValue({ now: 0 })
  await happen()
  await untilReadyToSave()
  expect(screen.getByText(clock)).toBeOnTheScreen()
  expectMicrophoneClosed()
})

test('a take can be heard in any voice, and stays after Retake until a new one replaces it', async () => {
  const { scene, files } = await openRecorder()
  await record(1)
  await press('Preview')
  expect(depthAt((await nextVoice(files)).samples, 24_000, 6000)).toBeLessThan(10)
  await press('Villain', 'radio')
  expect(depthAt((await nextVoice(files)).samples, 24_000, 6000)).toBeGreaterThan(25)
  await press('Retake')
  expect(saveButton()).toBeEnabled()
  expect(screen.getByText(SAY_AGAIN)).toBeOnTheScreen()
  await record(2)
  expect(screen.queryByText(SAY_AGAIN)).toBeNull()
  await press('Save')
  expect(scene().clips).toMatchObject([{ durationMs: 2000 }])
})

test('a take survives Close, a lost microphone and a full disk', async () => {
  const { scene, files } = await openRecorder()
  await record(1)
  await press('Close')
  expect(screen.getByText('Throw this line away?')).toBeOnTheScreen()
  await press('Cancel')

  phone.hasMicrophone = false
  await touch('pressIn')
  expect(screen.getByText('We can’t find a microphone')).toBeOnTheScreen()

  files.setFreeBytes(0)
  await press('Save')
  expect(scene().clips).toEqual([])
  files.setFreeBytes(1e9)
  await press('Save')
  expect(scene().clips).toHaveLength(1)
})
