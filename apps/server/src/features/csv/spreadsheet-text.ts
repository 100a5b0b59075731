/**
 * Matches text that a spreadsheet would run as a formula, or turn into a number that drops a leading
 * zero or trailing digits. A negative amount does not match. Text that looks escaped does, so that
 * escaping is reversible.
 */
export const NEEDS_ESCAPE =
  /^(?!-\d+(\.\d+)?$)([=+\-@＝＋－＠\t\r\n]|0\d+$|\d{12,}$|'\P{L})/u;

/** Reverses both ways to mark a cell as text: a leading apostrophe, and the formula `="02108"`. */
export function unescapeCell(cell: string): string {
  // Before a letter, as in "'t Hart", the apostrophe is part of the text.
  return /^'\P{L}/u.test(cell)
    ? cell.slice(1)
    : cell.replace(/^="([^"]*)"$/, "$1");
}
