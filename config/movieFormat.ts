/** Every movie's picture, in pixels. Titles are laid out in these pixels too. */
export const MOVIE_SIZE = { width: 1280, height: 720 } as const
export const FRAMES_PER_SECOND = 30
