/** Extracts text from a PDF that pdfkit wrote with embedded fonts. It is no general PDF parser. */
import { inflateSync } from "node:zlib";

function parseObjects(content) {
  const matches = content
    .toString("latin1")
    .matchAll(/^(\d+) 0 obj\n(.*?)\nendobj$/gms);

  return new Map([...matches].map(([, id, body]) => [id, body]));
}

function followReference(objects, object, key) {
  const [, id] = new RegExp(`/${key} (\\d+) 0 R`).exec(object);

  return objects.get(id);
}

function readStream(object) {
  const [, data] = /stream\n(.*)\nendstream/s.exec(object);

  return inflateSync(Buffer.from(data, "latin1")).toString("latin1");
}

function listHexStrings(text) {
  return [...text.matchAll(/<([\da-f ]*)>/g)].map(([, digits]) => digits);
}

function parseCodes(hexString) {
  return (hexString.match(/[\da-f]{4}/g) ?? []).map((code) =>
    parseInt(code, 16),
  );
}

/** Returns each glyph's text by glyph id. A character that the font lacks reads as NUL. */
function readGlyphTexts(objects, font) {
  const characterMap = readStream(followReference(objects, font, "ToUnicode"));

  return listHexStrings(characterMap.match(/\[.*\]/g).join()).map((hexString) =>
    String.fromCharCode(...parseCodes(hexString)),
  );
}

function readPageLines(objects, page) {
  const resources = followReference(objects, page, "Resources");
  const operators = readStream(followReference(objects, page, "Contents"));

  return [...operators.matchAll(/\/(F\d+) [\d.]+ Tf(.*?)ET/gs)].map(
    ([, fontName, textOperators]) => {
      const glyphTexts = readGlyphTexts(
        objects,
        followReference(objects, resources, fontName),
      );

      return listHexStrings(textOperators)
        .flatMap(parseCodes)
        .map((glyphId) => glyphTexts[glyphId])
        .join("");
    },
  );
}

/** Returns the lines of text on each page, in drawing order. */
export function readPdfPages(content) {
  const objects = parseObjects(content);

  return [...objects.values()]
    .filter((object) => object.includes("/Type /Page\n"))
    .map((page) => readPageLines(objects, page));
}
