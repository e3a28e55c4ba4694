const { expo } = require('../app.json');

// Config plugins and native icons apply to native builds, which are made from the parent directory.
const { name, slug, version, scheme, orientation, userInterfaceStyle, ios, android } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
};
