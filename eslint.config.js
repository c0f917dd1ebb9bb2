const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "tests/**"];
const APP_LAYERS = ["screens", "hooks", "stores", "services"].map((layer) => `./src/${layer}`);

/** Each zone forbids files in `target` to import files in `from`. */
const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  { target: "./src/components", from: APP_LAYERS },
  { target: ["./src/stores", "./src/services"], from: ["./src/components", "./src/navigation"] },
  { target: [...APP_LAYERS, "./src/components", "./src/navigation"], from: "./src/adapters" },
  { target: ["./src", "./domain"], from: "./functions/src" },
  { target: ["./functions", "./domain"], from: "./src" },
  {
    target: ["./src", "./domain", "./functions", "./App.tsx", "./index.ts"],
    from: ["./dev", "./tests"],
  },
];

module.exports = defineConfig([
  globalIgnores(["build", "dev/build", "**/lib", "**/.expo", "dev/public", "android", "ios"]),
  expoConfig,
  {
    // TypeScript reports these, and the import plugin parses every dependency to do so.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/named": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx", "**/*.mts"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx", "**/*.mts"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
    },
  },
]);
