import { z } from 'zod';

function urlList(scheme: string): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(
      z.array(z.string().regex(new RegExp(`^${scheme}s?:\\S+$`), `Expected ${scheme}:HOST:PORT`)),
    );
}

/** The settings of a lesson's media path. */
export const iceEnvironment = {
  /** Left out, only a deployment with no relay uses a public server. Empty means none. */
  STUN_URLS: urlList('stun').optional(),
  TURN_URLS: urlList('turn').default([]),
  /** coturn's `static-auth-secret`. */
  TURN_SECRET: z.string().min(16).optional(),
  /** Sends all media through the relay, so neither person learns the other's address. */
  TURN_ONLY: z.stringbool().default(false),
};

export type IceEnvironment = z.output<z.ZodObject<typeof iceEnvironment>>;

export function checkIceEnvironment(settings: IceEnvironment, issues: z.RefinementCtx): void {
  const hasRelay = settings.TURN_URLS.length > 0;
  const missing = (name: string, neededBy: string): void =>
    issues.addIssue({ code: 'custom', path: [name], message: `${neededBy} needs ${name}` });
  if (hasRelay && !settings.TURN_SECRET) missing('TURN_SECRET', 'TURN_URLS');
  if (settings.TURN_ONLY && !hasRelay) missing('TURN_URLS', 'TURN_ONLY');
}
