const path = require('node:path');

const { GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY, EAS_PROJECT_ID, APP_ID = 'app.pahiya' } = process.env;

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
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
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
      ['expo-localization', { supportedLocales: ['en', 'hi'] }],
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
          motionUsagePermission: false,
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
