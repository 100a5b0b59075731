export default {
  // A type in an exported signature is exported with it.
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreIssues: {
    // The jest-expo tests run inside the app and mock the app's own dependencies.
    "test/native/**": ["unlisted"],
    "**/*.generated.ts": ["types"],
  },
  workspaces: {
    ".": {
      entry: [
        "bench/programs/*.ts",
        "dev/console/page/main.tsx",
        "test/contracts/fixtures/*.ts",
        "test/harness/server-process-entry.ts",
      ],
      // The console's style sheet loads these fonts.
      ignoreDependencies: ["@expo-google-fonts/barlow"],
      project: ["{dev,test,bench}/**/*.{js,ts,tsx}"],
    },
    "apps/server": { includeEntryExports: true },
    "apps/mobile": { entry: ["src/app/**/*.tsx"] },
    "packages/*": { includeEntryExports: true },
  },
};
