const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

// Android limits AsyncStorage to 6 MB by default, which holds about 2,000 matches.
module.exports = function withAsyncStorageSize(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = [...config.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return config;
  });
};
