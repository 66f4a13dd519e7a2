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

# On Android it deletes its database, and so the unsent queue, when it fails to open it, as on a full disk.
patchedDependencies:
  '@react-native-async-storage/async-storage@2.2.0': apps/mobile/patches/@react-native-async-storage__async-storage@2.2.0.patch
