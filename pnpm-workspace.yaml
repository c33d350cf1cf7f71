packages:
  - packages/*
  - apps/*
  - e2e
  - bench

nodeLinker: hoisted

onlyBuiltDependencies:
  - '@shopify/react-native-skia'
  - esbuild

ignoredBuiltDependencies:
  - '@parcel/watcher'

# docs/phone.md says what each is for. A patched Expo module also needs `buildFromSource`, in
# apps/mobile/package.json.
patchedDependencies:
  expo-audio: patches/expo-audio.patch
  expo-file-system: patches/expo-file-system.patch
  expo-speech: patches/expo-speech.patch
  react-native-incall-manager: patches/react-native-incall-manager.patch
