import { readdirSync } from "node:fs";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const TEST_FILES = [
  "**/*.test.{ts,tsx}",
  "test/**",
  "e2e/**",
  "bench/**",
  "server/test/**",
  "**/{playwright,vitest}.config.ts",
];
const PHONE_FILES = ["index.ts", "App.tsx", "src/**/*.{ts,tsx}"];

function getSharedPaths(...directoryNames) {
  return directoryNames.map((directoryName) => `src/shared/${directoryName}`);
}

const USER_INTERFACE_PATHS = ["src/features", "src/navigation", ...getSharedPaths("hooks", "components")];

const featureZones = readdirSync(new URL("src/features", import.meta.url)).map((featureName) => ({
  target: `src/features/${featureName}`,
  from: "src/features",
  except: [featureName],
  message: "A feature imports no other feature. Move the common code to src/shared.",
}));

const layerZones = [
  { target: ["index.ts", "App.tsx", "src"], from: ["dev", "test", "e2e", "server"], message: "Not part of the app." },
  {
    target: [
      "App.tsx",
      "src/store",
      ...USER_INTERFACE_PATHS,
      ...getSharedPaths("api", "database", "domain", "i18n", "services", "theme"),
    ],
    from: "src/shared/device/adapters",
    message: "Only index.ts imports device adapters.",
  },
  {
    target: USER_INTERFACE_PATHS,
    from: getSharedPaths("database", "api"),
    message: "Screens and hooks reach repositories and the API through a service.",
  },
  {
    target: ["src/features/**/*.tsx", "src/shared/components/**/*.tsx"],
    from: "src/shared/services/**",
    message: "Components reach services through a hook.",
  },
  {
    target: getSharedPaths("services", "database", "api", "device", "domain"),
    from: USER_INTERFACE_PATHS,
    message: "Lower layers do not import the user interface.",
  },
  {
    target: getSharedPaths("database", "api", "device", "domain"),
    from: ["src/store", "src/shared/services"],
    message: "Repositories, the API and device interfaces do not import services or stores.",
  },
  {
    target: "src/shared/domain",
    from: "src/shared",
    except: ["domain", "api/schema.generated.ts"],
    message: "Domain rules import only other domain rules and the generated API types.",
  },
];

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/*.generated.*", "ios", "android", "test-results", "playwright-report"]),
  expoConfig,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptConfigs.recommended],
    // The type checker reports these, and the rules parse every imported package.
    rules: {
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: [...featureZones, ...layerZones] },
      ],
      "no-restricted-properties": [
        "error",
        ...["PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
        { property: "formatToParts", message: "Hermes on iOS does not implement it for numbers." },
        { property: "toSorted", message: "Hermes does not implement it." },
        { property: "transaction", message: "Use batch(): other statements would interleave with this transaction." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "BinaryExpression[left.object.name='Platform'][right.value='web'], Property[key.name='web']",
          message: "The app has no browser branch. Pass a fake from dev/ instead.",
        },
      ],
    },
  },
  {
    files: ["server/{src,portal/src}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [{ target: "server", from: ["server/dev", "server/test", "src"], message: "Not part of the server." }],
        },
      ],
    },
  },
  {
    files: ["dev/launcher/**", "server/**"],
    // These rules protect Metro's inlining of variables, and Node runs these files unbundled.
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["e2e/**"],
    // Playwright requires an object pattern, also for a fixture without dependencies.
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
);
