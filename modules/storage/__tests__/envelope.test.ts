import fc from 'fast-check'
import { duelTake } from '@test/fixtures/takes'
import { seal, unseal } from '../envelope'
import { takeSchema } from '../takeSchema'

const take = duelTake()
const sealed = seal(take)

it('gives back what was sealed', () => {
  expect(unseal(sealed, takeSchema)).toEqual({ data: take })
})

it('calls a later format newer, whatever it holds', () => {
  expect(unseal('{"format":2,"reel":[]}', takeSchema)).toEqual({ problem: 'newer' })
})

it('calls any other text damaged, and any take that is cut short', () => {
  const cutShort = fc.nat(sealed.length - 1).map((length) => sealed.slice(0, length))
  fc.assert(
    fc.property(fc.oneof(cutShort, fc.json(), fc.string({ unit: 'binary' })), (text) => {
      expect(unseal(text, takeSchema)).toEqual({ problem: 'damaged' })
    }),
    { seed: 1, numRuns: 500 }
  )
})
