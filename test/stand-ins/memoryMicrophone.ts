import type { Microphone } from '@services/microphone'

/** A microphone in a silent room. The recorder's own tests use the double of expo-audio. */
export function createMemoryMicrophone(): Microphone {
  return {
    access: async () => 'granted',
    requestAccess: async () => 'granted',
    open: async () => ({ close: async () => {} }),
    openSettings: null,
  }
}
