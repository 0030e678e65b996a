import type { Recording } from '@modules/sound/wav'

export type MicrophoneAccess = 'granted' | 'denied' | 'unasked'

export interface MicrophoneListener {
  /** About a tenth of a second at a time. Each piece has its own sample rate. */
  onSound(piece: Recording): void
  /** A call or an unplugged headset ended the sound. The microphone still has to be closed. */
  onInterrupted(): void
}

export interface OpenMicrophone {
  /** Resolves once the device can play sound again. */
  close(): Promise<void>
}

export interface Microphone {
  /** Never prompts. */
  access(): Promise<MicrophoneAccess>
  /** Prompts if the system allows. It may reject where there is no microphone. */
  requestAccess(): Promise<MicrophoneAccess>
  /** Rejects, with nothing left open, if there is no microphone or another app holds it. */
  open(listener: MicrophoneListener): Promise<OpenMicrophone>
  /** Null in a browser, where a page can't open the settings. */
  openSettings: (() => Promise<void>) | null
}
