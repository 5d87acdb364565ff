const COMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "@reduxjs",
  "react-redux",
  "immer",
  "reanimated-color-picker",
  "standard-navigation",
  "jose",
  "read-excel-file",
  "content-disposition",
  "cookie",
];

const shared = {
  roots: ["<rootDir>/src", "<rootDir>/test"],
  transformIgnorePatterns: [`/node_modules/(?!(${COMPILED_PACKAGES.join("|")}))`],
};

// Tests of screens, controls and native modules run as each phone; the rest need no phone.
const PHONE_TESTS = ["<rootDir>/src/{navigation,screens,components,device}/**/*.test.js"];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: PHONE_TESTS,
  setupFilesAfterEnv: ["<rootDir>/test/phoneSetup.js"],
});

export default {
  testTimeout: 240_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      testMatch: ["<rootDir>/src/{rules,utils,data,db,store}/**/*.test.js"],
      setupFilesAfterEnv: ["<rootDir>/test/logicSetup.js"],
    },
    phone("ios"),
    phone("android"),
  ],
};
