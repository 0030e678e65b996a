import type { Archive, RecordName } from './archive'

const REST_MS = 300

export interface Autosave {
  /** Writes at once after a quiet spell, and otherwise when the rest is over. The newest wins. */
  schedule(name: RecordName, data: unknown): void
  /** Writes all that is waiting, failed writes included. Never rejects. */
  flush(): Promise<void>
  /** Flushes, and resolves to whether this record as it stands at the call is stored. */
  confirm(name: RecordName): Promise<boolean>
}

/** One write runs at a time, so a deletion can't be overtaken by an older save. */
export function createAutosave(archive: Archive, onFailure: (error: unknown) => void): Autosave {
  const waiting = new Map<RecordName, unknown>()
  const failing = new Set<RecordName>()
  let writing = Promise.resolve()
  let isResting = false
  let hasNews = false

  async function writeWaiting(): Promise<void> {
    for (const name of [...waiting.keys()]) {
      const data = waiting.get(name)
      try {
        await archive.write(name, data)
        if (waiting.get(name) === data) waiting.delete(name)
        failing.delete(name)
      } catch (error) {
        failing.add(name)
        onFailure(error)
      }
    }
  }

  function flush(): Promise<void> {
    hasNews = false
    writing = writing.then(writeWaiting)
    return writing
  }

  function writeThenRest(): void {
    isResting = hasNews
    if (!hasNews) return
    void flush()
    setTimeout(writeThenRest, REST_MS)
  }

  return {
    flush,
    schedule(name, data) {
      waiting.set(name, data)
      hasNews = true
      if (!isResting) writeThenRest()
    },
    async confirm(name) {
      await flush()
      return !failing.has(name)
    },
  }
}
