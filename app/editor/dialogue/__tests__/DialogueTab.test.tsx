import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { MAX_CUES } from '@config/limits'
import en from '@config/locales/en.json'
import { encodeWav } from '@modules/sound/wav'
import { productsBought, productsRestored } from '@state/slices/packSlice'
import { editScene } from '@state/workflows/editing'
import { speaking, voiceClip } from '@test/fixtures/clips'
import { tone } from '@test/fixtures/signals'
import { filmCue } from '@test/fixtures/takes'
import { openEditor } from '@test/openEditor'
import { press } from '@test/renderApp'

const CLIP = voiceClip('a')

async function openDialogue(fields) {
  const app = await openEditor(fields)
  await press('Dialogue', 'tab')
  const speech = () => app.services.speaker.played.filter(({ bus }) => bus === 'speech')
  return { ...app, speech }
}

test('with nobody on the stage it says what to do first', async () => {
  await openDialogue({ placements: [] })
  expect(screen.getByText(en.dialogue.noCast)).toBeOnTheScreen()
})

test('a film line goes to the chosen character, who says it until the tab is left', async () => {
  const { scene, speech } = await openDialogue()
  await press('Morva', 'radio')
  await press(`Add: ${en.lines['morva-1']}`)
  expect(scene().cues).toMatchObject([{ placementId: 'villain', filmLineId: 'morva-1' }])
  expect(speech()).toMatchObject([{ sound: 'lines/en/morva-1.m4a', stopped: false }])
  await press('Music', 'tab')
  expect(speech()).toMatchObject([{ stopped: true }])
})

test('lines are reordered and deleted, and can wait for Next line', async () => {
  const { scene } = await openDialogue({
    cues: [filmCue(0, 'hero', 'tavi-1'), filmCue(1, 'villain', 'morva-1')],
    captionsEnabled: false,
  })
  await press('In scene 2/30', 'radio')
  const handle = screen.getAllByRole('adjustable').at(-1)
  await act(async () =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } })
  )
  expect(scene().cues.map(({ filmLineId }) => filmLineId)).toEqual(['morva-1', 'tavi-1'])
  await press(`Delete: ${en.lines['morva-1']}`)
  await press('When I tap Next line', 'radio')
  await press('Captions', 'switch')
  expect(scene()).toMatchObject({
    cues: [{ filmLineId: 'tavi-1', order: 0 }],
    cueMode: 'manual',
    captionsEnabled: true,
  })
})

test.each([`Add: ${en.lines['tavi-1']}`, 'Record a line'])(
  'in a full scene, “%s” says so',
  async (control) => {
    const { scene } = await openDialogue({
      cues: Array.from({ length: MAX_CUES }, (_, order) => filmCue(order, 'hero', 'tavi-2')),
    })
    await press(control)
    expect(await screen.findByText(/all the lines a scene can hold: 30/)).toBeOnTheScreen()
    expect(scene().cues).toHaveLength(MAX_CUES)
  }
)

test('any character can speak a recording, and its voice and caption can change', async () => {
  const { scene, services, speech } = await openDialogue(speaking(CLIP))
  await services.files.write(
    CLIP.filePath,
    encodeWav({ samples: tone(300, 1, 24_000), sampleRate: 24_000 })
  )
  await press('Morva', 'radio')
  await press('Mine', 'radio')
  await press('Add: My voice 1')
  expect(scene().cues.map(({ placementId }) => placementId)).toEqual(['hero', 'villain'])

  await press('Change: My voice 1')
  await press('Trooper', 'radio')
  await waitFor(() => expect(speech()).toHaveLength(2))
  expect(speech()[1].sound.length).toBeGreaterThan(speech()[0].sound.length)
  fireEvent.changeText(screen.getByLabelText('What you said'), ' Halt! $t(common.back) <b> ')
  expect(scene().clips).toEqual([
    { ...CLIP, filter: 'trooper', caption: 'Halt! $t(common.back) <b>' },
  ])

  await press('Delete')
  expect(scene()).toMatchObject({ clips: [], cues: [] })
  await press('Undo')
  expect(scene().cues).toHaveLength(2)
  expect(await screen.findByLabelText('Add: Halt! $t(common.back) <b>')).toBeOnTheScreen()
})

test('previewing a recording whose file is gone says so', async () => {
  await openDialogue(speaking(CLIP))
  await press('Mine', 'radio')
  await press('Preview: My voice 1')
  expect(await screen.findByText(en.sound.unplayable)).toBeOnTheScreen()
})

test('in a read-only scene lines can be heard but not changed', async () => {
  const { store, scene, speech } = await openDialogue()
  await act(async () => {
    store.dispatch(productsBought(['scenonaut.pack.eclipse']))
    store.dispatch(editScene(scene().id, (before) => ({ ...before, trackId: 'dark-sun' })))
    store.dispatch(productsRestored([]))
  })
  expect(screen.getByLabelText('Record a line')).toBeDisabled()
  expect(screen.getByLabelText(`Add: ${en.lines['tavi-1']}`)).toBeDisabled()
  await press(`Preview: ${en.lines['tavi-1']}`)
  expect(speech()).toHaveLength(1)
})
