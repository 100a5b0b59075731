/** Removes case, accents and the differences between typographic and plain punctuation. */
export function foldText(text: string): string {
  return text
    .replace(/[‘’´`]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[\u2010-\u2015]/g, "-")
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replace(/\s+/g, " ")
    .trim();
}

/** Returns the folded words of `text`. An apostrophe does not split a word. */
export function listFoldedWords(text: string): string[] {
  return (
    foldText(text)
      .replaceAll("'", "")
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** Returns one key for "E-mail", "email" and "E_MAIL". */
export function getLabelKey(label: string): string {
  return listFoldedWords(label).join("");
}
