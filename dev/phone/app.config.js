const { expo } = require("../../app.json");

/** The production config under a name and identifiers of its own, so that both can be installed. */
const config = JSON.parse(JSON.stringify(expo).replaceAll("./assets/", "../../assets/"));

module.exports = {
  ...config,
  name: "Tarang (dev)",
  ios: {
    ...config.ios,
    bundleIdentifier: `${config.ios.bundleIdentifier}.dev`,
    // The emulators speak plain HTTP.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
  },
  android: {
    ...config.android,
    package: `${config.android.package}.dev`,
    // The fake call uses the microphone, and the developer menu draws over the app.
    blockedPermissions: [],
  },
};
