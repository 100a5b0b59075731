import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { noLeakedNumber } from "./dev/eslint/no-leaked-number.js";

const TEST_FILES = ["test/**", "**/*.test.ts", "*.config.*"];

/** TypeScript's DOM library declares these, and a phone has none of them. */
const BROWSER_GLOBALS = [
  "addEventListener",
  "alert",
  "BroadcastChannel",
  "confirm",
  "crypto",
  "document",
  "EventSource",
  "history",
  "indexedDB",
  "localStorage",
  "location",
  "matchMedia",
  "MessageEvent",
  "navigator",
  "open",
  "sessionStorage",
  "window",
];

/** What Hermes lacks on at least one platform. The app's `lib` setting keeps out later ECMAScript. */
const PROPERTIES_MISSING_IN_HERMES = [
  ...[
    "DisplayNames",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  ...["formatRange", "formatRangeToParts", "formatToParts"].map((property) => ({
    property,
  })),
];

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".data",
    "test-results",
    "**/*.generated.ts",
  ]),
  {
    files: ["apps/mobile/**", "dev/app/**"].map(
      (pattern) => `${pattern}/*.{ts,tsx}`,
    ),
    extends: [expoConfig],
    rules: {
      // TypeScript checks imports.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      // React Native text is not HTML.
      "react/no-unescaped-entities": "off",
    },
  },
  {
    // Code that runs on phones. Only the server writes notification text.
    files: ["{apps/mobile,packages/*}/src/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "packages/domain/src/notification-text.ts"],
    plugins: { doorstep: { rules: { "no-leaked-number": noLeakedNumber } } },
    rules: {
      "doorstep/no-leaked-number": "error",
      "no-restricted-globals": ["error", ...BROWSER_GLOBALS],
      "no-restricted-properties": ["error", ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      "@typescript-eslint/no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "lucide-react-native",
              message:
                "Import lucide-react-native/icons/NAME; the root adds 2.6 MB.",
              allowTypeImports: true,
            },
            {
              name: "date-fns",
              message: "Import date-fns/NAME; Metro does not tree-shake.",
            },
          ],
        },
      ],
    },
  },
  {
    // The SVG attributes x and y inherit the tag from transform props of the same names.
    files: ["apps/mobile/src/features/insights/charts/*.tsx"],
    rules: { "@typescript-eslint/no-deprecated": "off" },
  },
);
