const DAY_MS = 24 * 60 * 60 * 1000

export interface TimeAgo {
  unit: 'today' | 'yesterday' | 'days' | 'weeks' | 'months' | 'years'
  count: number
}

const midnightBefore = (date: Date): number => new Date(date).setHours(0, 0, 0, 0)

/** By the device's calendar, so last night is yesterday. A date in the future counts as today. */
export function timeAgo(then: Date, now: Date): TimeAgo {
  // Rounded, because a day on which the clocks change has 23 or 25 hours.
  const days = Math.round((midnightBefore(now) - midnightBefore(then)) / DAY_MS)
  if (days < 1) return { unit: 'today', count: 0 }
  if (days < 2) return { unit: 'yesterday', count: 1 }
  if (days < 7) return { unit: 'days', count: days }
  if (days < 30) return { unit: 'weeks', count: Math.floor(days / 7) }
  if (days < 365) return { unit: 'months', count: Math.floor(days / 30) }
  return { unit: 'years', count: Math.floor(days / 365) }
}
