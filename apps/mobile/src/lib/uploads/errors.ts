import { errorSchema } from '@railside/domain/core';
import { isVideoFault, uploadOutcomeSchema, type UploadOutcome } from '@railside/domain/media';
import type { FailureCause } from './types';

/** The code of a request that got no answer at all. */
export const NO_ANSWER = 'no_answer';

/** `code` is a refusal's code, a `FailureCause` found on the phone, or `NO_ANSWER`. */
export class UploadError extends Error {
  readonly code: string;

  constructor(code: string, cause?: unknown) {
    super(`Upload stopped: ${code}`, { cause });
    this.code = code;
  }
}

export function codeOf(error: unknown): string {
  if (!(error instanceof UploadError)) return 'unexpected';
  // A server that has lost its database is waited for, like one that is out of reach.
  return error.code === 'unavailable' ? NO_ANSWER : error.code;
}

/** Whether a chunk's connection broke or timed out, as told by the phone, the server or a proxy. */
export function wasCut(code: string): boolean {
  return [NO_ANSWER, 'interrupted', 'cannot_resume', 'http_408', 'http_502', 'http_504'].includes(
    code,
  );
}

const FINAL_CAUSES = [
  'phone_full',
  'server_full',
  'storage_full',
  'file_missing',
  'ride_missing',
  'ride_has_video',
  'too_many_uploads',
  'replaced',
] as const satisfies FailureCause[];

/** The cause to show at once, for an error that trying again by itself would not mend. */
export function finalCause(code: string): FailureCause | null {
  if (isVideoFault(code)) return code;
  return FINAL_CAUSES.find((cause) => cause === code) ?? null;
}

/** Whether the same file is worth sending again. */
export function canRetry(cause: FailureCause): boolean {
  return !isVideoFault(cause) && !['file_missing', 'ride_has_video'].includes(cause);
}

/** Native upload tasks resolve whatever the status, and a proxy or a portal may answer in HTML. */
export function readChunkAnswer(status: number, body: string): UploadOutcome {
  let json: unknown;
  try {
    json = JSON.parse(body);
  } catch (error) {
    throw new UploadError(`http_${status}`, error);
  }
  if (status === 200) return uploadOutcomeSchema.parse(json);
  throw new UploadError(errorSchema.safeParse(json).data?.error.code ?? `http_${status}`);
}
