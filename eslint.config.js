const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const tseslint = require("typescript-eslint");

/** A feature imports only from the layers before its own. */
const FEATURE_LAYERS = [
  ["auth"],
  ["notifications", "files"],
  ["courses"],
  ["fees", "sessions", "material", "online-tests", "assignments"],
  [
    "test-builder",
    "live-class",
    "recordings",
    "doubts",
    "student-performance",
    "chat",
    "announcements",
  ],
  ["parents"],
  ["home", "profile"],
];

function listFeatureZones(root) {
  return FEATURE_LAYERS.flatMap((layer, layerIndex) =>
    layer.flatMap((feature) => {
      const lowerFeatures = FEATURE_LAYERS.slice(0, layerIndex).flat();
      return FEATURE_LAYERS.flat()
        .filter((other) => other !== feature)
        .map((other) => ({
          target: `${root}/${feature}`,
          from: `${root}/${other}`,
          except: lowerFeatures.includes(other) ? ["./index.ts"] : [],
          message: "A feature uses only features of a lower layer, through their index.ts.",
        }));
    }),
  );
}

const IMPORT_ZONES = [
  ...listFeatureZones("src/features"),
  ...listFeatureZones("functions/src"),
  {
    target: ["src", "domain", "functions", "scripts", "index.ts"],
    from: ["dev", "tests", "bench"],
  },
  { target: ["src/lib", "src/components", "src/services", "src/theme"], from: "src/features" },
  { target: ["src", "domain"], from: "functions" },
  { target: ["functions", "domain"], from: "src" },
];

const PRODUCTION_SYNTAX = [
  { selector: "Identifier[name='__DEV__']", message: "A dev entry point hands stand-ins in." },
  {
    selector: "BinaryExpression > Literal[value='web']",
    message: "The preview hands stand-ins in.",
  },
];

const DESIGN_SYNTAX = [
  { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Use a theme colour." },
  { selector: "Property[key.name='fontSize'] > Literal", message: "Use a typography variant." },
  { selector: "JSXText[value=/[a-z]{2}/i]", message: "Take text from the i18n catalog." },
];

const DATA_ACCESS_SYNTAX = [
  {
    selector: "ObjectPattern > Property[key.name=/^(database|callFunction)$/]",
    message: "Read and write through the feature's hooks.",
  },
];

const TOOLKIT_INDEX_IMPORT = {
  regex: "^es-toolkit(/[^/]+)?$",
  message: "Metro bundles a whole index. Import one function, as in es-toolkit/array/chunk.",
};

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/support/app/**"];

module.exports = defineConfig([
  globalIgnores([
    "**/build",
    "**/dist",
    "**/.expo",
    ".dev-data",
    "assets/generated",
    "test-results",
  ]),
  expoConfig,
  {
    rules: {
      // These parse every dependency, and the compiler already covers them.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "tsconfig.json" } },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "max-lines": ["error", 300],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { varsIgnorePattern: "^_", argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      globals: Object.fromEntries(
        [
          "__dirname",
          "jest",
          "describe",
          "test",
          "expect",
          "beforeAll",
          "beforeEach",
          "afterAll",
          "Buffer",
        ].map((name) => [name, "readonly"]),
      ),
    },
  },
  {
    files: ["domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["react*", "expo*", "firebase*", "node:*"] }, TOOLKIT_INDEX_IMPORT] },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [TOOLKIT_INDEX_IMPORT] }] },
  },
  {
    files: ["src/**", "functions/src/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...PRODUCTION_SYNTAX] },
  },
  {
    files: ["src/{app,components,features,navigation}/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...PRODUCTION_SYNTAX, ...DESIGN_SYNTAX] },
  },
  {
    files: ["src/features/*/{screens,components}/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...PRODUCTION_SYNTAX,
        ...DESIGN_SYNTAX,
        ...DATA_ACCESS_SYNTAX,
      ],
    },
  },
  {
    // Screens, MathJax and the charts load on first use, through `require`.
    files: [
      "src/navigation/routes/*.ts",
      "src/navigation/tabs.ts",
      "src/components/formula/typesetFormula.ts",
      "src/features/student-performance/components/ScoreTrendCard.tsx",
    ],
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "@typescript-eslint/no-unsafe-member-access": "off",
      "@typescript-eslint/no-unsafe-return": "off",
    },
  },
  // Playwright reads a fixture's dependencies from its parameter pattern.
  { files: ["tests/support/e2e/fixtures.ts"], rules: { "no-empty-pattern": "off" } },
]);
