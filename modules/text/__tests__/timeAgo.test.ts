import { timeAgo } from '../timeAgo'

it.each([
  ['2027-04-02T09:00', 'today', 0],
  ['2027-04-01T00:01', 'today', 0],
  ['2027-03-31T23:59', 'yesterday', 1],
  ['2027-03-26T08:00', 'days', 6],
  ['2027-03-25T23:00', 'weeks', 1],
  ['2027-01-20T12:00', 'months', 2],
  ['2025-03-01T12:00', 'years', 2],
])('just after midnight on 1 April 2027, %s is %s (%d)', (then, unit, count) => {
  expect(timeAgo(new Date(then), new Date('2027-04-01T00:05'))).toEqual({ unit, count })
})
