import { build } from "esbuild";
import type { FastifyInstance } from "fastify";
import { basename, extname, join } from "node:path";
import { JOB_PICTURES } from "../demo/data/job-pictures";
import { renderPicture } from "../demo/pictures";

const CONTENT_TYPES: Record<string, string> = {
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".css": "text/css; charset=utf-8",
  ".svg": "image/svg+xml",
  ".ttf": "font/ttf",
};

/** Bundles the page in memory, and serves its files and the sample pictures. */
export async function registerPageRoutes(app: FastifyInstance): Promise<void> {
  const { outputFiles } = await build({
    absWorkingDir: join(import.meta.dirname, "page"),
    entryPoints: ["index.html", "icon.svg", "main.tsx", "styles/index.css"],
    entryNames: "[name]",
    loader: { ".html": "copy", ".svg": "copy", ".ttf": "file" },
    bundle: true,
    format: "esm",
    outdir: "dist",
    write: false,
  });

  for (const { path, contents } of outputFiles) {
    const url = `/${basename(path)}`.replace("index.html", "");
    const contentType =
      CONTENT_TYPES[extname(path)] ?? "application/octet-stream";

    app.get(url, (_request, reply) =>
      reply.type(contentType).send(Buffer.from(contents)),
    );
  }

  for (const { name } of JOB_PICTURES) {
    app.get(`/pictures/${name}.jpg`, async (_request, reply) =>
      reply.type("image/jpeg").send(await renderPicture(name)),
    );
  }
}
