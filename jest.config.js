const ESM_PACKAGES = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@reduxjs",
  "react-redux",
  "react-error-boundary",
  "immer",
  "stemmer",
  "uuid",
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/apps/mobile/src"],
    testMatch: ["**/*.test.tsx"],
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/jestSetup.js"],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/emptyStylesheet.js",
      // The CommonJS build of the same icons needs no transform.
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join("|")})/)`],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
};
