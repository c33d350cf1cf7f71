const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

/** react-native-background-actions declares its service with no type, which Android 14 refuses. */
function withServiceTypes(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:exported': 'false',
          'android:foregroundServiceType': 'dataSync|microphone',
        },
      },
    ];
    return mod;
  });
}

function withAudioBackgroundMode(config) {
  return withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes ?? [];
    mod.modResults.UIBackgroundModes = [...new Set([...modes, 'audio'])];
    return mod;
  });
}

/** Lets a lesson's voice and a ride's upload go on behind a locked screen, earbuds included. */
module.exports = function withBackgroundWork(config) {
  const { withPermissions, withBlockedPermissions } = AndroidConfig.Permissions;
  const permitted = withPermissions(config, [
    'android.permission.BLUETOOTH_CONNECT',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
    'android.permission.FOREGROUND_SERVICE_MICROPHONE',
    'android.permission.WAKE_LOCK',
  ]);
  // WebRTC's plugin asks to draw over other apps, which Railside never does.
  const trimmed = withBlockedPermissions(permitted, ['android.permission.SYSTEM_ALERT_WINDOW']);
  return withAudioBackgroundMode(withServiceTypes(trimmed));
};
