const { expo } = require('../app.json');

// The root project makes the native build, so its icons, locales and config plugins do not apply here.
const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  experiments: { reactCompiler: expo.experiments.reactCompiler },
};
