import { z } from 'zod';
import { StartupError } from './startup-error.js';
import { DEFAULT_SEND_LIMITS } from './task-groups.js';

type Environment = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
);

const databaseSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/holdfast'),
});

const configSchema = databaseSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  SMTP_MAX_CONNECTIONS: createIntegerSchema(1, 1000).default(DEFAULT_SEND_LIMITS.maxEmails),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'must be an address such as Holdfast <alerts@example.org>',
    ),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://sos.example.org')
    .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path, query or fragment')
    .transform(url => new URL(url).origin),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/\s*,\s*/))
    .pipe(z.array(proxySchema))
    .optional(),
  LOG_LEVEL: z
    .enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent')
    .default('info'),
});

export type Config = z.output<typeof configSchema>;

/**
 * Throws a `StartupError` with one line per missing or invalid setting. An empty value counts as
 * missing. Values are never printed, because several hold passwords.
 */
function parseSettings<Settings>(schema: z.ZodType<Settings>, environment: Environment): Settings {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const lineByName: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    lineByName[name] ??= `${name} ${values[name] === undefined ? 'is not set' : message}`;
  }
  throw new StartupError(Object.values(lineByName).join('\n'));
}

export function readConfig(environment: Environment): Config {
  return parseSettings(configSchema, environment);
}

/** For the commands that need no other setting. */
export function readDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}
