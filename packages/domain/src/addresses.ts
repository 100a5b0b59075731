import { listFoldedWords } from "./text-keys";

const ABBREVIATIONS_BY_WORD = new Map([
  ["apartment", "apt"],
  ["avenue", "ave"],
  ["boulevard", "blvd"],
  ["circle", "cir"],
  ["court", "ct"],
  ["drive", "dr"],
  ["east", "e"],
  ["highway", "hwy"],
  ["lane", "ln"],
  ["north", "n"],
  ["parkway", "pkwy"],
  ["place", "pl"],
  ["road", "rd"],
  ["south", "s"],
  ["square", "sq"],
  ["street", "st"],
  ["suite", "ste"],
  ["terrace", "ter"],
  ["west", "w"],
]);

/** Bounds the number of keys per address. Later words are ignored. */
const MAX_KEY_WORD_COUNT = 12;

/** Appends `postcode` unless `addressText` already contains it. */
export function formatAddress({
  addressText,
  postcode,
}: {
  addressText: string;
  postcode: string | null;
}): string {
  return postcode && !addressText.includes(postcode)
    ? `${addressText} ${postcode}`.trim()
    : addressText;
}

/** Returns a key for each leading run of words, shortest first: "7", "7 birch" and "7 birch st" for "7 Birch Street". */
export function listAddressPrefixKeys(addressText: string): string[] {
  const words = listFoldedWords(addressText.replaceAll(".", ""))
    .slice(0, MAX_KEY_WORD_COUNT)
    .map((word) => ABBREVIATIONS_BY_WORD.get(word) ?? word);

  return words.map((_word, index) => words.slice(0, index + 1).join(" "));
}
