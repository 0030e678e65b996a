import fc from 'fast-check'
import { RENDER_FAILURES } from '@config/types/movie'
import { duelTake } from '@test/fixtures/takes'
import { readHostMessage, readPageMessage } from '../protocol'

const message = (type, fields) => fc.record({ type: fc.constant(type), ...fields })
const pageMessages = fc.oneof(
  message('need', {
    id: fc.nat(),
    source: fc.record({ kind: fc.constant('asset'), path: fc.string() }),
  }),
  message('progress', { doneMs: fc.nat() }),
  message('chunk', { id: fc.nat(), position: fc.nat(), bytes: fc.base64String() }),
  message('done', { poster: fc.base64String() }),
  message('failure', { failure: fc.constantFrom(...RENDER_FAILURES), detail: fc.string() })
)
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 })

test('a whole message is read as it was sent', () => {
  holds(pageMessages, (sent) => expect(readPageMessage(JSON.stringify(sent))).toEqual(sent))
  const job = { type: 'job', take: duelTake() }
  expect(readHostMessage(JSON.stringify(job))).toEqual(job)
})

test('a message that is cut off, or has a field missing or of the wrong kind, is refused', () => {
  holds(pageMessages, fc.nat(), fc.constantFrom(undefined, null, -1, []), (sent, at, wrong) => {
    const text = JSON.stringify(sent)
    const fields = Object.keys(sent)
    expect(readPageMessage(text.slice(0, at % text.length))).toBeNull()
    expect(
      readPageMessage(JSON.stringify({ ...sent, [fields[at % fields.length]]: wrong }))
    ).toBeNull()
  })
})

test('anything else is refused without throwing', () => {
  holds(fc.oneof(fc.anything(), fc.json()), (junk) => {
    expect([readPageMessage(junk), readHostMessage(junk)]).toEqual([null, null])
  })
})
