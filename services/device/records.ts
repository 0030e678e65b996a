import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Records } from '../records'
import { namingFullStorage } from './storageFull'

/** Android writes a row of over 2 MB and can never read it back. A character takes up to 3 bytes. */
const LONGEST_RECORD = 2_000_000 / 3

export function createRecords(): Records {
  return {
    getAllKeys: () => AsyncStorage.getAllKeys(),
    multiGet: (keys) => AsyncStorage.multiGet(keys),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
    async setItem(key, value) {
      if (value.length > LONGEST_RECORD) throw new RangeError(`${key} is too large to store`)
      await namingFullStorage(() => AsyncStorage.setItem(key, value))
    },
  }
}
