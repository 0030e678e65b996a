import { takeOf } from '@test/fixtures/takes'
import { slotAt } from '../cuts'

function changesOf(cuts) {
  const take = takeOf({}, { cuts })
  return Array.from({ length: 4000 }, (_, ms) => [ms, slotAt(take, ms)]).filter(
    ([ms, slot]) => slot !== slotAt(take, ms - 1)
  )
}

test('a cut shows at once', () => {
  const cuts = [
    { at: 1000, slot: 2 },
    { at: 1400, slot: 3 },
  ]
  expect(changesOf(cuts)).toEqual([
    [1000, 2],
    [1400, 3],
  ])
})

test('drumming on the cameras cuts under three times a second, and ends on the last one tapped', () => {
  const cuts = [2, 3, 1, 3, 2, 1].map((slot, tap) => ({ at: 1000 + tap * 110, slot }))
  expect(changesOf(cuts)).toEqual([
    [1000, 2],
    [1400, 3],
    [1800, 1],
  ])
})
