import { KIB } from '@railside/domain/core';
import { MAX_SPEED_TEST_BYTES, roomsApi, type IceSettings } from '@railside/domain/rooms';
import { newId } from '../device/ids';
import type { ConnectionTestOptions } from '../lib/call/connectionTest';
import type { RoomServer } from '../lib/call/ports';
import { hasCode, renew, request, sessions } from './client';
import { openSocket } from './socket';

const token = (): string => sessions.current()?.accessToken ?? '';

export const roomServer: RoomServer = {
  openSocket,
  ping: (timeout) => request(roomsApi.ping, { query: { n: newId() } }, { timeout }),
  token,
  renewToken: () => renew(token()),
};

export function fetchRoomIce(roomName: string): Promise<IceSettings> {
  return request(roomsApi.ice, { params: { roomName } });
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
