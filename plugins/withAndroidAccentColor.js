const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const COLOR_NAME = 'colorAccent';

const createColorMod = (value) => (modConfig) => ({
  ...modConfig,
  modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
});

const addThemeAttribute = (modConfig) => ({
  ...modConfig,
  modResults: Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  }),
});

/** Sets the colour of Android's date dialog and text selection, which is teal by default. */
const withAndroidAccentColor = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);

module.exports = withAndroidAccentColor;
