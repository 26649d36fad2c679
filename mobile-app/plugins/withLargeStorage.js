const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage holds 6 MB on Android unless told otherwise, and years of records and routes need more. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== KEY), { type: 'property', key: KEY, value: '512' }],
  }));
