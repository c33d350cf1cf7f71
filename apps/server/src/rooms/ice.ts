import { createHmac } from 'node:crypto';
import { SECOND } from '@railside/domain/core';
import type { IceSettings } from '@railside/domain/rooms';
import type { Config } from '../platform/config.ts';

const PUBLIC_STUN = 'stun:stun.l.google.com:19302';

type IceServer = IceSettings['iceServers'][number];

/** coturn's time-limited credential: the name holds the expiry, and the password signs the name. */
export function relayFor(config: Config, userId: string, lifeMs: number): IceServer | null {
  if (!config.TURN_SECRET || config.TURN_URLS.length === 0) return null;
  // coturn checks this against the real time, whatever clock the rules run on.
  const username = `${Math.ceil((Date.now() + lifeMs) / SECOND)}:${userId}`;
  const credential = createHmac('sha1', config.TURN_SECRET).update(username).digest('base64');
  return { urls: config.TURN_URLS, username, credential };
}

export function iceSettingsFor(config: Config, userId: string, lifeMs: number): IceSettings {
  const relay = relayFor(config, userId, lifeMs);
  // A relay also tells a phone its public address, so no outside server need hear of the call.
  const stun = config.STUN_URLS ?? (config.demo || relay ? [] : [PUBLIC_STUN]);
  return {
    iceServers: [...(stun.length > 0 ? [{ urls: stun }] : []), ...(relay ? [relay] : [])],
    iceTransportPolicy: config.TURN_ONLY ? 'relay' : 'all',
  };
}
