import AsyncStorage from '@react-native-async-storage/async-storage'
import { createStore, delMany, getMany, keys as storedKeys, set } from 'idb-keyval'
import type { Records } from '../records'
import { namingFullStorage } from './storageFull'

/**
 * In a browser AsyncStorage is localStorage, which writes at once but holds only about 5 MB, while
 * IndexedDB has room but drops a write if the page closes first. So a record lands in AsyncStorage
 * and then moves to IndexedDB. If it is in both, AsyncStorage has the newer one.
 */
export function createRecords(): Records {
  const store = createStore('scenonaut-records', 'records')
  const moving = new Map<string, symbol>()
  let persistence: Promise<boolean> | undefined

  async function move(key: string, value: string): Promise<void> {
    const turn = Symbol(key)
    moving.set(key, turn)
    await set(key, value, store)
    if (moving.get(key) === turn) await AsyncStorage.removeItem(key)
    // Some browsers ask the user, so this waits until there is something to keep.
    persistence ??= navigator.storage.persist()
  }

  return {
    async getAllKeys() {
      const landed = await AsyncStorage.getAllKeys()
      return [...new Set([...landed, ...(await storedKeys<string>(store))])]
    },

    async multiGet(keys) {
      const landed = await AsyncStorage.multiGet(keys)
      const moved = await getMany<string | undefined>([...keys], store)
      return landed.map(([key, value], index) => [key, value ?? moved[index] ?? null])
    },

    setItem: (key, value) =>
      namingFullStorage(async () => {
        const landing = AsyncStorage.setItem(key, value)
        const moved = move(key, value)
        // It is safe in either place. If both refuse it, IndexedDB's reason is the one to give.
        await Promise.any([landing, moved]).catch(() => moved)
      }),

    async multiRemove(keys) {
      await delMany([...keys], store)
      await AsyncStorage.multiRemove(keys)
    },
  }
}
