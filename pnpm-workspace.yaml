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
