const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**"];

/** Directories of app/, from the top layer down. A layer imports only itself and the layers after it. */
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["contexts"],
  ["stores"],
  ["services"],
  ["content"],
  ["domain"],
  ["types", "constants", "utils"],
];
const NODE_ONLY_DIRECTORIES = ["stores", "services", "domain"];

const DEV_IMPORTS = {
  regex: "(^|/)(dev|tests)/",
  message: "Production code must not import dev/ or tests/.",
};
const DEVICE_IMPORTS = { regex: "\\./device/", message: "Only the entry points import app/device." };
const UI_IMPORTS = {
  regex: "^(react$|react-native|@react-n|expo|@expo|zustand$)",
  message: "This layer runs in plain Node and must not import React, React Native or Expo.",
};
const EXPO_IO_IMPORTS = {
  regex: "^expo-(?!(image|linear-gradient|status-bar|font|splash-screen)$)",
  message: "Only app/device imports Expo I/O modules.",
};

function buildLayerConfig(directory, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  const patterns = [
    DEV_IMPORTS,
    DEVICE_IMPORTS,
    NODE_ONLY_DIRECTORIES.includes(directory) ? UI_IMPORTS : EXPO_IO_IMPORTS,
    ...upperDirectories.map((upperDirectory) => ({
      regex: `\\./${upperDirectory}/`,
      message: `app/${directory} must not import the higher layer app/${upperDirectory}.`,
    })),
  ];
  return {
    files: [`app/${directory}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const HERMES_MESSAGE = "Hermes does not implement this built-in.";
const RESTRICTED_SYNTAX = [
  { selector: "MemberExpression[property.name='toSorted']", message: HERMES_MESSAGE },
  {
    selector: "MemberExpression[object.name=/^(Object|Map|Array)$/][property.name=/^(groupBy|fromAsync)$/]",
    message: HERMES_MESSAGE,
  },
  {
    selector:
      "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
    message: "Hermes has no iterator helpers: spread the iterator into an array first.",
  },
  { selector: "Identifier[name='__DEV__']", message: "Inject development behaviour from dev/index.tsx." },
  { selector: "Literal[value='web']", message: "Inject browser behaviour from dev/index.tsx." },
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "output/", "coverage/", "ios/", "android/"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: Object.assign({}, ...typescriptEslint.configs.strict.map(({ rules }) => rules)),
  },
  // tsc checks imports, several times faster than these rules.
  {
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["app/content/*.ts"],
    rules: { "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.webp$"] }] },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  LAYERS.flatMap((directories, layerIndex) =>
    directories.map((directory) => buildLayerConfig(directory, layerIndex)),
  ),
  {
    files: ["index.ts", "app/*", "app/device/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS] }] },
  },
  { files: ["index.ts", "app/**"], rules: { "no-restricted-syntax": ["error", ...RESTRICTED_SYNTAX] } },
]);
