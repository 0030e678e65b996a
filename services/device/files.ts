import { Directory, File, type FileHandle, Paths } from 'expo-file-system'
import type { FilePath, Files, FileWriter } from '../files'
import { namingFullStorage } from './storageFull'

/** Files are written here and then moved into place, so a kill never leaves half of one. */
const DRAFTS = 'drafts'

const fileAt = (path: FilePath): File => new File(Paths.document, path)
const folderAt = (path: FilePath): Directory => new Directory(Paths.document, path)

function remove(path: FilePath): void {
  for (const entry of [fileAt(path), folderAt(path)]) if (entry.exists) entry.delete()
}

function moveIntoPlace(draft: FilePath, path: FilePath): void {
  const file = fileAt(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  fileAt(draft).moveSync(file, { overwrite: true })
}

/** Runs one step of making a draft, and takes the draft away if that fails. */
async function drafting<Result>(
  draft: FilePath,
  step: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await namingFullStorage(step)
  } catch (error) {
    remove(draft)
    throw error
  }
}

async function openWriter(draft: FilePath, path: FilePath): Promise<FileWriter> {
  let handle: FileHandle | null = await drafting(draft, () => {
    folderAt(DRAFTS).create({ idempotent: true })
    // On iOS `create` hides why it failed, and `write` doesn't.
    fileAt(draft).write('')
    return fileAt(draft).open()
  })
  const close = (): void => {
    const open = handle
    handle = null
    open?.close()
  }
  return {
    write: (bytes, position) =>
      drafting(draft, () => {
        if (!handle) throw new Error(`The writer of ${path} is closed`)
        handle.offset = position
        handle.writeBytes(bytes)
      }),
    finish: () =>
      drafting(draft, () => {
        close()
        // A move deletes its target before it looks for its source.
        if (!fileAt(draft).exists) throw new Error(`The writer of ${path} is closed`)
        moveIntoPlace(draft, path)
      }),
    async abort() {
      close()
      remove(draft)
    },
  }
}

async function list(folder: FilePath): Promise<FilePath[]> {
  // Listing blocks JavaScript, so touches get a turn between folders.
  await new Promise((resolve) => setTimeout(resolve))
  const directory = folderAt(folder)
  const paths: FilePath[] = []
  for (const entry of directory.exists ? directory.list() : []) {
    const path = `${folder}/${entry.name}`
    paths.push(...(entry instanceof Directory ? await list(path) : [path]))
  }
  return paths
}

export function createFiles(): Files {
  let drafts = 0
  const newDraft = (): FilePath => `${DRAFTS}/${drafts++}`
  remove(DRAFTS)

  return {
    list,
    read: async (path) => fileAt(path).bytes(),
    openWriter: (path) => openWriter(newDraft(), path),
    remove: async (path) => remove(path),
    size: async (path) => (fileAt(path).exists ? fileAt(path).size : null),
    // iOS gives null when it can't tell.
    freeBytes: async () => Paths.availableDiskSpace ?? Infinity,

    // Through a handle, because on Android `File.write` can stop short on a full disk and not say so.
    async write(path, bytes) {
      const writer = await openWriter(newDraft(), path)
      try {
        await writer.write(bytes, 0)
        await writer.finish()
      } finally {
        await writer.abort()
      }
    },

    copy(from, to) {
      const draft = newDraft()
      return drafting(draft, async () => {
        folderAt(DRAFTS).create({ idempotent: true })
        await fileAt(from).copy(fileAt(draft))
        moveIntoPlace(draft, to)
      })
    },

    async uri(path) {
      const file = fileAt(path)
      if (!file.exists) throw new Error(`No file at ${path}`)
      return { uri: file.uri, release() {} }
    },
  }
}
