import { getButton } from "../../harness/browser";

/** Confirms deletion on the open Delete my data screen. */
export async function confirmDeletion(page) {
  await getButton(page, "Download my data").waitFor();
  await getButton(page, "Delete my data").click();
  await getButton(page, "Delete permanently").click();
}
