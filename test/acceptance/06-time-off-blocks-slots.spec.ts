import { createOffer, getJanuaryTime } from "../factories/requests";
import { chooseHour } from "../browser/steps/availability";
import { expect, getButton, getText, test } from "../harness/browser";

test("with time off on Monday from 9 to 12, the 10:00 slot is not offered", async ({
  system,
  openApp,
}) => {
  const { owner } = await createOffer(system, {
    windowStart: getJanuaryTime("10:00"),
    windowEnd: getJanuaryTime("13:00"),
  });
  const page = await openApp(owner);

  await page.getByRole("tab", { name: "Calendar" }).click();
  await getButton(page, "Hours and time off").click();
  await getButton(page, "Add time off").click();
  const sheet = page.getByRole("dialog", { name: "Add time off" });
  await getButton(sheet, /^First day:/).click();
  await page.getByRole("radio", { name: "January 11, 2027" }).click();
  await sheet.getByRole("switch", { name: "All day" }).click();
  await chooseHour(sheet, "From", "9 AM");
  await chooseHour(sheet, "Until", "12 PM");
  await getButton(sheet, "Save").click();
  await expect(getText(page, "Mon, Jan 11, 9:00 AM–12:00 PM")).toBeVisible();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Jobs" }).click();
  await getButton(page, /Leaking sink trap/).click();
  await getButton(page, "Accept").click();

  await expect(page.getByRole("radio", { name: /[AP]M$/ })).toHaveText([
    "12:00 PM",
    "12:30 PM",
  ]);
});
