const MEGABYTE = 1024 * 1024
const CURSOR_WINDOW_BYTES = 2 * MEGABYTE
const PAGE_BYTES = 4096

const pagesOf = (value = '') => Math.ceil(Buffer.byteLength(value) / PAGE_BYTES) * PAGE_BYTES

/**
 * AsyncStorage with the limits of its Android source: the database stops at a size that the build
 * sets, and a row too large for a cursor is written but then fails every read that includes it.
 */
export const androidAsyncStorage = {
  rows: new Map<string, string>(),
  megabytes: 6,
  usedBytes: 0,

  reset(megabytes = 6) {
    Object.assign(this, { megabytes, rows: new Map(), usedBytes: 0 })
  },

  async getAllKeys() {
    return [...this.rows.keys()]
  },

  async multiGet(keys: readonly string[]) {
    if (keys.some((key) => pagesOf(this.rows.get(key)) > CURSOR_WINDOW_BYTES)) {
      throw new Error('Row too big to fit into CursorWindow requiredPos=0, totalRows=1')
    }
    return keys.map((key) => [key, this.rows.get(key) ?? null])
  },

  async setItem(key: string, value: string) {
    const usedBytes = this.usedBytes - pagesOf(this.rows.get(key)) + pagesOf(value)
    if (usedBytes > this.megabytes * MEGABYTE) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)')
    }
    this.usedBytes = usedBytes
    this.rows.set(key, value)
  },

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      this.usedBytes -= pagesOf(this.rows.get(key))
      this.rows.delete(key)
    }
  },
}
