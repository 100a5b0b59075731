import { createRequire } from "node:module";
import { dirname } from "node:path";
import { fileURLToPath } from "node:url";

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));
const HARNESS_DIRECTORY = `${ROOT_DIRECTORY}test/native/harness`;

/** Packages that ship only untranspiled code or ES modules. */
const TRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@sentry/react-native",
  "lucide-react-native",
  "standard-navigation",
  "d3-",
];

const resolveFromApp = createRequire(
  `${ROOT_DIRECTORY}apps/mobile/package.json`,
).resolve;

// The zone that expo-localization's mock reports. Workers inherit it.
process.env.TZ = "America/New_York";

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: ROOT_DIRECTORY,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/+([a-z-]).test.ts", `**/*.${platform}.test.ts`],
    testEnvironment: `${HARNESS_DIRECTORY}/environment.js`,
    setupFilesAfterEnv: [
      `${HARNESS_DIRECTORY}/mock-native-modules.ts`,
      `${HARNESS_DIRECTORY}/install-networking.ts`,
    ],
    // Like Metro, resolve every import of React to the app's copy.
    moduleNameMapper: {
      "^react($|/.*)": `${dirname(resolveFromApp("react"))}$1`,
    },
    transform: {
      "^(?!.*/node_modules/@?react-native/).*\\.(m?js|[jt]sx?)$": [
        `${HARNESS_DIRECTORY}/esbuild-transformer.js`,
        { platform },
      ],
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: [resolveFromApp("expo/internal/babel-preset")],
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGES.join("|")})`,
      "/test/native/.*\\.js$",
    ],
  };
}

export default {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  maxWorkers: 2,
};
