import { createOwner } from "../factories/accounts";
import { setWeeklyHours } from "../factories/calendar";
import { createBookedJob, performJobAction } from "../factories/jobs";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { chooseHour } from "./steps/availability";

test("a booking in next week's grid opens its job", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, "/calendar");

  await page.getByRole("tab", { name: "Week" }).click();
  await getButton(page, "Next week").click();
  await getButton(
    page.getByRole("group", { name: "Mon, Jan 11" }),
    /Leaking sink trap/,
  ).click();

  await expect(page).toHaveURL(`/jobs/${job.id}`);
});

test("New job from next week's grid starts on that week's first working day", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/calendar");

  await page.getByRole("tab", { name: "Week" }).click();
  await getButton(page, "Next week").click();
  await getButton(page, "New job").click();

  await expect(page.getByRole("radio", { name: "Mon, Jan 11" })).toBeChecked();
});

test("Today returns to the line for now, in the device's labeled zone", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/calendar", {
    timezoneId: "America/Chicago",
  });
  await getButton(page, "Next day").click();

  await getButton(page, "Today").click();

  await expect(
    page.getByRole("img", { name: "Now, 8:00 AM" }),
  ).toBeInViewport();
  await expect(
    getText(page, "Shown in Chicago time. The business is on New York time."),
  ).toBeVisible();
});

test("split hours copied over a booking warn until it is cancelled", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, "/availability");

  await getButton(page, /^Tuesday/).click();
  await chooseHour(
    page.getByRole("group", { name: "Hours 1" }),
    "Until",
    "10 AM",
  );
  await getButton(page, "Add more hours").click();
  await chooseHour(
    page.getByRole("group", { name: "Hours 2" }),
    "Until",
    "Midnight",
  );
  await page.getByRole("checkbox", { name: "Mon" }).click();
  await getButton(page, "Save").click();

  await expect(
    getButton(page, "Monday 8:00 AM–10:00 AM, 11:00 AM–Midnight"),
  ).toBeVisible();
  const warning = getText(page, "1 booking falls outside these hours");
  await expect(warning).toBeVisible();

  await performJobAction(owner, job, "cancel");
  await expect(warning).toBeHidden();
});

test("hours that end at midnight list their last slot, 11:00 PM, under Monday", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await setWeeklyHours(owner, [
    { weekday: 1, startMinute: 20 * 60, endMinute: 24 * 60 },
  ]);
  const { offer } = await createOffer(system, {
    owner,
    windowEnd: getJanuaryTime("12:00", 12),
  });
  const page = await openApp(owner, `/offers/${offer.id}`);

  await getButton(page, "Accept").click();

  await expect(
    page.getByRole("radiogroup", { name: "Day" }).getByRole("radio"),
  ).toHaveText(["Mon, Jan 11"]);
  await expect(
    page
      .getByRole("radiogroup", { name: "Start time" })
      .getByRole("radio")
      .last(),
  ).toHaveText("11:00 PM");
});
