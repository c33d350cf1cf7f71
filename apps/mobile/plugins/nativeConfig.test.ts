import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

interface Introspected {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: object };
      android: { manifest: AndroidManifest; gradleProperties: object[] };
    };
  };
}

function run(program: string, args: string[], env: Record<string, string> = {}): unknown {
  const path = createRequire(import.meta.url).resolve(program);
  const output = execFileSync(process.execPath, [path, ...args, '--json'], {
    cwd: join(import.meta.dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

/** What the app config and every plugin would write into the native projects. */
function introspect(push: '' | '1'): Introspected['_internal']['modResults'] {
  const args = ['config', '--type', 'introspect'];
  return (run('expo/bin/cli', args, { RAILSIDE_IOS_PUSH: push }) as Introspected)._internal
    .modResults;
}

const { ios, android } = introspect('');
const withPush = introspect('1');
const linking = (platform: string): unknown =>
  run('expo/bin/autolinking', ['resolve', '--platform', platform]);
const linked = { ios: linking('apple'), android: linking('android') };

describe('the entitlements', () => {
  test('are none, so that a free Apple account can sign the build', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('include push once it is asked for', () => {
    expect(withPush.ios.entitlements).toEqual({ 'aps-environment': 'development' });
  });
});

test.each(['ios', 'android'] as const)(
  'each Expo module whose %s code is patched is built from that source',
  (platform) => {
    const patches = join(import.meta.dirname, '../../../patches');
    const patched = readdirSync(patches)
      .filter((name) => name.startsWith('expo'))
      .filter((name) => readFileSync(join(patches, name), 'utf8').includes(`+++ b/${platform}/`))
      .map((name) => basename(name, '.patch'));
    expect(linked[platform]).toMatchObject({ configuration: { buildFromSource: patched } });
  },
);

describe('Info.plist', () => {
  test('gives a reason of our own for each permission, and asks for no other', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ours = expect.stringMatching(/^Railside /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
      NSPhotoLibraryAddUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
      NSLocalNetworkUsageDescription: ours,
    });
  });

  test("lets a lesson's voice and upload recovery run in the background", () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['audio', 'processing']),
    );
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
  });

  test('allows landscape, and plain HTTP only on the local network', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('AndroidManifest.xml', () => {
  const { manifest } = android.manifest;
  const permissions = (removed: boolean): string[] =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  test('asks for what lessons and uploads need', () => {
    expect(permissions(false)).toEqual(
      expect.arrayContaining([
        'CAMERA',
        'RECORD_AUDIO',
        'BLUETOOTH_CONNECT',
        'WAKE_LOCK',
        'SCHEDULE_EXACT_ALARM',
        'FOREGROUND_SERVICE_DATA_SYNC',
        'FOREGROUND_SERVICE_MICROPHONE',
      ]),
    );
  });

  test('removes what Google Play restricts', () => {
    expect(permissions(true)).toEqual(
      expect.arrayContaining(['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'SYSTEM_ALERT_WINDOW']),
    );
    expect(permissions(false)).not.toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
    expect(permissions(false)).not.toContain('USE_EXACT_ALARM');
  });

  test("has the icon that the service's notification names", () => {
    expect(JSON.stringify(manifest.application)).toContain('"@drawable/notification_icon"');
  });

  test('declares one private foreground service, with both its types', () => {
    expect(manifest.application?.[0]?.service).toMatchObject([
      {
        $: { 'android:exported': 'false', 'android:foregroundServiceType': 'dataSync|microphone' },
      },
    ]);
  });
});

test("Android's storage has room for a lifetime of rides", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '512',
  });
});
