import type { Records } from '@services/records'
import { same } from './files'

/** What every implementation of `Records` does. Each call of `open` is a launch on the same storage. */
export const RECORDS_CONTRACT: Record<string, (open: () => Records) => Promise<void>> = {
  async 'the newest value is there at the next launch, exactly as written'(open) {
    const records = open()
    await records.setItem('kept', 'old')
    await records.setItem('kept', 'Дуэль 🚀\r\n')
    same(await open().multiGet(['kept']), [['kept', 'Дуэль 🚀\r\n']])
    same((await open().getAllKeys()).includes('kept'), true)
  },
  async 'a removed key is gone, and removing a missing one is no error'(open) {
    const records = open()
    await records.setItem('removed', 'old')
    await records.multiRemove(['removed', 'missing'])
    same(await open().multiGet(['removed']), [['removed', null]])
    same((await open().getAllKeys()).includes('removed'), false)
  },
}
