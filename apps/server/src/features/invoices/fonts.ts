/** PDF's built-in fonts lack most accented letters. These are shared, because parsing them takes longer than drawing an invoice. */
import { create as parseFont } from "fontkit";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

// Module resolution also finds the files from a bundle.
const require = createRequire(import.meta.url);

function openFont(path: string): PDFKit.Mixins.PDFFontSource {
  const font = parseFont(readFileSync(path));

  // pdfkit accepts a fontkit font, which @types/pdfkit does not declare.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

export const REGULAR_FONT = openFont(
  require.resolve("@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf"),
);
export const BOLD_FONT = openFont(
  require.resolve("@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf"),
);
