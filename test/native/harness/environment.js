import preset from "jest-expo/jest-preset.js";
import { createRequire } from "node:module";
import { register } from "tsx/esm/api";

const PresetEnvironment = createRequire(import.meta.url)(
  preset.testEnvironment,
);

register();

/** Loads the server and the factories once per worker, as plain Node modules. */
export default class Environment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.backend = await import("./backend.ts");
  }
}
