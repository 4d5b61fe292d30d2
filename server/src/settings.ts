import { resolve } from 'node:path';
import * as z from 'zod/mini';
import { isLoopback } from './loopback';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const text = z.optional(z.string());
const urlField = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be a URL such as ${example}`, abort: true });

const publicUrl = urlField(/^https?$/, 'https://plan.example.org').check(
  z.refine(
    (url) => new URL(url).protocol === 'https:' || isLoopback(new URL(url)),
    'must be HTTPS, unless it is a loopback address',
  ),
  z.refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'must have nothing after the host and port'),
);

const isPort = (port: string) => /^\d{1,5}$/.test(port) && Number(port) <= 65535;

const FINGERPRINT = /^[\dA-F]{2}(:?[\dA-F]{2}){31}$/i;

const listOf = (value: string) => value.split(/[\s,]+/).filter(Boolean);

const withColons = (fingerprint: string) => fingerprint.toUpperCase().replace(/(\w\w):?(?!$)/g, '$1:');

const environment = z.object({
  PORT: z._default(z.string().check(z.refine(isPort, 'must be a whole number from 0 to 65535')), '4000'),
  HOST: z._default(z.string(), '127.0.0.1'),
  PUBLIC_URL: z.optional(publicUrl),
  DATA_DIR: z._default(z.string(), 'data'),
  DATABASE_URL: z.optional(z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'))),
  SMTP_URL: z.optional(urlField(/^smtps?$/, 'smtps://user:password@mail.example.org')),
  MAIL_FROM: z.optional(z.string().check(z.regex(/^.+@.+$/, 'must be an email address'))),
  ADMIN_TOKEN: z.optional(z.string().check(z.regex(/^\S{12,}$/, 'must be 12 or more characters, with no spaces'))),
  TRUST_PROXY: z.optional(
    z.string().check(z.regex(/^(true|false|[\da-f.:/, ]+)$/i, 'must be a number of proxies, or their addresses')),
  ),
  LOG_LEVEL: z._default(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'warn'),
  S3_BUCKET: text,
  S3_ENDPOINT: z.optional(urlField(/^https?$/, 'https://files.example.org')),
  S3_REGION: z._default(z.string(), 'us-east-1'),
  S3_ACCESS_KEY_ID: text,
  S3_SECRET_ACCESS_KEY: text,
  MIPLAN_APP_ID: z._default(
    z.string().check(z.regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must be an app id such as org.example.plan')),
    'app.miplan.paciente',
  ),
  ANDROID_CERT_SHA256: z.optional(
    z
      .string()
      .check(
        z.refine(
          (value) => listOf(value).every((fingerprint) => FINGERPRINT.test(fingerprint)),
          'must be SHA-256 fingerprints, each of 32 hexadecimal pairs, with commas between them',
        ),
      ),
  ),
  APPLE_TEAM_ID: z.optional(z.string().check(z.regex(/^[A-Z\d]{10}$/i, 'must be 10 letters and digits'))),
});
type Environment = z.infer<typeof environment>;

export interface S3Settings {
  bucket: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface PhoneAppSettings {
  id: string;
  androidCertificates?: string[];
  appleTeamId?: string;
}

export interface Settings {
  port: number;
  host: string;
  /** The listening address when unset. */
  publicUrl?: string;
  dataDir: string;
  databaseUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** Generated into the data folder when unset. */
  adminToken?: string;
  /** How many proxies stand in front, or their addresses. */
  trustProxy: number | string;
  logLevel: (typeof LOG_LEVELS)[number];
  s3?: S3Settings;
  phoneApp: PhoneAppSettings;
}

function readS3(env: Environment): S3Settings | undefined {
  const names = ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
  const given = names.find((name) => env[name]);
  if (!given) return undefined;
  const needed = (name: (typeof names)[number]) => {
    if (!env[name]) throw new Error(`${name} must be set along with ${given}`);
    return env[name];
  };
  return {
    bucket: needed('S3_BUCKET'),
    endpoint: needed('S3_ENDPOINT'),
    region: env.S3_REGION,
    accessKeyId: needed('S3_ACCESS_KEY_ID'),
    secretAccessKey: needed('S3_SECRET_ACCESS_KEY'),
  };
}

// "true" is one proxy: trusting every hop would let a caller choose their own address.
function readTrustProxy(value = 'false'): Settings['trustProxy'] {
  if (/^(true|false)$/i.test(value)) return Number(/true/i.test(value));
  return /^\d+$/.test(value) ? Number(value) : value;
}

/** An empty variable counts as unset. Throws an error that names each bad one. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.keys(environment.shape).map((name) => [name, variables[name]?.trim() || undefined]);
  const { data: env, error } = environment.safeParse(Object.fromEntries(given));
  if (!env) throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
  return {
    port: Number(env.PORT),
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    adminToken: env.ADMIN_TOKEN,
    trustProxy: readTrustProxy(env.TRUST_PROXY),
    logLevel: env.LOG_LEVEL,
    s3: readS3(env),
    phoneApp: {
      id: env.MIPLAN_APP_ID,
      androidCertificates: env.ANDROID_CERT_SHA256 ? listOf(env.ANDROID_CERT_SHA256).map(withColons) : undefined,
      appleTeamId: env.APPLE_TEAM_ID?.toUpperCase(),
    },
  };
}
