import { z } from 'zod';
import { checkIceEnvironment, iceEnvironment } from '../rooms/settings.ts';

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  RAILSIDE_DATA: z.string().min(1),
  DATABASE_URL: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RAILSIDE_DEMO_PASSWORD: z.string().min(8).optional(),
  /** What a payout pays for one credit, in the currency's smallest unit. */
  RAILSIDE_CREDIT_VALUE: z.coerce.number().int().min(1).max(1_000_000).default(100),
  RAILSIDE_CURRENCY: z
    .string()
    .regex(/^[A-Z]{3}$/, 'Expected a code such as USD')
    .default('USD'),
  RAILSIDE_CONTACT: z.string().optional(),
  ...iceEnvironment,
});

/** The checked environment. `demo` turns on demo data, demo routes and the billing stand-in. */
export type Config = z.output<typeof environmentSchema> & { demo: boolean };

export function readConfig(environment: NodeJS.ProcessEnv, mode: { demo: boolean }): Config {
  const result = environmentSchema.superRefine(checkIceEnvironment).safeParse(environment);
  if (!result.success) throw new Error(`A setting is wrong:\n${z.prettifyError(result.error)}`);
  return { ...result.data, ...mode };
}
