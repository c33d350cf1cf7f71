import { ApiError, isOffline, type ApiClient, type RequestOptions } from '@railside/client/api';
import { MINUTE, routePath } from '@railside/domain/core';
import { contentRange, uploadsApi, type Slice, type UploadTicket } from '@railside/domain/media';
import { NO_ANSWER, UploadError } from './errors';
import type { UploadServer } from './types';

/** The server reads the whole video before it answers. */
const COMPLETE_TIMEOUT = 5 * MINUTE;

/** What a proxy answers while the server behind it restarts. */
const GATEWAY_STATUSES = [502, 503, 504];

/**
 * A locked iPhone can send a cut chunk only from its start, which is the quickest way past a few
 * drops. If they keep coming, a refusal ends the task, and the app is woken to send the rest.
 */
const RESTARTS_WHILE_ASLEEP = 2;

function bearer({ token }: UploadTicket): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Where a chunk goes, for transports that make the request themselves. */
export function chunkRequest(
  ticket: UploadTicket,
  chunk: Slice,
  { handsOver } = { handsOver: false },
): { path: string; headers: Record<string, string> } {
  return {
    path: routePath(uploadsApi.putChunk, { id: ticket.id, n: chunk.index }),
    headers: {
      ...bearer(ticket),
      'Content-Type': 'application/octet-stream',
      'Max-Restarts': String(handsOver ? RESTARTS_WHILE_ASLEEP : 0),
      ...(chunk.from > 0 && { 'Content-Range': contentRange(chunk) }),
    },
  };
}

function asUploadError(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const nobodyThere = isOffline(error) || GATEWAY_STATUSES.includes(error.status);
  throw new UploadError(nobodyThere ? NO_ANSWER : error.code, error);
}

export function uploadServer(request: ApiClient['request']): UploadServer {
  const about = (ticket: UploadTicket, options: RequestOptions = {}) =>
    [{ params: { id: ticket.id } }, { ...options, headers: bearer(ticket) }] as const;
  return {
    open({ rideId, ticket, video: { fileId, sizeBytes, shape, span } }, signal) {
      const durationSec = shape?.durationSec;
      const body = { fileId, sizeBytes, durationSec, span, unlessReplaced: !!ticket };
      return request(uploadsApi.open, { params: { id: rideId }, body }, { signal }).catch(
        asUploadError,
      );
    },
    status: (ticket, signal) =>
      request(uploadsApi.status, ...about(ticket, { signal })).catch(asUploadError),
    complete: (ticket, signal) =>
      request(uploadsApi.complete, ...about(ticket, { signal, timeout: COMPLETE_TIMEOUT })).catch(
        asUploadError,
      ),
    cancel: (ticket) => request(uploadsApi.cancel, ...about(ticket)).catch(asUploadError),
  };
}
