const path = require('node:path');
const { LANGUAGE_CODES } = require('@pahiya/core/languages');

const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, EAS_PROJECT_ID, APP_ID = 'app.pahiya' } = process.env;

// A release with no address could never sign in, and phones refuse plain http.
const { EAS_BUILD_PROFILE = 'development', EXPO_PUBLIC_API_URL = '' } = process.env;
if (EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL.startsWith('https://')) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the API's https:// address in this profile's EAS environment.");
}

const PAGE = '#f6f4ef';
const DARK_PAGE = '#14161a';
const ORANGE = '#ff7a1a';

/** What an iPhone's permission prompts say. The App Store wants one for motion, whose sensors expo-location links. */
const purposesIn = (language) => require(`../core/src/languages/${language}/permissions.json`);

module.exports = ({ projectRoot }) => {
  const own = (file) => `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  return {
    name: 'Pahiya',
    slug: 'pahiya',
    scheme: 'pahiya',
    version: require('./package.json').version,
    platforms: ['android', 'ios', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: own('assets/icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...purposesIn('en') },
    },
    locales: Object.fromEntries(LANGUAGE_CODES.map((code) => [code, { ios: purposesIn(code) }])),
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: own('assets/wheel.png'),
        monochromeImage: own('assets/wheel.png'),
        backgroundColor: ORANGE,
      },
      // expo-task-manager schedules persisted jobs, and does not declare the permission that they need.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECORD_AUDIO'],
    },
    web: { favicon: own('assets/logo.png'), output: 'single' },
    experiments: { baseUrl: '/app' },
    extra: {
      hasMapKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) },
      eas: { projectId: EAS_PROJECT_ID },
    },
    plugins: [
      own('plugins/withLargeStorage.js'),
      ['expo-localization', { supportedLocales: LANGUAGE_CODES }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: own('assets/notification.png'), color: ORANGE }],
      [
        'expo-splash-screen',
        { image: own('assets/logo.png'), imageWidth: 120, backgroundColor: PAGE, dark: { backgroundColor: DARK_PAGE } },
      ],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
      ],
    ],
  };
};
