/** One digit of a loudness envelope covers this long. */
export const ENVELOPE_STEP_MS = 50
