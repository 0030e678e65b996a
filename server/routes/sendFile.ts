import path from 'node:path'
import send from '@fastify/send'
import type { FastifyReply } from 'fastify'

const READ_BYTES = 256 * 1024

/** Answers GET and HEAD, with ranges and conditions. */
export async function sendFile(reply: FastifyReply, file: string): Promise<FastifyReply> {
  const { statusCode, headers, stream } = await send(reply.request.raw, path.basename(file), {
    root: path.dirname(file),
    cacheControl: false,
    highWaterMark: READ_BYTES,
  })
  return reply.code(statusCode).headers(headers).send(stream)
}
