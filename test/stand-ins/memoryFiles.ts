import { type Files, StorageFullError } from '@services/files'

export interface MemoryFiles extends Files {
  contents: Map<string, Uint8Array>
  /** A write of more bytes than this is refused. */
  setFreeBytes(bytes: number): void
}

export function withBytesAt(file: Uint8Array, bytes: Uint8Array, position: number) {
  const grown = new Uint8Array(Math.max(file.length, position + bytes.length))
  grown.set(file)
  grown.set(bytes, position)
  return grown
}

export function createMemoryFiles(contents = new Map<string, Uint8Array>()): MemoryFiles {
  let free = 8 * 1024 ** 3

  const below = (folder: string) =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`))

  function existing(path: string) {
    const bytes = contents.get(path)
    if (!bytes) throw new Error(`No file at ${path}`)
    return bytes
  }

  function fitting(bytes: Uint8Array) {
    if (bytes.length > free) throw new StorageFullError()
    return new Uint8Array(bytes)
  }

  return {
    contents,
    setFreeBytes: (bytes) => void (free = bytes),
    freeBytes: async () => free,
    read: async (path) => new Uint8Array(existing(path)),
    write: async (path, bytes) => void contents.set(path, fitting(bytes)),
    copy: async (from, to) => void contents.set(to, fitting(existing(from))),
    size: async (path) => contents.get(path)?.length ?? null,
    list: async (folder) => below(folder),
    remove: async (path) => [path, ...below(path)].forEach((found) => contents.delete(found)),
    async uri(path) {
      existing(path)
      return { uri: `memory:///${path}`, release() {} }
    },
    async openWriter(path) {
      let written: Uint8Array | null = new Uint8Array()
      const soFar = () => {
        if (!written) throw new Error(`The writer of ${path} is closed`)
        return written
      }
      return {
        write: async (bytes, position) =>
          void (written = fitting(withBytesAt(soFar(), bytes, position))),
        async finish() {
          contents.set(path, soFar())
          written = null
        },
        abort: async () => void (written = null),
      }
    },
  }
}
