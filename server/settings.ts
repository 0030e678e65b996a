import path from 'node:path'
import { z } from 'zod'

export interface Settings {
  databaseUrl: string
  host: string
  port: number
  publicUrl: string
  moviesDir: string
  quotaBytes: number
  uploadsPerHour: number
  trustedProxies: string[]
}

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe('an address such as postgres://user:password@host/database'),
  PORT: z.coerce.number().int().min(1).max(65_535).describe('a port from 1 to 65535'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^[^?#]*$/)
    .describe('the address that links begin with, such as https://links.example.com'),
  MOVIES_DIR: z.string().describe('the folder that holds the movies'),
  HOST: z.string().default('0.0.0.0').describe('the address to listen on'),
  QUOTA_MB: z.coerce.number().positive().default(10_000).describe('a number of megabytes'),
  UPLOADS_PER_HOUR: z.coerce.number().int().min(1).default(30).describe('a whole number above 0'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(proxySchema))
    .default([])
    .describe('IP addresses or CIDR ranges, separated by commas'),
})

/** Throws one error that names every missing or unusable setting. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const fields = Object.entries(environmentSchema.shape)
  const given = Object.fromEntries(
    fields.map(([name]) => [name, environment[name]?.trim() || undefined])
  )
  const { data, error } = environmentSchema.safeParse(given)
  if (error) {
    const problems = fields
      .filter(([name]) => error.issues.some((issue) => issue.path[0] === name))
      .map(([name, { description }]) => {
        return `${name} is ${given[name] ? 'not valid' : 'missing'}: set it to ${description}.`
      })
    throw new Error(problems.join('\n'))
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    // npm runs a workspace's script in its own folder. INIT_CWD is where the command was typed.
    moviesDir: path.resolve(environment.INIT_CWD ?? '', data.MOVIES_DIR),
    quotaBytes: Math.round(data.QUOTA_MB * 1e6),
    uploadsPerHour: data.UPLOADS_PER_HOUR,
    trustedProxies: data.TRUSTED_PROXIES,
  }
}
