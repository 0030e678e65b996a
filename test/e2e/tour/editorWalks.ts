import type { Scene } from '@config/types/scene'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import { button } from '../support/app'
import { openStoredScene, openTab } from '../support/editor'
import { choice } from '../support/performing'
import type { Guide } from './guide'
import { storeLibrary } from './library'

async function openScene({ page, origin, text }: Guide, fields: Partial<Scene>) {
  await openStoredScene(page, origin, takeOf(fields).scene)
  await page.locator('canvas').first().waitFor()
  await page.getByText(text.stageView.loading).waitFor({ state: 'hidden' })
}

async function openEditor(guide: Guide) {
  const title = await storeLibrary(guide, 1)
  await guide.page.goto('/')
  await button(guide.page, title).click()
}

async function titles(guide: Guide) {
  const { page, text, stop } = guide
  await openEditor(guide)
  await page.getByRole('tab', { name: text.editor.tabs.Titles }).click()
  await stop('titles-crawl')
  await page.getByRole('textbox').last().click()
  await stop('titles-crawl-typing', { isTyping: true })
  await page.getByRole('radio', { name: text.titleEditor.credits }).click()
  await stop('titles-credits')
  await page.getByRole('textbox').last().click()
  await stop('titles-credits-typing', { isTyping: true })
}

async function stage(guide: Guide) {
  const { page, text, stop, tap, visit } = guide
  await openEditor(guide)
  for (const [tab, name] of Object.entries(text.editor.tabs)) {
    if (tab === 'Titles') continue
    await page.getByRole('tab', { name }).click()
    await page.getByText(text.stageView.loading).waitFor({ state: 'hidden' })
    await stop(`editor-${tab.toLowerCase()}`)
  }
  await button(page, text.editor.play).click()
  await button(page, text.perform.nextLine).waitFor()
  await tap(text.actions.swing)
  await visit('play', text.perform.pause)
  await visit('record-question', `${text.perform.record}$`)
  await visit('record', text.perform.withMoves)
}

async function staging(guide: Guide) {
  const { text, stop, visit } = guide
  await openScene(guide, { placements: [] })
  await stop('editor-empty')
  await visit('editor-stories', text.starters.offer, text.common.close)
  await visit('editor-handles', text.models.tavi)
  await openScene(guide, {
    id: 'locked',
    title: 'Lost',
    worldId: 'sky-reef',
    placements: DUELLISTS,
  })
  await stop('editor-read-only')
}

function plugInMicrophone() {
  navigator.mediaDevices.getUserMedia = async () => {
    const audio = new AudioContext()
    const [tone, microphone] = [audio.createOscillator(), audio.createMediaStreamDestination()]
    tone.connect(microphone)
    tone.start()
    return microphone.stream
  }
}

async function voice(guide: Guide) {
  const { page, text, stop, tap, visit } = guide
  async function holdUntil(words: string | RegExp) {
    await button(page, text.recorder.hold).hover()
    await page.mouse.down()
    await page.getByText(words).waitFor()
    await page.mouse.up()
  }
  await page.context().grantPermissions(['microphone'])
  await openScene(guide, { placements: DUELLISTS })
  await openTab(page, text.editor.tabs.Dialogue)
  await visit('recorder', text.dialogue.record)
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'))
  })
  await holdUntil(text.recorder.missing)
  await stop('recorder-help')

  await page.evaluate(plugInMicrophone)
  await tap(text.recorder.tryAgain)
  await holdUntil(/^0:0[1-9]$/)
  await visit('recorder-take', `${text.sound.preview}$`, text.common.save)
  await choice(page, text.dialogue.myLines).click()
  await visit('editor-clip', text.dialogue.changeOf, text.common.done)
  await page.getByRole('radio', { name: '1/30' }).click()
  await stop('editor-cues')
}

async function fullDisk(guide: Guide) {
  const { page, text, stop, tap } = guide
  await openScene(guide, { placements: DUELLISTS })
  await page.evaluate('navigator.storage.estimate = async () => ({ quota: 0 })')
  await tap(`${text.editor.record}$`)
  await page.getByText(text.perform.noRoomTitle).waitFor()
  await stop('record-no-room')

  await page.evaluate('delete navigator.storage.estimate')
  await tap(text.common.ok, `${text.editor.record}$`)
  await button(page, text.perform.stop).waitFor()
  await tap(text.actions.swing)
  await stop('record-action')
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError')
    }
  })
  await tap(text.perform.stop)
  await page.getByText(text.perform.unsavedTitle).waitFor()
  await stop('record-unsaved')

  await tap(text.perform.throwAway)
  await button(page, text.editor.play).click()
  await button(page, text.perform.pause).waitFor()
  await tap(text.actions.swing, text.common.back)
  await page.getByText(text.perform.unsavedMovesTitle).waitFor()
  await stop('play-unsaved')
}

export const EDITOR_WALKS = { titles, stage, staging, voice, fullDisk }
