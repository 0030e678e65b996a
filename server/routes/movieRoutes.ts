import rateLimit, { type FastifyRateLimitStoreCtor } from '@fastify/rate-limit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Link } from '@services/links'
import { MOVIE_TYPE, MOVIES_PATH } from '../contract'
import { MAX_UPLOAD_BYTES } from '../limits'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'
import type { MovieStore } from '../storage/movieStore'

interface MovieRoutesOptions {
  movies: MovieStore
  rateStore: FastifyRateLimitStoreCtor
  settings: Settings
}

function declaredBytes({ headers }: FastifyRequest): number {
  if (headers['content-length'] === undefined) throw new Refusal('length-required')
  const bytes = Number(headers['content-length'])
  if (bytes === 0) throw new Refusal('not-a-movie')
  if (bytes > MAX_UPLOAD_BYTES) throw new Refusal('too-large')
  return bytes
}

export async function movieRoutes(
  app: FastifyInstance,
  { movies, rateStore, settings }: MovieRoutesOptions
): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    store: rateStore,
    errorResponseBuilder: () => new Refusal('too-many'),
  })
  // The body stays unread, for the route to stream.
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(MOVIE_TYPE, (_request, _body, done) => done(null))

  const config = { rateLimit: { max: settings.uploadsPerHour, timeWindow: '1 hour' } }
  app.post<{ Reply: Link }>(MOVIES_PATH, { config }, async (request, reply) => {
    const { socket } = request
    const { secret, slug, expiresAt } = await movies.add(request.raw, declaredBytes(request))
    // Whoever cancels after the last byte never learns the secret, and couldn't delete the movie.
    if (!socket.writable) await movies.remove(secret)
    const url = `${settings.publicUrl}/m/${slug}`
    return reply.code(201).send({ id: secret, url, expiresAt: expiresAt.toISOString() })
  })

  app.delete<{ Params: { id: string } }>(`${MOVIES_PATH}/:id`, async (request, reply) => {
    await movies.remove(request.params.id)
    return reply.code(204).send()
  })
}
