packages:
  - apps/*
  - packages/*

savePrefix: ''

onlyBuiltDependencies:
  - '@shopify/react-native-skia'

# These scripts download binaries or only check ones that ship in the package.
ignoredBuiltDependencies:
  - '@bugsnag/cli'
  - '@swc/core'
  - esbuild
  - sharp
  - unrs-resolver

peerDependencyRules:
  allowedVersions:
    '@config-plugins/react-native-pdf>expo': '57'

# docs/mobile.md says what each patch does.
patchedDependencies:
  '@react-native-async-storage/async-storage@2.2.0': apps/mobile/patches/@react-native-async-storage__async-storage@2.2.0.patch
  expo-camera@57.0.6: apps/mobile/patches/expo-camera@57.0.6.patch
  expo-file-system@57.0.7: apps/mobile/patches/expo-file-system@57.0.7.patch
  react-native-pdf@7.0.5: apps/mobile/patches/react-native-pdf@7.0.5.patch
