import {
  AudioModule,
  type AudioStreamBuffer,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from 'expo-audio'
import { openSettings } from 'expo-linking'
import { CLIP_RATE } from '@modules/sound/clip'
import type { Recording } from '@modules/sound/wav'
import type { Microphone, MicrophoneListener, OpenMicrophone } from '../microphone'
import { restorePlaybackMode } from './audioMode'
import { pauseSwitchChecks } from './muteSwitch'

/** The stream reports no interruption. Its buffers just stop coming. */
const STALL_MS = 1500

function firstChannel({ data, channels, sampleRate }: AudioStreamBuffer): Recording {
  const interleaved = new Float32Array(data)
  const samples = new Float32Array(Math.floor(interleaved.length / channels))
  for (let index = 0; index < samples.length; index++)
    samples[index] = interleaved[index * channels]
  return { samples, sampleRate }
}

async function open({ onSound, onInterrupted }: MicrophoneListener): Promise<OpenMicrophone> {
  const stream = new AudioModule.AudioStream({
    sampleRate: CLIP_RATE,
    channels: 1,
    encoding: 'float32',
  })
  let stall: ReturnType<typeof setTimeout> | undefined
  const expectSound = (): void => {
    clearTimeout(stall)
    stall = setTimeout(onInterrupted, STALL_MS)
  }
  const buffers = stream.addListener('audioStreamBuffer', (buffer) => {
    expectSound()
    onSound(firstChannel(buffer))
  })
  const resumeSwitchChecks = pauseSwitchChecks()
  const close = async (): Promise<void> => {
    clearTimeout(stall)
    buffers.remove()
    stream.stop()
    stream.release()
    // Even a failed start leaves iOS able only to record.
    await restorePlaybackMode().finally(resumeSwitchChecks)
  }

  try {
    await stream.start()
  } catch (error) {
    await close()
    throw error
  }
  expectSound()
  return { close }
}

export function createMicrophone(): Microphone {
  let wasRefused = false
  return {
    async access() {
      // Android's status is "denied" also once "Only this time" has run out, when it would ask again.
      const { granted, canAskAgain } = await getRecordingPermissionsAsync()
      if (granted) return 'granted'
      return canAskAgain && !wasRefused ? 'unasked' : 'denied'
    },
    async requestAccess() {
      wasRefused = !(await requestRecordingPermissionsAsync()).granted
      return wasRefused ? 'denied' : 'granted'
    },
    open,
    openSettings,
  }
}
