const { version } = require('./package.json');

const LANGUAGES = ['en', 'de', 'fr', 'es', 'it', 'nl', 'pl', 'ro', 'cs'];
const APP_ID = process.env.APP_ID ?? 'com.zoneahead.app';
const ACCENT_COLOR = '#1D4ED8';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const getLocationPurpose = (language) => require(`./app/locales/${language}.json`).common.locationPurpose;

module.exports = {
  name: 'ZoneAhead',
  slug: 'zoneahead',
  scheme: 'zoneahead',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { ios: { NSLocationWhenInUseUsageDescription: getLocationPurpose(language) } },
    ]),
  ),
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // A restored copy of the edit queue would replay old edits on another phone.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template asks for these, and the app uses none of them.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: '#FFFFFF' },
    ],
    // Without `supportsRTL: false`, Android mirrors the English app on a phone that is set to Arabic.
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: getLocationPurpose('en'),
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withoutPushEntitlement.js',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['./plugins/withGoogleMapsKeyCheck.js', { apiKey: googleMapsApiKey }],
    './plugins/withBundledTiles.js',
    './plugins/withAsyncStorageSize.js',
    './plugins/withAndroidAccentColor.js',
    // Uploads source maps in release builds, which needs a Sentry account.
    ...(process.env.SENTRY_ORG ? ['@sentry/react-native/expo'] : []),
  ],
};
