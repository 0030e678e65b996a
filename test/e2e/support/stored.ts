import { unseal } from '@modules/storage/envelope'
import { sceneRecordSchema } from '@modules/storage/sceneSchema'
import { takeSchema } from '@modules/storage/takeSchema'
import { openStoragePage } from './storagePage'

/** Reads the app's storage through a second page, so the app's own keeps running. */
async function inStorage(page, read) {
  const reader = await page.context().newPage()
  await openStoragePage(reader, new URL(page.url()).origin)
  const found = await reader.evaluate(read)
  await reader.close()
  return found
}

export const storedFiles = (page) =>
  inStorage(page, async () => {
    const files = storage.createFiles()
    return [...(await files.list('scenes')), ...(await files.list('backups'))]
  })

export async function storedRecords(page) {
  const rows = await inStorage(page, async () => {
    const records = storage.createRecords()
    return records.multiGet((await records.getAllKeys()).filter((key) => key.includes('/scene/')))
  })
  return rows.map(([, text]) => unseal(text, sceneRecordSchema).data)
}

export const storedScenes = async (page) => (await storedRecords(page)).map(({ scene }) => scene)

export async function storedTakes(page) {
  const texts = await inStorage(page, async () => {
    const files = storage.createFiles()
    const paths = (await files.list('scenes')).filter((path) => path.includes('take'))
    return Promise.all(paths.map(async (path) => new TextDecoder().decode(await files.read(path))))
  })
  return texts.map((text) => unseal(text, takeSchema).data)
}
