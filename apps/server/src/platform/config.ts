import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { STORAGE_GB } from '@railside/domain/media';
import { z } from 'zod';
import { checkIceEnvironment, iceEnvironment } from './ice-settings.ts';
import { StartupError } from './startup-error.ts';

const port = z.coerce.number().int().min(0).max(65535);
const gigabytes = z.coerce.number().min(0).max(1_000_000);

function commaList<Item extends z.ZodType<unknown, string>>(item: Item) {
  return z
    .string()
    .transform((text) => text.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item));
}

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'none'])],
  'Expected addresses, ranges such as 10.0.0.0/8, "loopback" or "none"',
);
const webAddress = z.url({ protocol: /^https?$/ });
const MAIL_SENDER = /^([^\s<>@,]+@[^\s<>@,]+|[^<>\r\n]*<[^\s<>@,]+@[^\s<>@,]+>)$/;

/** docs/deployment.md describes each of these. */
const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(8080),
  RAILSIDE_DATA: z.string().transform((path) => resolve(path)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgresql://user:password@host/database')
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RAILSIDE_DEMO_PASSWORD: z.string().min(8).optional(),
  /** What a payout pays for one credit, in the currency's smallest unit. */
  RAILSIDE_CREDIT_VALUE: z.coerce.number().int().min(1).max(1_000_000).default(100),
  RAILSIDE_CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Expected a code such as USD')
    .default('USD'),
  RAILSIDE_CONTACT: z.string().optional(),
  RAILSIDE_PUBLIC_URL: webAddress.transform((url) => new URL(url).origin).optional(),
  RAILSIDE_SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./, error: 'Expected smtp://user:password@host:587' })
    .refine((url) => !/[?#]|%(?![\da-f]{2})/i.test(url), 'Percent-encode any ?, # or % in it')
    .optional(),
  RAILSIDE_MAIL_FROM: z
    .string()
    .regex(MAIL_SENDER, 'Expected hello@example.com or Railside <hello@example.com>')
    .optional(),
  RAILSIDE_ADAPTERS: z
    .string()
    .transform((path) => resolve(path))
    .optional(),
  ...iceEnvironment,
  RAILSIDE_TRUSTED_PROXIES: commaList(proxyAddress).optional(),
  RAILSIDE_ALLOWED_ORIGINS: commaList(
    webAddress.transform((url) => new URL(url).origin),
  ).optional(),
  RAILSIDE_METRICS_HOST: z.string().default('127.0.0.1'),
  RAILSIDE_METRICS_PORT: port.optional(),
  RAILSIDE_VIDEO_WORK: z.stringbool().default(true),
  RAILSIDE_STORAGE_GB: gigabytes.default(STORAGE_GB.basic),
  RAILSIDE_STORAGE_WITH_CREDITS_GB: gigabytes.default(STORAGE_GB.withCredits),
  /** PostgreSQL's write-ahead log alone grows to 1 GB. */
  RAILSIDE_DISK_RESERVE_GB: gigabytes.default(2),
  RAILSIDE_S3_BUCKET: z.string().optional(),
  RAILSIDE_S3_ENDPOINT: webAddress.optional(),
  RAILSIDE_S3_REGION: z.string().default('us-east-1'),
  RAILSIDE_S3_ACCESS_KEY_ID: z.string().optional(),
  RAILSIDE_S3_SECRET_ACCESS_KEY: z.string().optional(),
});

type Settings = z.output<typeof environmentSchema>;

/** The checked environment. `demo` turns on demo data, demo routes and the billing stand-in. */
export type Config = Settings & { demo: boolean };

/** Each setting on the left is a mistake without the one on the right. */
const NEEDS: [keyof Settings, keyof Settings][] = [
  ['RAILSIDE_S3_ENDPOINT', 'RAILSIDE_S3_BUCKET'],
  ['RAILSIDE_S3_ACCESS_KEY_ID', 'RAILSIDE_S3_BUCKET'],
  ['RAILSIDE_S3_BUCKET', 'RAILSIDE_S3_ACCESS_KEY_ID'],
  ['RAILSIDE_S3_BUCKET', 'RAILSIDE_S3_SECRET_ACCESS_KEY'],
  ['RAILSIDE_SMTP_URL', 'RAILSIDE_MAIL_FROM'],
  ['RAILSIDE_SMTP_URL', 'RAILSIDE_PUBLIC_URL'],
  ['RAILSIDE_MAIL_FROM', 'RAILSIDE_SMTP_URL'],
];

/** The demo always has mail, which it shows on a page and never sends. */
export const hasMail = (config: Config): boolean => config.demo || !!config.RAILSIDE_SMTP_URL;

function usualDataFolder(environment: NodeJS.ProcessEnv, demo: boolean): string {
  const home = environment.XDG_DATA_HOME || join(homedir(), '.local/share');
  return join(process.getuid?.() === 0 ? '/var/lib' : home, 'railside', demo ? 'demo' : 'data');
}

export function readConfig(environment: NodeJS.ProcessEnv, mode: { demo: boolean }): Config {
  // An empty value is how a shell or a unit file unsets a setting. An empty STUN list means none.
  const given = Object.fromEntries(
    Object.entries(environment).filter(([name, value]) => value || name === 'STUN_URLS'),
  );
  const { data, error } = environmentSchema.superRefine(checkIceEnvironment).safeParse({
    RAILSIDE_DATA: usualDataFolder(environment, mode.demo),
    ...given,
  });
  if (error) throw new StartupError(`A setting is wrong:\n${z.prettifyError(error)}`);
  for (const [name, needed] of NEEDS) {
    if (data[name] && !data[needed]) throw new StartupError(`${name} also needs ${needed}.`);
  }
  return { ...data, ...mode };
}
