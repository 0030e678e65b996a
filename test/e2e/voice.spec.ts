import { mkdirSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { rootMeanSquare } from '@modules/sound/envelope'
import { encodeWav } from '@modules/sound/wav'
import { depthAt, whiteNoise } from '@test/fixtures/signals'
import { mark, takeOf } from '@test/fixtures/takes'
import { chromiumOptions } from '@tools/chromium'
import { button, expect, test } from './support/app'
import { openStoredScene, openTab } from './support/editor'
import { loudestSecond, tapLoudspeakers } from './support/listening'
import { decodeMovie, SOUND_RATE } from './support/movies'
import { choice } from './support/performing'

// Noise holds every pitch, so whatever comes out shows the filter's shape.
const MICROPHONE_WAV = path.resolve('out/microphone.wav')

test.use({
  viewport: { width: 360, height: 640 },
  permissions: ['microphone'],
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${MICROPHONE_WAV}`,
  ]),
})

test.beforeAll(() => {
  mkdirSync(path.dirname(MICROPHONE_WAV), { recursive: true })
  writeFileSync(MICROPHONE_WAV, encodeWav({ samples: whiteNoise(5, 48_000), sampleRate: 48_000 }))
})

async function openRecorder(page, origin) {
  const { scene } = takeOf({
    placements: [mark('hero', 'tavi', { x: -4 }), mark('villain', 'morva', { x: 4 })],
  })
  await openStoredScene(page, origin, scene)
  await openTab(page, 'Dialogue')
  await choice(page, 'Morva').click()
  await expect(choice(page, 'Morva')).toBeChecked()
  await button(page, 'Record a line').click()
}

function expectRadioBand(sound) {
  const second = loudestSecond(sound)
  expect(rootMeanSquare(second)).toBeGreaterThan(0.05)
  expect(depthAt(second, sound.sampleRate, 100)).toBeGreaterThan(30)
  expect(depthAt(second, sound.sampleRate, 6000)).toBeGreaterThan(24)
}

test('acceptance 4: a pilot line sounds filtered in Play, and from its speaker in the movie', async ({
  page,
  baseURL,
}) => {
  test.slow()
  const loudspeakers = await tapLoudspeakers(page)
  await openRecorder(page, baseURL)
  await button(page, 'Hold to talk').hover()
  await page.mouse.down()
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[3-9]|1)/)
  await page.mouse.up()

  await expect(button(page, 'Preview')).toBeEnabled()
  await loudspeakers.forget()
  await button(page, 'Preview').click()
  await expect.poll(loudspeakers.secondsOfSound).toBeGreaterThan(1.5)
  const raw = await loudspeakers.heard()
  for (const hz of [100, 6000])
    expect(depthAt(loudestSecond(raw), raw.sampleRate, hz)).toBeLessThan(8)

  await choice(page, 'Pilot').click()
  await button(page, 'Save').click()
  await expect(choice(page, 'In scene 1/30')).toBeChecked()

  await button(page, 'Play').click()
  await loudspeakers.forget()
  await expect.poll(loudspeakers.secondsOfSound).toBeGreaterThan(1.5)
  expectRadioBand(await loudspeakers.heard())

  await button(page, 'Back').click()
  await expect(page.getByText('Rehearsal')).toBeHidden()
  await button(page, 'Record').click()
  await page.getByLabel(/^Filmed: 0:(0[2-9]|[1-5])/).waitFor()
  await button(page, 'Stop').click()
  const { left, right } = await decodeMovie(page)
  expectRadioBand({ samples: right, sampleRate: SOUND_RATE })
  // Morva stands at the far right, where the left side keeps 40% of her voice.
  expect(rootMeanSquare(left) / rootMeanSquare(right)).toBeCloseTo(0.4, 1)
})

test('acceptance 5: a quick tap says Too short and saves no clip', async ({ page, baseURL }) => {
  await openRecorder(page, baseURL)
  await button(page, 'Hold to talk').click()
  await expect(page.getByText('Too short – hold to talk')).toBeVisible()
  await expect(button(page, 'Save')).toBeDisabled()
  await button(page, 'Close').click()
  await expect(choice(page, 'In scene 0/30')).toBeVisible()
  await expect(choice(page, 'Mine')).toBeHidden()
})

test('holding the space bar records too', async ({ page, baseURL }) => {
  await openRecorder(page, baseURL)
  await button(page, 'Hold to talk').focus()
  await page.keyboard.down('Space')
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/)
  await page.keyboard.up('Space')
  await button(page, 'Save').click()
  await expect(page.getByText(/^Own voice · 0:0/)).toBeVisible()
})

test.describe('with the microphone denied', () => {
  test.use({ permissions: [] })

  test('acceptance 6: the recorder explains, and Open settings shows how to allow it', async ({
    page,
    baseURL,
    context,
  }) => {
    await openRecorder(page, baseURL)
    await expect(page.getByText('Scenonaut needs the microphone')).toBeVisible()
    await button(page, 'Open settings').click()
    await expect(page.getByText('beside the web address')).toBeVisible()
    await context.grantPermissions(['microphone'])
    await button(page, 'Try again').click()
    await expect(button(page, 'Hold to talk')).toBeVisible()
  })
})
