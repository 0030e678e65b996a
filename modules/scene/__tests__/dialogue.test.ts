import { speaking, voiceClip } from '@test/fixtures/clips'
import { DUELLISTS, takeOf } from '@test/fixtures/takes'
import {
  addCue,
  changeClip,
  filmLine,
  moveCue,
  removeClip,
  removeCue,
  voiceLine,
} from '../dialogue'

const { scene } = takeOf({ placements: DUELLISTS, ...speaking(voiceClip('a'), voiceClip('b')) })
const orderOf = ({ cues }) => cues.map(({ id, order }) => `${order}:${id}`)

test('a new cue goes last', () => {
  expect(orderOf(addCue(scene, 'new', 'hero', filmLine('tavi-1')))).toEqual([
    '0:cue-0',
    '1:cue-1',
    '2:new',
  ])
})

test('deleting a cue renumbers the rest and keeps its recording', () => {
  const edited = removeCue(scene, 'cue-0')
  expect(orderOf(edited)).toEqual(['0:cue-1'])
  expect(edited.clips).toHaveLength(2)
})

test('moving a cue renumbers them all and clears their timings', () => {
  const timed = { ...scene, cues: scene.cues.map((cue) => ({ ...cue, notBeforeMs: 5000 })) }
  const moved = moveCue(timed, 1, 0)
  expect(orderOf(moved)).toEqual(['0:cue-1', '1:cue-0'])
  expect(moved.cues.map(({ notBeforeMs }) => notBeforeMs)).toEqual([0, 0])
  expect(moveCue(timed, 1, 1)).toBe(timed)
  expect(moveCue(timed, 1, 2)).toBe(timed)
})

test('deleting a recording takes every cue that speaks it', () => {
  const edited = removeClip(addCue(scene, 'echo', 'villain', voiceLine('a')), 'a')
  expect(orderOf(edited)).toEqual(['0:cue-1'])
  expect(edited.clips).toEqual([voiceClip('b')])
})

test('a new filter leaves the raw file as it is', () => {
  expect(changeClip(scene, 'a', { filter: 'pilot' }).clips).toEqual([
    voiceClip('a', { filter: 'pilot' }),
    voiceClip('b'),
  ])
})
