import type { DeviceKind, DeviceOption } from '../../lib/call/devices';

export interface ListedDevice extends DeviceOption {
  kind: DeviceKind;
  deviceId: string;
}

const KINDS: Record<MediaDeviceKind, DeviceKind> = {
  audioinput: 'microphone',
  audiooutput: 'speaker',
  videoinput: 'camera',
};

/** Chromium's names for whatever the system has chosen. Their labels change with that choice. */
const ROLES = ['default', 'communications'];

/**
 * The devices that the page may use. Each is known by its name, because a browser changes its own
 * ids from one visit to the next unless the permission was given for good.
 */
export async function listDevices(): Promise<ListedDevice[]> {
  const found = (await navigator.mediaDevices.enumerateDevices()).filter(({ label }) => label);
  return found.map(({ kind, deviceId, label: name }, index) => {
    const twins = found.slice(0, index).filter((one) => one.kind === kind && one.label === name);
    const label = twins.length > 0 ? `${name} (${twins.length + 1})` : name;
    return { kind: KINDS[kind], deviceId, label, id: ROLES.includes(deviceId) ? deviceId : label };
  });
}
