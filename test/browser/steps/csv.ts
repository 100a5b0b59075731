import { getButton } from "../../harness/browser";

/** Picks a file with `content` on the open import screen. */
export async function chooseCsvFile(page, content, name = "list.csv") {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, /Choose (a|another) file/).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** Imports `content` from the Prices or Clients screen, as `kind` says, and returns to that screen. */
export async function importCsvFile(page, kind, content) {
  await getButton(page, `Import ${kind}`).click();
  await chooseCsvFile(page, content);
  await getButton(page, /^Import \d/).click();
  await getButton(page, "Done").click();
}
