import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';
import en from '../../packages/shared/src/i18n/en.json';

const { env } = process;
const BRAND = '#1565C0';
const appId = env.LOADGATE_APP_ID ?? 'app.loadgate';

/** What iOS shows when it asks for a permission. */
const promptsIn = ({ permissions }: Pick<typeof en, 'permissions'>) => ({
  NSCameraUsageDescription: permissions.camera,
  NSPhotoLibraryUsageDescription: permissions.photos,
  NSLocationWhenInUseUsageDescription: permissions.location,
  NSLocalNetworkUsageDescription: permissions.localNetwork,
  // Never asked for. The App Store refuses a build without it, since expo-location links the motion API.
  NSMotionUsageDescription: permissions.motion,
});

// Expo cannot load the TypeScript table of languages from here, so this reads the text files beside it.
const TEXTS_FOLDER = join(__dirname, '../../packages/shared/src/i18n');
const locales = Object.fromEntries(
  readdirSync(TEXTS_FOLDER)
    .filter((name) => name.endsWith('.json'))
    .map((name) => {
      const texts = JSON.parse(readFileSync(join(TEXTS_FOLDER, name), 'utf8')) as typeof en;
      return [basename(name, '.json'), { ios: promptsIn(texts) }];
    }),
);
// A device set to none of them gets the first.
const supportedLocales = [...new Set(['en', ...Object.keys(locales)])];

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
  version: '0.2.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: true, infoPlist: promptsIn(en) },
  locales,
  android: {
    package: appId,
    // A restored copy of the queue would be sent from two tablets.
    allowBackup: false,
    // Libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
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
    // iOS 27 stops an app at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false }],
    // The layout follows the user's language, not the device's: see LayoutDirection.
    ['expo-localization', { supportedLocales, supportsRTL: false }],
    [
      'expo-notifications',
      { icon: './assets/icon-notification.png', color: BRAND, defaultChannel: 'alerts' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 200, backgroundColor: BRAND },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: env.GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};

export default withRoomyStorage(config);
