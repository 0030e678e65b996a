import { Platform } from 'react-native'

/** expo-audio as its Swift and Kotlin sources behave, traps included. Tests steer it by `phone`. */

type Listener = (event: unknown) => void
/** `lapsed` is Android's "Only this time" at the next launch. */
type Permission = 'granted' | 'denied' | 'undetermined' | 'lapsed'

const ANDROID_STALLS_AT = 40
const isIos = Platform.OS === 'ios'

function freshPhone() {
  return {
    permission: 'granted' as Permission,
    /** Set while the permission prompt shows. */
    answerPrompt: null as ((answer: Permission) => void) | null,
    hasMicrophone: true,
    streamStarts: Promise.resolve(),
    isOnCall: false,
    /** Android's, which a phone call shares. */
    isSpeakerphoneOn: false,
    /** The iOS silent switch, or Android's ringer set to vibrate. */
    isRingerOff: false,
    playsInSilentMode: !isIos,
    /** The iOS session after a stream has started, until a mode is set. */
    isRecordOnly: false,
    players: new Set<AudioPlayer>(),
    streams: new Set<AudioStream>(),
    /** Only what really came out of the speaker. */
    heard: [] as { source: unknown; volume: number; fromSeconds: number }[],
  }
}

export const phone = {
  ...freshPhone(),
  reset: (): void => void Object.assign(phone, freshPhone()),
  sounding: (): AudioPlayer[] => [...phone.players].filter(({ playing }) => playing),
  /** In buffers of 100 ms, at the hardware's own rate. */
  speakIntoMicrophone(samples: Float32Array, sampleRate: number): void {
    for (let at = 0; at < samples.length; at += sampleRate / 10) {
      const data = samples.slice(at, at + sampleRate / 10).buffer
      phone.streams.forEach((stream) =>
        stream.emit({ data, sampleRate, channels: 1, timestamp: 0 })
      )
    }
  },
  /** The module pauses its players before JavaScript hears of it. The result is the way back. */
  leaveApp(): () => void {
    const paused = phone.sounding()
    paused.forEach((player) => player.pause())
    return () => paused.filter((player) => player.isRegistered).forEach((player) => player.play())
  },
}

class SharedObject {
  private listeners = new Set<Listener>()
  private isReleased = false

  addListener(_event: string, listener: Listener) {
    this.listeners.add(listener)
    return { remove: () => this.listeners.delete(listener) }
  }
  emit(event: unknown) {
    this.listeners.forEach((listener) => listener(event))
  }
  release() {
    this.isReleased = true
  }
  protected checkAlive() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released')
  }
}

class AudioPlayer extends SharedObject {
  source: unknown
  volume = 1
  loop = false
  playing = false
  isLoaded = false
  isRegistered = true
  private seconds = 0

  replace(source: unknown) {
    this.checkAlive()
    Object.assign(this, { source, seconds: 0, isLoaded: false })
    void Promise.resolve().then(() => {
      this.isLoaded = true
      this.emit({ isLoaded: true })
    })
  }
  play() {
    this.checkAlive()
    if (isIos && phone.isOnCall) throw new Error('Session activation failed')
    const isStalled = !isIos && phone.players.size > ANDROID_STALLS_AT
    const isSilenced = phone.isRecordOnly || (phone.isRingerOff && !phone.playsInSilentMode)
    if (isStalled || isSilenced || this.playing || this.seconds === Infinity) return
    this.playing = true
    phone.heard.push({ source: this.source, volume: this.volume, fromSeconds: this.seconds })
  }
  pause() {
    this.checkAlive()
    this.playing = false
  }
  /** Reaches the end, where it stays until it is sought back. */
  finish() {
    Object.assign(this, { playing: false, seconds: Infinity })
  }
  async seekTo(seconds: number, before?: number, after?: number) {
    this.checkAlive()
    this.seconds = isIos && (before === undefined || after === undefined) ? 0 : seconds
  }
  remove() {
    this.isRegistered = false
  }
  override release() {
    super.release()
    phone.players.delete(this)
    if (isIos) this.remove()
  }
}

class AudioStream extends SharedObject {
  async start() {
    await phone.streamStarts
    if (phone.permission !== 'granted') throw new Error('Recording permission has not been granted')
    phone.isRecordOnly = isIos
    if (!phone.hasMicrophone) throw new Error('Failed to start the audio stream')
    phone.streams.add(this)
  }
  /** Does nothing while `start` is still under way. */
  stop() {
    this.checkAlive()
    phone.streams.delete(this)
  }
}

export const AudioModule = { AudioStream }

export function createAudioPlayer(source: unknown) {
  const player = new AudioPlayer()
  player.replace(source)
  phone.players.add(player)
  return player
}

export async function setAudioModeAsync(mode: Record<string, unknown>) {
  const {
    playsInSilentMode = !isIos,
    allowsRecording,
    shouldPlayInBackground,
    interruptionMode,
  } = mode
  const needsSilentMode =
    allowsRecording || shouldPlayInBackground || interruptionMode === 'duckOthers'
  if (isIos && needsSilentMode && !playsInSilentMode) throw new Error('Impossible audio mode')
  Object.assign(phone, {
    playsInSilentMode,
    isRecordOnly: false,
    isSpeakerphoneOn: !isIos && !mode.shouldRouteThroughEarpiece,
  })
}

export async function getRecordingPermissionsAsync() {
  const { permission } = phone
  return {
    status: permission === 'lapsed' ? 'denied' : permission,
    granted: permission === 'granted',
    canAskAgain: permission !== 'denied',
  }
}

export async function requestRecordingPermissionsAsync() {
  if (phone.permission === 'undetermined' || phone.permission === 'lapsed') {
    phone.permission = await new Promise<Permission>((resolve) => (phone.answerPrompt = resolve))
    phone.answerPrompt = null
  }
  return getRecordingPermissionsAsync()
}
