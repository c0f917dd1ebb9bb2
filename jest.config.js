// Packages that ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@sentry",
  "@shopify",
  "firebase",
  "@firebase",
];

/** @param {"ios" | "android"} platform */
function buildProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/tests/component"],
    testMatch: ["**/*.test.tsx"],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/tests/component/setup.ts"],
    transform: Object.fromEntries(
      ["\\.[jt]sx?$", "\\.mjs$"].map((pattern) => [
        pattern,
        [
          "babel-jest",
          {
            configFile: require.resolve("./tests/component/babel.config.js"),
            caller: { name: "metro", bundler: "metro", platform },
          },
        ],
      ]),
    ),
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

module.exports = {
  projects: [buildProject("ios"), buildProject("android")],
  testTimeout: 120_000,
  maxWorkers: 2,
};
