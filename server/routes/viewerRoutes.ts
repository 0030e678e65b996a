import path from 'node:path'
import accepts from '@fastify/accepts'
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify'
import { LOCALES } from '@config/types/locale'
import type { Settings } from '../settings'
import type { MovieStore } from '../storage/movieStore'
import { ASSET_FILES } from '../viewer/assetFiles'
import { moviePage, noticePage, type PageContext } from '../viewer/pages'
import { sendFile } from './sendFile'

type LinkRequest = FastifyRequest<{ Params: { slug: string } }>

const HTML = 'text/html; charset=utf-8'

/** A link pasted from a message often brings the sentence's punctuation along. */
const slugOf = ({ params }: LinkRequest): string =>
  /^([0-9a-f]{32})\W*$/.exec(params.slug.toLowerCase())?.[1] ?? ''

export async function viewerRoutes(
  app: FastifyInstance,
  { movies, settings }: { movies: MovieStore; settings: Settings }
): Promise<void> {
  await app.register(accepts)
  const root = new URL(settings.publicUrl).pathname.replace(/\/$/, '')

  function sendPage(reply: FastifyReply, render: (context: PageContext) => string): FastifyReply {
    const wanted = reply.request.accepts().languages([...LOCALES])
    const locale = LOCALES.find((known) => known === wanted) ?? 'en'
    return reply.type(HTML).header('vary', 'Accept-Language').send(render({ locale, root }))
  }

  const sendGone = (reply: FastifyReply): FastifyReply =>
    sendPage(reply.code(404), (context) => noticePage(context, 'gone'))

  app.setNotFoundHandler((_request, reply) => sendGone(reply))
  app.setErrorHandler((err, request, reply) => {
    request.log.error({ err }, 'request failed')
    return sendPage(reply.code(503), (context) => noticePage(context, 'unavailable'))
  })

  app.get('/m/:slug', async (request: LinkRequest, reply) => {
    const slug = slugOf(request)
    const movie = await movies.find(slug)
    if (!movie) return sendGone(reply)
    return sendPage(reply, (context) => moviePage(context, slug, movie.expiresAt))
  })

  // Fastify's automatic HEAD route would read the whole file.
  app.route({
    method: ['GET', 'HEAD'],
    url: '/m/:slug/scenonaut.mp4',
    async handler(request: LinkRequest, reply) {
      const movie = await movies.find(slugOf(request))
      return movie ? sendFile(reply, movie.path) : sendGone(reply)
    },
  })

  for (const file of ASSET_FILES) {
    app.get(`/assets/${path.basename(file)}`, (_request, reply) =>
      sendFile(reply.header('cache-control', 'public, max-age=3600'), file)
    )
  }
}
