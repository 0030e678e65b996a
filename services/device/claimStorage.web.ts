import type { System } from '../system'

const LOCK = 'scenonaut'

export const claimStorage: System['claimStorage'] = (onWaiting) =>
  new Promise((resolve, reject) => {
    const holdUntilTabCloses = (): Promise<never> => new Promise(() => resolve())
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilTabCloses()
        onWaiting()
        return navigator.locks.request(LOCK, holdUntilTabCloses)
      })
      .catch(reject)
  })
