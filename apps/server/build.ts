/** Bundles the server and the operator command into dist/server, or into the directory given as the argument. */
import { build, type Plugin } from "esbuild";
import { fileURLToPath } from "node:url";

/** Workspace packages are TypeScript source and are bundled. Node resolves all other packages at run time. */
const externalPackages: Plugin = {
  name: "external-packages",
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ path }) =>
      path.startsWith("@doorstep/") ? null : { external: true },
    );
  },
};

await build({
  absWorkingDir: fileURLToPath(new URL(".", import.meta.url)),
  entryPoints: ["./src/main.ts", "./src/support-command.ts"],
  outdir: process.argv[2] ?? "../../dist/server",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  jsx: "automatic",
  jsxImportSource: "preact",
  sourcemap: true,
  plugins: [externalPackages],
  logLevel: "info",
});
