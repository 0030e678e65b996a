import { expect, test } from '@playwright/test'
import { FILES_CONTRACT } from '@test/contracts/files'
import { RECORDS_CONTRACT } from '@test/contracts/records'
import { openStoragePage, STORAGE_ORIGIN } from './support/storagePage'

test.beforeEach(({ page }) => openStoragePage(page))

for (const title of Object.keys(FILES_CONTRACT)) {
  test(`files: ${title}`, async ({ page }) => {
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Storage.overrideQuotaForOrigin', {
      origin: STORAGE_ORIGIN,
      quotaSize: 4e6,
    })
    await page.evaluate((title) => {
      const files = storage.createFiles()
      async function fillDisk(count = 0) {
        const filler = files.write(
          `filler/${count}`,
          crypto.getRandomValues(new Uint8Array(65_536))
        )
        await filler.then(() => fillDisk(count + 1), String)
      }
      return storage.FILES_CONTRACT[title]({ files, reopen: storage.createFiles, fillDisk })
    }, title)
  })
}

for (const title of Object.keys(RECORDS_CONTRACT)) {
  test(`records: ${title}`, ({ page }) =>
    page.evaluate((title) => storage.RECORDS_CONTRACT[title](storage.createRecords), title))
}

test('records: hold far more than localStorage does', async ({ page }) => {
  await page.evaluate(async () => {
    const records = storage.createRecords()
    for (let row = 0; row < 250; row++) await records.setItem(`row-${row}`, 'я'.repeat(40_000))
  })
  await page.reload()
  const lengths = await page.evaluate(async () => {
    const records = storage.createRecords()
    return (await records.multiGet(await records.getAllKeys())).map(([, value]) => value.length)
  })
  expect(lengths).toEqual(Array(250).fill(40_000))
})

test('records: keep a write made as the page closes, and forget one that was removed', async ({
  page,
}) => {
  await page.evaluate(async () => {
    const records = storage.createRecords()
    await records.setItem('kept', 'old')
    await records.setItem('removed', 'old')
    await records.multiRemove(['removed'])
    addEventListener('pagehide', async () => {
      await records.setItem('kept', 'newer')
      await records.setItem('kept', 'newest')
    })
  })
  await page.reload()
  expect(await page.evaluate(() => storage.createRecords().multiGet(['kept', 'removed']))).toEqual([
    ['kept', 'newest'],
    ['removed', null],
  ])
})
