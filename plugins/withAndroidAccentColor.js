const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Draws Android's date and time dialogs and the text cursor in `primaryColor`. AppCompat's default is teal. */
const withAndroidAccentColor = (config) =>
  withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    }),
  }));

module.exports = withAndroidAccentColor;
