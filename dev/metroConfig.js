const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** The Metro config of a dev entry. It watches the whole repository, where the app's source is. */
exports.createMetroConfig = function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [path.resolve(projectDirectory, "../..")];
  return config;
};
