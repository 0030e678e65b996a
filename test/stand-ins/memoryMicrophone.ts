import type { Recording } from '@modules/sound/wav'
import type { Microphone, MicrophoneListener } from '@services/microphone'

/** A microphone that is always allowed, and hears what a test says. */
export function createMemoryMicrophone() {
  const listeners = new Set<MicrophoneListener>()
  const microphone: Microphone = {
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    async open(listener) {
      listeners.add(listener)
      return { close: async () => void listeners.delete(listener) }
    },
    openSettings: null,
  }
  return {
    ...microphone,
    hear: (piece: Recording) => listeners.forEach((listener) => listener.onSound(piece)),
  }
}
