import { createBookedJob } from "../factories/jobs";
import { expect, getButton, getText, test } from "../harness/browser";

test("a rendering error shows a screen whose retry returns to Jobs", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner);
  // React logs the error that this test provokes.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route(`**/v1/jobs/${job.id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: {} }),
  );

  await page.goto(`/jobs/${job.id}`);
  await expect(getText(page, "Something went wrong")).toBeVisible();

  await getButton(page, "Try again").click();
  await expect(page.getByRole("heading", { name: "Jobs" })).toBeVisible();
});
