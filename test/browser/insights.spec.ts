import { createClient, createOwner } from "../factories/accounts";
import { insertPastJob, insertPastRequest } from "../factories/past-records";
import { getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";

function getCard(page, name) {
  return page.getByRole("group", { name });
}

test("touching the earnings chart shows that week's amount", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await insertPastJob(system, {
    owner,
    time: "2026-12-23T15:00Z",
    payment: { amountCents: 42000 },
  });
  await insertPastJob(system, { owner, payment: { amountCents: 18000 } });
  const earnings = getCard(await openApp(owner, "/insights"), "Earnings");
  await expect(getText(earnings, "$600")).toBeVisible();

  // The center of the chart lies in the third of its five weeks.
  await earnings.getByRole("img", { name: "Earnings by week" }).click();

  await expect(earnings.getByRole("status")).toHaveText(/^Dec 21.*\$420$/);
});

test("a custom period shows figures where the preset has no data yet", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await insertPastJob(system, {
    owner,
    time: "2026-12-02T15:00Z",
    status: "no_show",
  });
  await insertPastJob(system, { owner, time: "2026-12-03T15:00Z" });
  const page = await openApp(owner, "/insights");
  await expect(getCard(page, "No-show rate")).toContainText("No data yet");

  await page.getByRole("tab", { name: "Custom" }).click();
  await getButton(page, /^First day/).click();
  await page.getByRole("radio", { name: "December 2, 2026" }).click();
  await getButton(page, "Show this period").click();

  await expect(getCard(page, "No-show rate")).toContainText("1 of 2 jobs");
});

test("the empty Offers list leads through missed work to the hours", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await insertPastRequest(system, await createClient(system), {
    windowStart: getJanuaryTime("09:00", 9),
    windowEnd: getJanuaryTime("11:00", 9),
  });
  const page = await openApp(owner);

  await getButton(page, "Work you missed").click();
  await expect(
    getText(page, /^Saturday morning .* would add the most: 1 request/),
  ).toBeVisible();
  await getButton(page, "Change hours").click();

  await expect(page).toHaveURL("/availability");
});
