const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
// A limit, not an allocation. A cache write briefly holds two copies of what changed, and one trip
// with a route takes up to 0.1 MB.
const DATABASE_SIZE_MB = 512;

/** Raises Android's AsyncStorage limit from 6 MB, which the zone outlines alone can exceed. */
const withAsyncStorageSize = (config) =>
  withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: [
      ...gradleConfig.modResults.filter(({ key }) => key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ],
  }));

module.exports = withAsyncStorageSize;
