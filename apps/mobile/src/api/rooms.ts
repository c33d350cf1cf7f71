import { KIB, SECOND } from '@railside/domain/core';
import { lessonsApi, type AttendanceReport, type Seat } from '@railside/domain/lessons';
import { MAX_SPEED_TEST_BYTES, roomsApi, type IceSettings } from '@railside/domain/rooms';
import { createContext } from 'react';
import { newId } from '../device/system/ids';
import { LESSON_REDIAL_MS } from '../device/system/sockets';
import { vaultFor } from '../device/storage/vault';
import type { ConnectionTestOptions } from '../lib/call/connectionTest';
import type { RoomServer } from '../lib/call/ports';
import type { ReportOutbox } from '../lib/call/reportOutbox';
import { hasCode, request } from './client';
import { useRouteQuery } from './hooks';
import { socketServer } from './socket';

export const roomServer: RoomServer = {
  ...socketServer,
  redialMs: LESSON_REDIAL_MS,
  ping: (timeout) => request(roomsApi.ping, { query: { n: newId() } }, { timeout }),
};

export function fetchRoomIce(roomName: string): Promise<IceSettings> {
  return request(roomsApi.ice, { params: { roomName } });
}

let device: Promise<string> | undefined;

/** Names this phone or browser tab, so that its own reload is not taken for a second phone. */
export function deviceId(): Promise<string> {
  const vault = vaultFor('device');
  return (device ??= vault
    .read()
    .then(async (kept) => {
      const id = kept ?? newId();
      if (!kept) await vault.write(id);
      return id;
    })
    .catch(() => newId()));
}

/** The seats that the person's other devices are in, kept up to date. Undefined until it is known. */
export function useTakenSeats(
  roomName: string,
  device: string,
  enabled: boolean,
): Seat[] | undefined {
  const input = { params: { roomName }, query: { device } };
  const options = { enabled, staleTime: 0, gcTime: 0, refetchInterval: 3 * SECOND };
  return useRouteQuery('lessons', roomsApi.seats, input, options).data?.taken;
}

export const ReportOutboxContext = createContext<ReportOutbox | null>(null);

export function sendAttendanceReport(id: string, body: AttendanceReport): Promise<unknown> {
  return request(lessonsApi.reportAttendance, { params: { id }, body });
}

/** Random, so that nothing on the way can compress it and flatter the link. */
function filler(bytes: number): string {
  const block = Array.from({ length: 8 * KIB }, () => Math.random().toString(36).slice(2)).join('');
  return ''.padEnd(bytes, block);
}

export function arenaCheckServer(
  signal: AbortSignal,
): Pick<ConnectionTestOptions, 'relay' | 'ping' | 'upload'> {
  const text = filler(MAX_SPEED_TEST_BYTES);
  return {
    relay: () =>
      request(roomsApi.testRelay, {}, { signal }).then(
        ({ ice }) => ice,
        (error: unknown) => (hasCode(error, 'too_many_attempts') ? null : Promise.reject(error)),
      ),
    ping: () => request(roomsApi.ping, { query: {} }, { signal }),
    upload: (bytes) =>
      request(roomsApi.testSpeed, { body: { filler: text.slice(0, bytes) } }, { signal }),
  };
}
