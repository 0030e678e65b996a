import { type Files, StorageFullError } from '@services/files'

export interface FilesUnderTest {
  files: Files
  /** From now on there is room for a few bytes, and not for a megabyte. */
  fillDisk(): void | Promise<void>
  /** The same storage, as the app finds it at its next launch. */
  reopen(): Files
}

// The suite also runs inside a browser page, where there is no `expect`.
export function same(actual: unknown, expected: unknown) {
  const [got, wanted] = [actual, expected].map((value) => JSON.stringify(value))
  if (got !== wanted) throw new Error(`Expected ${wanted}, got ${got}`)
}

async function failure(work: Promise<unknown>) {
  return work.then(
    () => Promise.reject(new Error('Expected a rejection')),
    (error: unknown) => error
  )
}

const bytes = (...values: number[]) => new Uint8Array(values)
const read = async (files: Files, path: string) => [...(await files.read(path))]
const list = async (files: Files, folder: string) => (await files.list(folder)).sort()
// Random, so that a store which compresses can't make it fit.
const tooMuch = () => new Uint8Array(2_000_000).map(() => Math.random() * 256)

/** What every implementation of `Files` does, by the title of each test. */
export const FILES_CONTRACT: Record<string, (subject: FilesUnderTest) => Promise<void>> = {
  async 'writes into new folders, and reads it back after a restart'({ files, reopen }) {
    await files.write('a/b/c.wav', bytes(1, 2, 255))
    same(await read(reopen(), 'a/b/c.wav'), [1, 2, 255])
    same(await files.size('a/b/c.wav'), 3)
  },

  async 'replaces a file with a shorter or an empty one'({ files }) {
    await files.write('a/f', bytes(1, 2, 3))
    await files.write('a/f', bytes(9))
    same(await read(files, 'a/f'), [9])
    await files.write('a/f', bytes())
    same(await files.size('a/f'), 0)
  },

  async 'writes only the viewed part of a buffer'({ files }) {
    await files.write('a/f', bytes(1, 2, 3, 4).subarray(1, 3))
    same(await read(files, 'a/f'), [2, 3])
  },

  async 'knows that a file is missing'({ files }) {
    await failure(files.read('a/none'))
    await failure(files.uri('a/none'))
    await failure(files.copy('a/none', 'a/copy'))
    await files.remove('a/none')
    same([await files.size('a/none'), await files.list('a')], [null, []])
  },

  async 'makes a copy that outlives its original'({ files }) {
    await files.write('a/f', bytes(7, 8))
    await files.copy('a/f', 'b/c/f')
    await files.remove('a/f')
    same([await read(files, 'b/c/f'), await files.size('a/f')], [[7, 8], null])
  },

  async 'lists and removes a folder, and not one whose name starts alike'({ files }) {
    for (const path of ['s/1/f', 's/1/deep/g', 's/10/f']) await files.write(path, bytes(1))
    same(await list(files, 's/1'), ['s/1/deep/g', 's/1/f'])
    await files.remove('s/1')
    same(await list(files, 's'), ['s/10/f'])
  },

  async 'keeps writes apart that run at the same time'({ files }) {
    await Promise.all([1, 2, 3].map((n) => files.write(`a/${n}`, bytes(n))))
    same(await Promise.all([1, 2, 3].map((n) => read(files, `a/${n}`))), [[1], [2], [3]])
  },

  async 'writes in pieces, backwards too, and shows nothing until the end'({ files }) {
    const writer = await files.openWriter('a/m.mp4')
    await writer.write(bytes(1, 1, 1), 0)
    await writer.write(bytes(5, 6), 4)
    await writer.write(bytes(2), 1)
    same(await files.list('a'), [])
    await writer.finish()
    await writer.abort()
    same(await read(files, 'a/m.mp4'), [1, 2, 1, 0, 5, 6])
  },

  async 'leaves the earlier file when a writer is aborted'({ files }) {
    await files.write('a/m.mp4', bytes(1))
    const writer = await files.openWriter('a/m.mp4')
    await writer.write(bytes(2, 2), 0)
    await writer.abort()
    await writer.abort()
    await failure(writer.write(bytes(3), 2))
    await failure(writer.finish())
    same(await read(files, 'a/m.mp4'), [1])
  },

  async 'shows nothing of a writer that the app died under'({ files, reopen }) {
    await (await files.openWriter('a/m.mp4')).write(bytes(1), 0)
    same(await reopen().list('a'), [])
  },

  async 'says that the disk is full at every kind of write, and loses nothing'(subject) {
    const { files } = subject
    await files.write('a/big', tooMuch())
    await files.write('a/f', bytes(1))
    await subject.fillDisk()
    const writer = await files.openWriter('a/f')
    const errors = [
      await failure(files.write('a/f', tooMuch())),
      await failure(files.copy('a/big', 'a/f')),
      await failure(writer.write(tooMuch(), 0).then(() => writer.finish())),
    ]
    await writer.abort()
    same(
      errors.map((error) => error instanceof StorageFullError || String(error)),
      [true, true, true]
    )
    same([await read(files, 'a/f'), await list(files, 'a')], [[1], ['a/big', 'a/f']])
    await files.remove('a/big')
    same(await list(files, 'a'), ['a/f'])
  },

  async 'gives an address for a file, and the free space'({ files }) {
    await files.write('a/p.jpg', bytes(1))
    const { uri, release } = await files.uri('a/p.jpg')
    same([/^[a-z]+:.+/.test(uri), (await files.freeBytes()) > 0], [true, true])
    release()
  },
}
