import expo from "eslint-config-expo/flat.js";
import prettier from "eslint-config-prettier";
import globals from "globals";

// Each layer, and the layers it may import. Tests may reach anywhere.
const MAY_IMPORT = {
  "src/navigation": ["screens", "components", "store", "rules", "utils", "data"],
  "src/screens": ["components", "store", "rules", "utils", "data"],
  "src/components": ["rules", "utils", "data"],
  "src/store": ["rules", "utils", "data"],
  "src/db": ["rules", "utils", "data"],
  "src/device": ["rules", "utils", "data"],
  "src/rules": ["utils", "data"],
  "src/utils": ["data"],
  "src/data": [],
  server: ["rules", "utils", "data"],
};

const zones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
  target: layer,
  from: "src",
  except: [layer.replace("src/", ""), ...allowed],
  message: "Imports run one way; see docs/architecture.md.",
}));

const RUNS_IN_NODE = [
  "server/**",
  "scripts/**",
  "e2e/**",
  "bench/**",
  "src/{rules,utils,data,db,store}/**",
  "**/*.local.js",
];

export default [
  { ignores: ["dist/", "dist-*/", "data/", ".expo/", "public/vendor/", "android/", "ios/"] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaVersion: "latest" } },
    rules: {
      "no-undef": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-restricted-paths": ["error", { zones }],
      // These parse every imported package, which costs more than all the other rules together.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["src/**"], rules: { "import/no-default-export": "error" } },
  {
    files: RUNS_IN_NODE,
    rules: { "import/extensions": ["error", "ignorePackages"] },
  },
  {
    files: ["server/**", "scripts/**", "e2e/**", "bench/**", "test/**", "**/*.cjs", "*.config.js", "**/*.test.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.test.js", "test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "import/no-restricted-paths": "off", "import/extensions": "off" },
  },
];
