const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage stops at 6 MB unless told otherwise: a few years of rides. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((property) => property.key !== KEY),
      { type: 'property', key: KEY, value: '512' },
    ];
    return gradle;
  });
