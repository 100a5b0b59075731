import { createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { createMember } from "../factories/members";
import { createOwnJob, listUpcomingStarts } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { bookOwnJob } from "./steps/own-jobs";

test("a landscaper books a client every two weeks across a clock change, and moves a rained-off visit", async ({
  system,
  openApp,
}) => {
  await system.setClock("2027-03-01T14:00:00Z");
  const owner = await createOwner(system, {
    trades: ["landscaping"],
    prices: [],
  });
  const page = await openApp(owner);

  await getButton(page, "New job").click();
  await page
    .getByRole("searchbox", { name: "Search clients" })
    .fill("Ines Moreau");
  await getButton(page, "Add a new client").click();
  await getButton(page, "Save client").click();
  await getButton(page, /^Ines Moreau/).waitFor();
  await bookOwnJob(page, {
    jobType: "Lawn mowing",
    price: "65",
    day: "Thu, Mar 4",
    startTime: "9:00 AM",
    repeat: "Every 2 weeks",
  });

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Upcoming" }).click();
  await getButton(page, /Thu, Mar 18, 9:00/).click();
  await getButton(page, /Move$/).click();
  await page.getByRole("radio", { name: "Fri, Mar 19" }).click();
  await page.getByRole("radio", { name: "1:00 PM" }).click();
  await getButton(page, /^Move to /).click();
  await expect(page.getByRole("dialog")).toBeHidden();

  expect(await listUpcomingStarts(owner)).toEqual([
    "2027-03-04T14:00:00.000Z",
    "2027-03-19T17:00:00.000Z",
    "2027-04-01T13:00:00.000Z",
    "2027-04-15T13:00:00.000Z",
    "2027-04-29T13:00:00.000Z",
    "2027-05-13T13:00:00.000Z",
  ]);
});

test("New job takes its client, person and start from the link, and its price from the price list", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const contact = await createContact(owner);
  const member = await createMember(system, owner);
  const start = getJanuaryTime("14:00", 27);
  const ids = { contactId: contact.id, assigneeId: member.id };
  const page = await openApp(
    owner,
    `/new-job?${new URLSearchParams({ ...ids, start })}`,
  );

  await page.getByRole("radio", { name: "Leak repair" }).click();
  await getButton(page, "$150").click();
  await getButton(page, /^Book /).click();
  await page.getByRole("heading", { name: "Job", exact: true }).waitFor();

  const { items } = await owner.get("/v1/jobs?segment=upcoming");
  expect(items).toMatchObject([
    { ...ids, slotStart: start, quoteMaxCents: 15000 },
  ]);
});

test("New job falls back to the owner when the chosen person lacks the trade", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system, { trades: ["plumbing", "roofing"] });
  const member = await createMember(system, owner, { trades: ["roofing"] });

  const page = await openApp(owner, `/new-job?assigneeId=${member.id}`);

  await expect(page.getByRole("radio", { name: "10:00 AM" })).toBeVisible();
});

test("a visit that conflicts with a booking is shown on its series and can be skipped", async ({
  system,
  openApp,
}) => {
  const { owner } = await createOwnJob(system, {
    slotStart: getJanuaryTime("10:00", 25),
  });
  const { job } = await createOwnJob(system, { owner, intervalWeeks: 2 });
  const page = await openApp(owner, `/jobs/${job.id}`);
  const conflictNotice = getText(
    page,
    "1 other visit clashes with the calendar",
  );
  await expect(conflictNotice).toBeVisible();

  await getButton(page, "Mon, Jan 25").click();
  await getButton(page, "Skip this visit").click();
  await getButton(page, "Yes, skip it").click();
  await getButton(page, "Back").click();

  await expect(getText(page, "Every 2 weeks")).toBeVisible();
  await expect(conflictNotice).toBeHidden();
});

test("ending a series removes the later visits", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createOwnJob(system, { intervalWeeks: 4 });
  const page = await openApp(owner, `/jobs/${job.id}`);

  await getButton(page, "End series").click();
  await getButton(page, "Yes, end the series").click();

  await expect(getText(page, "Every 4 weeks")).toBeHidden();
  expect(await listUpcomingStarts(owner)).toEqual([job.slotStart]);
});
