export const MAX_SCENES = 250
export const MAX_PLACEMENTS = 12
export const MAX_CUES = 30
export const MAX_CREDIT_ROWS = 20

/** Text limits, in characters as a person sees them. */
export const TEXT_LIMITS = {
  title: 40,
  episode: 40,
  heading: 40,
  body: 600,
  role: 40,
  name: 40,
  caption: 80,
} as const

export const MIN_SCALE = 0.5
export const MAX_SCALE = 2

export const MIN_CLIP_MS = 500
export const MAX_CLIP_MS = 15_000

export const MIN_ACTION_MS = 2_000
export const MAX_MOVIE_MS = 180_000
export const MIN_FREE_BYTES = 200 * 1024 * 1024

/** Figures stay on this disc, in metres. */
export const FLOOR_RADIUS = 5.2
/** The heights at which a ship can be placed or flown. */
export const SHIP_HEIGHT = { min: 0.8, usual: 3, max: 5 } as const

/** Every world keeps this volume clear of scenery, and is complete from anywhere inside it. */
export const CAMERA_VOLUME = {
  radius: 8.6,
  minHeight: 0.5,
  maxHeight: 7,
  /** Beyond this radius a camera must clear the props on the rim. */
  rimRadius: 5.8,
  rimHeight: 2.1,
} as const
