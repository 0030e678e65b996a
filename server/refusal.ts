import { MOVIE_TYPE } from './contract'
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_SECONDS } from './limits'

const REFUSALS = {
  'bad-request': [400, 'The request could not be understood.'],
  'length-required': [411, 'Send the size of the movie in Content-Length.'],
  'too-large': [413, `The movie is larger than ${MAX_UPLOAD_BYTES / 1e6} MB.`],
  'wrong-type': [415, `Send the movie as the request body, with the type ${MOVIE_TYPE}.`],
  'not-a-movie': [422, 'This is not a Scenonaut movie: MP4, H.264 1280×720 and AAC, index first.'],
  'cut-short': [422, 'The movie is cut short.'],
  'too-long': [422, `The movie is longer than ${MAX_UPLOAD_SECONDS} seconds.`],
  'too-many': [429, 'There were too many uploads from this address. Try again later.'],
  unavailable: [503, 'The link server is unavailable. Try again later.'],
  full: [507, 'The link server has no room for more movies. Try again later.'],
} as const

/** A failure whose cause the caller may read. */
export class Refusal extends Error {
  readonly statusCode: number

  constructor(readonly code: keyof typeof REFUSALS) {
    const [statusCode, message] = REFUSALS[code]
    super(message)
    this.statusCode = statusCode
  }
}

/** Keeps paths, queries and addresses in other errors from reaching the caller. */
export function asRefusal(error: { code?: string; statusCode?: number }): Refusal {
  if (error instanceof Refusal) return error
  if (error.code === 'ENOSPC' || error.code === 'EDQUOT') return new Refusal('full')
  if (error.statusCode === 415) return new Refusal('wrong-type')
  return new Refusal((error.statusCode ?? 500) < 500 ? 'bad-request' : 'unavailable')
}
