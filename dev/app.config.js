const { expo } = require('../app/app.json');

// Its own identifiers let a development build be installed beside the release.
module.exports = {
  ...expo,
  slug: `${expo.slug}-dev`,
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
};
