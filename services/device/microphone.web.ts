import type {
  Microphone,
  MicrophoneAccess,
  MicrophoneListener,
  OpenMicrophone,
} from '../microphone'

// A browser's own clean-up is made for calls, and swallows roars and whispers.
const RAW_VOICE: MediaStreamConstraints = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
}

const WORKLET = `registerProcessor('capture', class extends AudioWorkletProcessor {
  piece = new Float32Array(4096)
  filled = 0
  process([[samples]]) {
    if (!samples) return true
    this.piece.set(samples, this.filled)
    this.filled = (this.filled + samples.length) % this.piece.length
    if (this.filled === 0) this.port.postMessage(this.piece)
    return true
  }
})`

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop())
}

async function access(): Promise<MicrophoneAccess> {
  const { state } = await navigator.permissions.query({ name: 'microphone' })
  return state === 'prompt' ? 'unasked' : state
}

async function requestAccess(): Promise<MicrophoneAccess> {
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(RAW_VOICE))
    return 'granted'
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied'
    throw error
  }
}

async function open({ onSound, onInterrupted }: MicrophoneListener): Promise<OpenMicrophone> {
  const stream = await navigator.mediaDevices.getUserMedia(RAW_VOICE)
  const context = new AudioContext()
  const workletUrl = URL.createObjectURL(new Blob([WORKLET], { type: 'text/javascript' }))
  const close = (): Promise<void> => {
    stopTracks(stream)
    return context.close()
  }

  try {
    await context.audioWorklet.addModule(workletUrl)
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    })
    capture.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onSound({ samples: data, sampleRate: context.sampleRate })
    context.createMediaStreamSource(stream).connect(capture)
    stream.getTracks().forEach((track) => (track.onended = track.onmute = onInterrupted))
    return { close }
  } catch (error) {
    await close()
    throw error
  } finally {
    URL.revokeObjectURL(workletUrl)
  }
}

export function createMicrophone(): Microphone {
  return { access, requestAccess, open, openSettings: null }
}
