import { createStore, get, promisifyRequest, set } from 'idb-keyval'
import type { FilePath, Files } from '../files'
import { namingFullStorage } from './storageFull'

const MEDIA_TYPES: Partial<Record<string, string>> = {
  mp4: 'video/mp4',
  jpg: 'image/jpeg',
  wav: 'audio/wav',
}

const below = (folder: FilePath): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`)

/**
 * A file is one IndexedDB value, so a write happens whole or not at all. The values are buffers,
 * because Safari refuses to store blobs in a private window.
 */
export function createFiles(): Files {
  const store = createStore('scenonaut-files', 'files')

  async function existing(path: FilePath): Promise<ArrayBuffer> {
    const buffer = await get<ArrayBuffer>(path, store)
    if (!buffer) throw new Error(`No file at ${path}`)
    return buffer
  }

  const put = (path: FilePath, buffer: ArrayBuffer): Promise<void> =>
    namingFullStorage(() => set(path, buffer, store))

  return {
    read: async (path) => new Uint8Array(await existing(path)),
    write: (path, bytes) => put(path, bytes.slice().buffer),
    copy: async (from, to) => put(to, await existing(from)),
    size: async (path) => (await get<ArrayBuffer>(path, store))?.byteLength ?? null,

    async openWriter(path) {
      // The browser keeps a blob's pieces outside the page's memory, and slicing copies nothing.
      let written: Blob | null = new Blob()
      const soFar = (): Blob => {
        if (!written) throw new Error(`The writer of ${path} is closed`)
        return written
      }
      return {
        async write(bytes, position) {
          const blob = soFar()
          const gap = new Uint8Array(Math.max(0, position - blob.size))
          const rest = blob.slice(position + bytes.length)
          written = new Blob([blob.slice(0, position), gap, bytes.slice(), rest])
        },
        async finish() {
          const buffer = await soFar().arrayBuffer()
          if (written) await put(path, buffer)
          written = null
        },
        async abort() {
          written = null
        },
      }
    },

    remove: (path) =>
      store('readwrite', (files) => {
        files.delete(path)
        files.delete(below(path))
        return promisifyRequest(files.transaction)
      }),

    list: (folder) =>
      store('readonly', async (files) =>
        (await promisifyRequest(files.getAllKeys(below(folder)))).map(String)
      ),

    async uri(path) {
      const type = MEDIA_TYPES[path.slice(path.lastIndexOf('.') + 1)]
      const uri = URL.createObjectURL(new Blob([await existing(path)], { type }))
      return { uri, release: () => URL.revokeObjectURL(uri) }
    },

    async freeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },
  }
}
