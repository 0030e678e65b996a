import type { System } from '../system'

/** A phone runs one copy of an app. */
export const claimStorage: System['claimStorage'] = () => Promise.resolve()
