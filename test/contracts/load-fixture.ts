import { resolve } from "node:path";

/** Imports the default export of the module at the path in the environment variable `variableName`, or at `defaultPath`. */
export async function loadFixture(variableName, defaultPath) {
  const fixtureModule = await import(
    resolve(process.env[variableName] ?? defaultPath)
  );

  return fixtureModule.default;
}
