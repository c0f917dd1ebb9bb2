// The native app is built from the repository root. This root only serves the dev entry to it, and
// to the browser preview, so it leaves out the build-time plugins and icons.
const { name, slug, scheme, version, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
};
