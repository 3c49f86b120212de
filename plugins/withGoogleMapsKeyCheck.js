const { withAndroidManifest } = require('expo/config-plugins');

/** Stops an Android build without the key: the map view would crash when it first opens. */
const withGoogleMapsKeyCheck = (config, { apiKey }) =>
  withAndroidManifest(config, (modConfig) => {
    if (!apiKey) {
      throw new Error(
        'GOOGLE_MAPS_API_KEY is not set. The Android map view needs a Maps SDK for Android key, although it loads no Google tiles. See docs/phone-builds.md.',
      );
    }
    return modConfig;
  });

module.exports = withGoogleMapsKeyCheck;
