import cors from '@fastify/cors'
import helmet from '@fastify/helmet'
import fastify, { type FastifyError, type FastifyInstance, type LogLevel } from 'fastify'
import { REQUEST_TIMEOUT_MS } from './limits'
import { asRefusal } from './refusal'

const NONE = ["'none'"]
const SELF = ["'self'"]

/** What every route shares: a log that names nobody, privacy headers, and one shape for errors. */
export async function createHttpApp(
  trustedProxies: string[],
  logLevel: LogLevel
): Promise<FastifyInstance> {
  const app = fastify({
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { ignoreTrailingSlash: true },
    logger: {
      level: logLevel,
      serializers: {
        // The route's pattern stands in for the address, which holds a link or its secret.
        req: (request) => ({ method: request.method, route: request.routeOptions.url }),
        // A database error's other fields quote the row.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  })

  await app.register(helmet, {
    strictTransportSecurity: { includeSubDomains: false },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        baseUri: NONE,
        formAction: NONE,
        frameAncestors: NONE,
        fontSrc: SELF,
        imgSrc: SELF,
        mediaSrc: SELF,
        styleSrc: SELF,
      },
    },
  })
  // With no cookies or accounts, an origin gains nothing that a plain request lacks.
  await app.register(cors, { origin: '*', methods: ['POST', 'DELETE'] })

  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow, noarchive' })
  })

  app.setErrorHandler<FastifyError>((err, request, reply) => {
    const { statusCode, code, message } = asRefusal(err)
    if (statusCode >= 500) request.log.error({ err }, 'request failed')
    // Phones and browsers read no answer until they have sent everything, so the rest is discarded.
    request.raw.resume()
    return reply.code(statusCode).send({ code, message })
  })
  return app
}
