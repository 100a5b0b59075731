import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { loadEnvironmentFile } from "./environment";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium(): string {
  loadEnvironmentFile();

  const directories = (process.env.PATH ?? "").split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap((name) =>
      directories.map((directory) => join(directory, name)),
    ).find(existsSync);
  if (!executablePath)
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );

  return executablePath;
}
