import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

function configWith(settings) {
  jest.resetModules();
  const replaced = jest.replaceProperty(process, 'env', { ...process.env, ...settings });
  try {
    return require('../app.config')({ projectRoot: process.cwd() });
  } finally {
    replaced.restore();
  }
}

test('a release is built only with an https address for the API', () => {
  const release = (address) => () => configWith({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: address });
  expect(release('')).toThrow('EXPO_PUBLIC_API_URL');
  expect(release('http://pahiya.example')).toThrow('https://');
  expect(release('https://pahiya.example')).not.toThrow();
  expect(() => configWith({ EAS_BUILD_PROFILE: 'development', EXPO_PUBLIC_API_URL: '' })).not.toThrow();
});

// The plugins work on both platforms at once, so one run is enough.
if (Platform.OS === 'android') {
  test('the plugins leave what a trip and years of records need, and every prompt in our own words', () => {
    const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const options = { cwd: `${__dirname}/..`, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };
    const { locales, _internal } = JSON.parse(execFileSync(process.execPath, command, options));
    const { android, ios } = _internal.modResults;

    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $['android:name'].split('.').pop());
    expect(permissions).toEqual(expect.arrayContaining(['FOREGROUND_SERVICE_LOCATION', 'RECEIVE_BOOT_COMPLETED']));
    expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
    expect(android.gradleProperties.map(({ key }) => key)).toContain('AsyncStorage_db_size_in_MB');

    expect(ios.infoPlist.UIBackgroundModes).toContain('location');
    // The local network is only for development builds.
    const prompts = Object.entries(ios.infoPlist).filter(([key]) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    expect(Object.fromEntries(prompts)).toEqual(locales.en.ios);
    expect(locales.hi.ios.NSCameraUsageDescription).toContain('कैमरा');
  });
}
