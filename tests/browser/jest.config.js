const { transform, transformIgnorePatterns, modulePathIgnorePatterns } =
  require("../../jest.config").projects[0];

module.exports = {
  rootDir: "../..",
  transform,
  transformIgnorePatterns,
  modulePathIgnorePatterns,
  testMatch: ["<rootDir>/tests/browser/*.test.ts"],
  globalSetup: "<rootDir>/tests/browser/startServer.ts",
  testTimeout: 180_000,
  maxWorkers: 2,
};
