export interface Timed {
  at: number
}

/** How many events of a track are at or before `ms`. */
export function countUntil(track: readonly Timed[], ms: number): number {
  let low = 0
  let high = track.length
  while (low < high) {
    const middle = (low + high) >>> 1
    if (track[middle].at <= ms) low = middle + 1
    else high = middle
  }
  return low
}

export function withEvent<Event extends Timed>(track: readonly Event[], event: Event): Event[] {
  const index = countUntil(track, event.at)
  return [...track.slice(0, index), event, ...track.slice(index)]
}

/** When two versions of a track first part ways. Events never change, so identity tells. */
export function firstDifference(
  before: readonly Timed[] = [],
  after: readonly Timed[] = []
): number {
  if (before === after) return Infinity
  let index = 0
  while (index < before.length && before[index] === after[index]) index++
  return Math.min(before[index]?.at ?? Infinity, after[index]?.at ?? Infinity)
}
