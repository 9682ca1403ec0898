import { z } from 'zod';
import type { KannelOptions } from './messaging/kannel/kannel-adapter.js';
import type { SipTrunk } from './messaging/sip/baresip-config.js';
import { StartupError } from './startup-error.js';
import { DEFAULT_SEND_LIMITS } from './task-groups.js';

type Environment = Record<string, string | undefined>;

function createIntegerSchema(min: number, max: number): z.ZodCoercedNumber {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const originSchema = createUrlSchema(/^https?$/, 'https://sos.example.org')
  .regex(/^\w+:\/\/[^/?#]+\/?$/, 'must have no path, query or fragment')
  .transform(url => new URL(url).origin);

const phoneSchema = z.e164('must be an E.164 number such as +447700900000');

/** baresip's account file cannot escape these characters. */
const sipCredentialSchema = z
  .string()
  .regex(/^[^"\\<>\p{Cc}]+$/u, 'must not contain ", \\, < or >');

const proxySchema = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal, separated by commas',
);

const databaseSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/holdfast'),
});

const serverSchema = databaseSchema.extend({
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  SMTP_MAX_CONNECTIONS: createIntegerSchema(1, 1000).default(DEFAULT_SEND_LIMITS.maxEmails),
  SIP_MAX_CALLS: createIntegerSchema(1, 50).default(DEFAULT_SEND_LIMITS.maxCalls),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/,
      'must be an address such as Holdfast <alerts@example.org>',
    ),
  PUBLIC_URL: originSchema,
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

const kannelSchema = z.object({
  KANNEL_URL: createUrlSchema(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms').regex(
    /^[^@?#]+$/,
    'must have no credentials, query or fragment',
  ),
  KANNEL_FROM: phoneSchema,
  KANNEL_USERNAME: z.string().default('holdfast'),
  KANNEL_PASSWORD: z.string(),
  KANNEL_CALLBACK_URL: originSchema.optional(),
  // Kannel expands `%` in a callback's URL, so the secret must need no percent-encoding.
  KANNEL_CALLBACK_SECRET: z
    .string()
    .regex(/^[a-z\d]{32,}$/i, 'must be 32 or more letters and digits'),
});

const sipSchema = z.object({
  SIP_HOST: z
    .string()
    .regex(/^[a-z\d.-]+(:\d{1,5})?$/i, 'must be a host such as sip.example.org:5060'),
  SIP_FROM: phoneSchema,
  SIP_USERNAME: sipCredentialSchema.optional(),
  SIP_PASSWORD: sipCredentialSchema.optional(),
  SIP_LOCAL_ADDRESS: z.ipv4('must be an IPv4 address').optional(),
});

export interface Config extends z.output<typeof serverSchema> {
  /** Null if texts are not configured. */
  kannel: KannelOptions | null;
  /** Null if calls are not configured. */
  sipTrunk: SipTrunk | null;
}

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

/** One setting of an adapter makes its other settings required, so that none is forgotten. */
function hasAnySetting(schema: z.ZodObject, environment: Environment): boolean {
  return Object.keys(schema.shape).some(name => environment[name]?.trim());
}

function readKannelOptions(environment: Environment, port: number): KannelOptions {
  const settings = parseSettings(kannelSchema, environment);
  return {
    sendUrl: settings.KANNEL_URL,
    from: settings.KANNEL_FROM,
    username: settings.KANNEL_USERNAME,
    password: settings.KANNEL_PASSWORD,
    callbackUrl: settings.KANNEL_CALLBACK_URL ?? `http://127.0.0.1:${port}`,
    callbackSecret: settings.KANNEL_CALLBACK_SECRET,
  };
}

function readSipTrunk(environment: Environment): SipTrunk {
  const settings = parseSettings(sipSchema, environment);
  return {
    host: settings.SIP_HOST,
    from: settings.SIP_FROM,
    username: settings.SIP_USERNAME,
    password: settings.SIP_PASSWORD,
    localAddress: settings.SIP_LOCAL_ADDRESS,
  };
}

export function readConfig(environment: Environment): Config {
  const settings = parseSettings(serverSchema, environment);
  return {
    ...settings,
    kannel: hasAnySetting(kannelSchema, environment)
      ? readKannelOptions(environment, settings.PORT)
      : null,
    sipTrunk: hasAnySetting(sipSchema, environment) ? readSipTrunk(environment) : null,
  };
}

/** For the commands that need no other setting. */
export function readDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSchema, environment).DATABASE_URL;
}
