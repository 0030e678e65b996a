import { MAX_MOVIE_MS } from '@config/limits'

export const MAX_UPLOAD_BYTES = 100e6
/** The extra second allows for the padding that an AAC encoder adds. */
export const MAX_UPLOAD_SECONDS = MAX_MOVIE_MS / 1000 + 1

/** A request that takes longer to arrive is cut off. The app gives up sooner. */
export const REQUEST_TIMEOUT_MS = 2 * 60_000
/** An upload that is unfinished after this long belongs to a server that died. */
export const RESERVATION_MS = 2 * REQUEST_TIMEOUT_MS
