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
