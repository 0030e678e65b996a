import type { ActEvent } from './performance'

/** A figure's mark. Its model id also names it in the script. */
export interface StoryRole {
  x: number
  y?: number
  z: number
  rotY: number
  weapon?: string
  startsOffstage?: boolean
}

/** A line by its number among the speaker's six, an action, or a place to go to. */
export type Direction = number | ActEvent['kind'] | { x: number; y?: number; z: number }

export type StoryBeat = readonly [seconds: number, who: string, direction: Direction]

/** Its title and crawl are the strings `stories.<id>.title` and `.crawl`. */
export interface Story {
  id: string
  worldId: string
  trackId: string
  cast: Readonly<Record<string, StoryRole>>
  /** Whom cameras 2 and 3 follow. With null, a camera holds everyone. */
  follow: readonly [string | null, string | null]
  script: readonly StoryBeat[]
}
