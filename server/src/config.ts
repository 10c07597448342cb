import { z } from 'zod';

export interface ServerConfig {
  databaseUrl: string;
  tokenSecret: string;
  host: string;
  port: number;
  corsOrigins: string[];
  /** Number of reverse proxies that append to X-Forwarded-For. At 0 the header is ignored. */
  trustedProxyCount: number;
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('Required: a postgres:// URL.')
    .regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL.'),
  TOKEN_SECRET: z
    .string('Required: generate one with `openssl rand -hex 32`.')
    .min(32, 'Expected at least 32 characters.'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)))
    .default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

type Environment = Record<string, string | undefined>;

function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const trimmed = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(trimmed));
  if (!result.success) throw new Error(`Invalid environment.\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function readServerConfig(environment: Environment): ServerConfig {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: values.DATABASE_URL,
    tokenSecret: values.TOKEN_SECRET,
    host: values.HOST,
    port: values.PORT,
    corsOrigins: values.CORS_ORIGINS,
    trustedProxyCount: values.TRUSTED_PROXY_COUNT,
  };
}
