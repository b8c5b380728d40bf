const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android's AsyncStorage holds 6 MB by default, too little for a large institute with a long outbox. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
