import { getButton } from "../../harness/browser";

/** Fills in and books the open New job form, whose client is already chosen. */
export async function bookOwnJob(
  page,
  { jobType, price, day, startTime, repeat = "Just once" },
) {
  await page.getByRole("textbox", { name: "Price", exact: true }).fill(price);
  for (const name of [jobType, day, startTime, repeat])
    await page.getByRole("radio", { name, exact: true }).click();

  await getButton(page, /^Book /).click();
  await page.getByRole("heading", { name: "Job", exact: true }).waitFor();
}
