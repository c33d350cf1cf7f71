import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

interface Introspected {
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist };
      android: { manifest: AndroidManifest; gradleProperties: object[] };
    };
  };
}

// What the app config and every plugin would write into the native projects.
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const output = execFileSync(process.execPath, [expo, 'config', '--type', 'introspect', '--json'], {
  cwd: join(import.meta.dirname, '..'),
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
});
const { ios, android } = (JSON.parse(output) as Introspected)._internal.modResults;

describe('Info.plist', () => {
  test('gives a reason of our own for each permission, and asks for no other', () => {
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const ours = expect.stringMatching(/^Railside /);
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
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
