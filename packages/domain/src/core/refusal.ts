import { z } from 'zod';

export type RefusalStatus =
  400 | 401 | 402 | 403 | 404 | 409 | 410 | 413 | 415 | 422 | 429 | 503 | 507;

export type RefusalDetails = Record<string, string | number>;

/**
 * A request that the rules turn down. The app translates `code` (filling in `details`); `message`
 * is the English text for every other caller.
 */
export class Refusal extends Error {
  readonly status: RefusalStatus;
  readonly code: string;
  readonly details: RefusalDetails | undefined;

  constructor(status: RefusalStatus, code: string, message: string, details?: RefusalDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Also the answer for something that exists but is not the caller's to see. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `There is no such ${thing}.`);
}

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
