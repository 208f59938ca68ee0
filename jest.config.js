const swcTransform = { "\\.[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] };

/** Dependencies that ship only ES modules, or untranspiled React Native code. */
const ES_MODULE_PACKAGES = "superjson|copy-anything|is-what|jose";
const NATIVE_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|gifted-charts|react-error-boundary|@hookform|firebase|@firebase";

const common = {
  restoreMocks: true,
  modulePathIgnorePatterns: ["/build/package.json", "<rootDir>/.dev-data"],
};

function defineNodeProject(displayName, testMatch) {
  return {
    ...common,
    displayName,
    testMatch,
    transform: swcTransform,
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  };
}

function defineAppProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    ...common,
    // It would also reset the presets' mocks of native modules.
    restoreMocks: false,
    clearMocks: true,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    transform: { "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES}|${NATIVE_PACKAGES})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/tests/support/app/setup.ts"],
  };
}

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    defineNodeProject("domain", ["<rootDir>/domain/**/*.test.ts"]),
    defineAppProject("ios"),
    // That suite renders every screen, and nothing in it depends on the platform.
    { ...defineAppProject("android"), testPathIgnorePatterns: ["listenerFailures"] },
    defineNodeProject("rules", ["<rootDir>/tests/rules/**/*.test.ts"]),
    defineNodeProject("functions", ["<rootDir>/tests/functions/**/*.test.ts"]),
  ],
};
