import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const { env } = process;
const BRAND = '#1565C0';
const appId = env.LOADGATE_APP_ID ?? 'app.loadgate';
const cameraPermission = 'Loadgate uses the camera to photograph defects during an inspection.';

// Android's default of 6 MB holds neither a large fleet nor a week without signal.
const withRoomyStorage: ConfigPlugin = (base) =>
  withGradleProperties(base, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((entry) => entry.type !== 'property' || entry.key !== key);
    return { ...gradle, modResults: [...others, { type: 'property', key, value: '1024' }] };
  });

const config: ExpoConfig = {
  name: 'Loadgate',
  slug: 'loadgate',
  scheme: 'loadgate',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // A restored copy of the queue would be sent from two tablets.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND },
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single' },
  experiments: { baseUrl: env.LOADGATE_WEB_BASE },
  extra: {
    serverAddress: env.LOADGATE_SERVER_URL,
    hasAndroidMapsKey: !!env.GOOGLE_MAPS_API_KEY,
    bugsnag: { apiKey: env.BUGSNAG_API_KEY },
  },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Loadgate adds the pictures that you choose to sheets and documents.',
        cameraPermission,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Loadgate records where an inspection took place.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'ar'] }],
    ['expo-notifications', { icon: './assets/icon-foreground.png', color: BRAND, defaultChannel: 'alerts' }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default withRoomyStorage(config);
