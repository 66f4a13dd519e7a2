packages:
  - apps/*
  - packages/*

savePrefix: ''

onlyBuiltDependencies:
  - '@shopify/react-native-skia'

# These scripts download binaries or only check ones that ship in the package.
ignoredBuiltDependencies:
  - '@bugsnag/cli'
  - esbuild
  - sharp
  - unrs-resolver

peerDependencyRules:
  allowedVersions:
    '@config-plugins/react-native-pdf>expo': '57'
