const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "supercluster",
  "kdbush",
  "lineclip",
];

const sharedConfig = {
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`],
  modulePathIgnorePatterns: ["<rootDir>/dev/dist", "<rootDir>/dist", "<rootDir>/output"],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: "node",
  transform: { "\\.[jt]sx?$": "babel-jest" },
};

function buildPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/helpers/setUpNativeMocks.ts"],
    testMatch: ["<rootDir>/**/*.test.tsx", "<rootDir>/app/device/**/*.test.ts"],
  };
}

// A *.test.ts file runs in plain Node; a *.test.tsx file or an adapter test runs under both phone presets.
module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/app/device/", "<rootDir>/tests/browser/"],
    },
    buildPlatformProject("ios"),
    buildPlatformProject("android"),
  ],
};
