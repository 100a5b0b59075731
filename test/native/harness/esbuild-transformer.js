import { transformSync, version } from "esbuild";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { basename, extname } from "node:path";

const LOADERS_BY_EXTENSION = { ".ts": "ts", ".tsx": "tsx" };
const TRANSFORMER_KEY = version + readFileSync(new URL(import.meta.url));

/** Compiles for Jest whatever has no Flow types. Babel takes minutes over the same files. */
export default {
  getCacheKey: (source, filename, { configString }) =>
    hash("sha1", TRANSFORMER_KEY + configString + filename + source),

  process(source, filename, { transformerConfig: { platform } }) {
    return transformSync(source, {
      // With an .mjs extension, esbuild would ignore the `__esModule` mark of default imports.
      sourcefile: basename(filename, ".mjs"),
      sourcemap: true,
      loader: LOADERS_BY_EXTENSION[extname(filename)] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      // Metro provides these two in a bundle.
      define: {
        "process.env.EXPO_OS": JSON.stringify(platform),
        "require.context": "globalThis.createRequireContext",
      },
    });
  },
};
