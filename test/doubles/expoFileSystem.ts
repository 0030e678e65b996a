import { Platform } from 'react-native'
import { withBytesAt } from '@test/stand-ins/memoryFiles'

/**
 * The part of expo-file-system that the app uses, with the failures of its Swift and Kotlin source:
 * nothing makes a missing folder unasked, a move deletes its target first, a full disk leaves half a
 * file, and on Android `File.write` then doesn't even throw.
 */
export const disk = {
  documents: '',
  files: new Map<string, Uint8Array>(),
  folders: new Set<string>(),
  freeBytes: 0,
  openHandles: 0,

  reset() {
    disk.documents = 'file:///containers/first/Documents'
    disk.files = new Map()
    disk.folders = new Set([disk.documents])
    disk.freeBytes = 1024 ** 3
    disk.openHandles = 0
  },

  /** What iOS does when the app is updated. */
  moveDocuments(to: string) {
    const moved = (uri: string) => uri.replace(disk.documents, to)
    disk.files = new Map([...disk.files].map(([uri, bytes]) => [moved(uri), bytes]))
    disk.folders = new Set([...disk.folders].map(moved))
    disk.documents = to
  },
}
disk.reset()

const NO_ROOM = {
  ios: 'The file couldn’t be saved because there isn’t enough space.',
  android: "Unable to write to a file handle: 'write failed: ENOSPC (No space left on device)'",
}

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'))

function needFolder(uri: string) {
  if (!disk.folders.has(uri)) throw new Error(`The folder ${uri} doesn’t exist.`)
}

function needFile(uri: string) {
  const bytes = disk.files.get(uri)
  if (!bytes) throw new Error(`The file ${uri} doesn’t exist.`)
  return bytes
}

/** Writes as much as fits, and says whether that was all. */
function store(uri: string, bytes: Uint8Array) {
  needFolder(parentOf(uri))
  disk.files.set(uri, bytes.slice(0, disk.freeBytes))
  return bytes.length <= disk.freeBytes
}

function storeOrThrow(uri: string, bytes: Uint8Array) {
  if (!store(uri, bytes)) throw new Error(Platform.select(NO_ROOM))
}

class Entry {
  uri: string

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/')
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1)
  }

  get parentDirectory(): Directory {
    return new Directory(parentOf(this.uri))
  }
}

export class Directory extends Entry {
  get exists() {
    return disk.folders.has(this.uri)
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return
    if (this.exists) throw new Error('Unable to create file or directory: it already exists')
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true })
    needFolder(parentOf(this.uri))
    disk.folders.add(this.uri)
  }

  list() {
    needFolder(this.uri)
    const inside = (uris: Iterable<string>) => [...uris].filter((uri) => parentOf(uri) === this.uri)
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ]
  }

  delete() {
    for (const entry of this.list()) entry.delete()
    disk.folders.delete(this.uri)
  }
}

export class File extends Entry {
  get exists() {
    return disk.files.has(this.uri)
  }

  get size() {
    return disk.files.get(this.uri)?.length ?? Platform.select({ ios: null, android: 0 })
  }

  async bytes() {
    return needFile(this.uri).slice()
  }

  write(content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    if (Platform.OS === 'android') store(this.uri, bytes)
    else storeOrThrow(this.uri, bytes)
  }

  delete() {
    needFile(this.uri)
    disk.files.delete(this.uri)
  }

  async copy(to: File) {
    if (to.exists) throw new Error('Destination already exists')
    storeOrThrow(to.uri, needFile(this.uri))
  }

  moveSync(to: File, { overwrite = false } = {}) {
    needFolder(parentOf(to.uri))
    if (to.exists && !overwrite) throw new Error('Destination already exists')
    disk.files.delete(to.uri)
    disk.files.set(to.uri, needFile(this.uri))
    this.delete()
    this.uri = to.uri
  }

  open() {
    const { uri } = this
    needFile(uri)
    disk.openHandles++
    let isOpen = true
    return {
      offset: 0,
      writeBytes(bytes: Uint8Array) {
        if (!isOpen) throw new Error('file handle is closed')
        storeOrThrow(uri, withBytesAt(needFile(uri), bytes, this.offset))
        this.offset += bytes.length
      },
      close() {
        if (isOpen) disk.openHandles--
        isOpen = false
      },
    }
  }
}

export const Paths = {
  get document() {
    return new Directory(disk.documents)
  },
  get availableDiskSpace() {
    return disk.freeBytes
  },
}
