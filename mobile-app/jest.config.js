// These ship untranspiled, on top of the ones that jest-expo already knows.
const UNTRANSPILED = ['lucide-react-native', 'sonner-native', '@shopify/flash-list', '@gorhom', 'saxen', 'uuid'];

function projectFor(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [loader, options] = preset.transform['\\.[jt]sx?$'];
  const babel = [loader, { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  const [libraries, ...others] = preset.transformIgnorePatterns;
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    transform: { ...preset.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${UNTRANSPILED.join('|')}|`), ...others],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: require('node:fs')
      .readdirSync(`${__dirname}/test/setup`)
      .map((name) => `<rootDir>/test/setup/${name}`),
  };
}

module.exports = {
  projects: ['android', 'ios'].map(projectFor),
  testTimeout: 180_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
};
