import { build, type Plugin } from "esbuild";

/** Workspace packages are TypeScript source and are bundled. Node resolves all other packages at run time. */
const externalPackages: Plugin = {
  name: "external-packages",
  setup(bundler) {
    bundler.onResolve({ filter: /^[^.]/ }, ({ path, kind }) =>
      kind === "entry-point" || path.startsWith("@doorstep/")
        ? null
        : { external: true },
    );
  },
};

export async function bundlePrograms(
  entryPaths: string[],
  outputDirectory: string,
): Promise<void> {
  await build({
    entryPoints: entryPaths,
    entryNames: "[name]",
    outdir: outputDirectory,
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    jsx: "automatic",
    jsxImportSource: "preact",
    sourcemap: true,
    plugins: [externalPackages],
  });
}
