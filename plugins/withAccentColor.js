const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

/**
 * Colours Android's caret, selection handles and date picker, which are teal by default.
 * @type {import("expo/config-plugins").ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, createColorMod(light));
  config = withAndroidColorsNight(config, createColorMod(dark));
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    });
    return stylesConfig;
  });
};

/** @param {string} value */
function createColorMod(value) {
  return (colorsConfig) => {
    colorsConfig.modResults = Colors.assignColorValue(colorsConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return colorsConfig;
  };
}
