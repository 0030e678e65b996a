export type Haptic = 'tap' | 'impact' | 'success' | 'warning'

export interface System {
  newId(): string
  /** The device's languages, best first, as codes such as `ru`. */
  languages(): string[]
  vibrate(haptic: Haptic): void
  /** Calls back at once and on each change, until the returned function is called. */
  watchOnline(listener: (online: boolean) => void): () => void
  /**
   * Resolves once no other copy of the app uses the stored data, which in a browser means no other
   * tab. Calls `onWaiting` first if there is one.
   */
  claimStorage(onWaiting: () => void): Promise<void>
}
