import { StorageFullError } from '../files'

/** How a browser, Android's files, SQLite and iOS each say that there is no room. */
const NO_ROOM = /QuotaExceeded|ENOSPC|No space left|SQLITE_FULL|disk is full|enough space|Code=640/i

/** Runs a write, and gives every platform's "no room" the one name. */
export async function namingFullStorage<Result>(
  write: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await write()
  } catch (cause) {
    if (!NO_ROOM.test(String(cause))) throw cause
    throw new StorageFullError('The device has no room for this.', { cause })
  }
}
