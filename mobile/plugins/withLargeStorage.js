const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB, far too little for a city's spots. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((property) => property.key !== key),
      { type: 'property', key, value: '1024' },
    ];
    return gradle;
  });
