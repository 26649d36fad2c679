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
      // The share sheet's Save Image needs this.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Pahiya saves a trip story to your photos when you ask it to.' },
    },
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
          locationWhenInUsePermission: 'Pahiya uses your location to record a trip that you start.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // expo-location links the motion sensors, and the App Store refuses a build that says nothing of them.
          motionUsagePermission: 'Pahiya does not read your motion or fitness activity.',
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Pahiya opens the photos that you choose to add.',
          cameraPermission: 'Pahiya uses the camera when you take a photo of a vehicle, a trip or a bill.',
          microphonePermission: false,
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY },
      ],
    ],
  };
};
