import {
  createBookedJob,
  createMemberJob,
  createPaidJob,
  getJob,
  performJobAction,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { chooseSlot } from "./steps/slots";

test("a booked job is moved to a later week", async ({ system, openApp }) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);

  await getButton(page, /Move$/).click();
  await getButton(page, "Later").click();
  await chooseSlot(page, {
    day: "Tue, Jan 19",
    time: "2:00 PM",
    confirmLabel: /^Move to /,
  });

  await expect(getText(page, "Tue, Jan 19, 2:00–3:00 PM")).toBeVisible();
});

test("a missed confirmation shows on the job's card and on the job", async ({
  system,
  openApp,
}) => {
  const { owner } = await createBookedJob(system);
  await system.setClock(getJanuaryTime("22:00", 10));
  const page = await openApp(owner);

  await page.getByRole("tab", { name: "Upcoming" }).click();
  await getButton(page, /Leaking sink trap.*Not confirmed/).click();

  await expect(getText(page, "Maya hasn't confirmed")).toBeVisible();
});

test("a no-show is corrected to a job in progress", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  await system.setClock(getJanuaryTime("10:30"));
  const page = await openApp(owner, `/jobs/${job.id}`);
  await expect(getText(page, "Not started within 30 minutes")).toBeVisible();

  await getButton(page, "I did this job").click();

  await expect(getText(page, "In progress")).toBeVisible();
});

test("a job that needs a new time or person is reassigned to a free member", async ({
  system,
  openApp,
}) => {
  const { owner, member, job } = await createMemberJob(system);
  await createMember(system, owner, { displayName: "Lena Park" });
  await createOwnJob(system, { owner });
  await owner.delete(`/v1/team/members/${member.id}`);
  const page = await openApp(owner, `/jobs/${job.id}`);
  await expect(getText(page, "Needs a new time or person")).toBeVisible();

  await getButton(page, /Reassign$/).click();
  await page.getByRole("radio", { name: "Lena Park" }).click();
  await getButton(page, "Assign to Lena Park").click();

  await expect(getButton(page, /^Lena Park.*Reassign$/)).toBeVisible();
  await expect(getText(page, "Needs a new time or person")).toBeHidden();
});

test("Nobody home makes a job that is on the way a no-show", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  await performJobAction(owner, job, "depart");
  await system.setClock(getJanuaryTime("10:31"));
  const page = await openApp(owner, `/jobs/${job.id}`);

  await getButton(page, "Nobody home").click();
  await getButton(page, "Mark as a no-show").click();

  await expect(getButton(page, "I did this job")).toBeVisible();
  expect(await getJob(owner, job)).toMatchObject({ status: "no_show" });
});

test("a billed job still shows its quote", async ({ system, openApp }) => {
  const { owner, job } = await createPaidJob(system);

  const page = await openApp(owner, `/jobs/${job.id}`);

  await expect(getText(page, "Quoted $150–$200")).toBeVisible();
});

test("in another time zone, a job and its slots name the zone", async ({
  system,
  openApp,
}) => {
  const note = "Shown in Chicago time. The business is on New York time.";
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`, {
    timezoneId: "America/Chicago",
  });
  await expect(getText(page, note)).toBeVisible();

  await getButton(page, /Move$/).click();

  await expect(getText(page.getByRole("dialog"), note)).toBeVisible();
});
