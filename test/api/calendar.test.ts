import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { addTimeOff, getCalendar, setWeeklyHours } from "../factories/calendar";
import {
  createBookedJob,
  createStartedJob,
  performJobAction,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("the calendar holds a day's hours, time off and bookings", async () => {
  const { owner, job } = await createBookedJob(system);
  await addTimeOff(owner, "13:00", "15:00", "Dentist");

  expect((await getCalendar(owner)).people).toMatchObject([
    {
      workingPeriods: [
        { start: getJanuaryTime("08:00"), end: getJanuaryTime("17:00") },
      ],
      timeOff: [{ start: getJanuaryTime("13:00"), note: "Dentist" }],
      bookings: [{ jobId: job.id, start: job.slotStart, end: job.slotEnd }],
    },
  ]);
});

test("a cancelled job leaves the calendar", async () => {
  const { owner, job } = await createBookedJob(system);

  await performJobAction(owner, job, "cancel");

  expect((await getCalendar(owner)).people[0].bookings).toEqual([]);
});

test("the owner's calendar holds the whole team, the owner first", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner, { displayName: "Ada Lin" });

  expect((await getCalendar(owner)).people).toMatchObject([
    { id: owner.id },
    { id: member.id },
  ]);
});

test("a member's calendar holds only their own bookings", async () => {
  const { owner } = await createBookedJob(system);
  const member = await createMember(system, owner);

  expect((await getCalendar(member)).people).toMatchObject([
    { id: member.id, bookings: [] },
  ]);
});

test("a worked visit leaves a member's calendar when its job is reassigned", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);
  const { job } = await createStartedJob(system, {
    owner,
    assigneeId: member.id,
  });
  await system.setClock(getJanuaryTime("12:00"));

  await owner.post(`/v1/jobs/${job.id}/reassign`, { assigneeId: owner.id });

  expect((await getCalendar(member)).people[0].bookings).toEqual([]);
});

test("a no-show leaves the calendar before the deadline processor runs", async () => {
  const { owner } = await createBookedJob(system);

  system.ports.clock.setNow(new Date(getJanuaryTime("10:31")));

  expect((await getCalendar(owner)).people[0].bookings).toEqual([]);
});

test("working hours follow the business's clock change", async () => {
  const owner = await createOwner(system, { timeZone: "America/Chicago" });
  await setWeeklyHours(owner, [
    { weekday: 0, startMinute: 15 * 60, endMinute: 18 * 60 },
  ]);

  const { people } = await getCalendar(owner, {
    start: "2027-03-07T00:00:00Z",
    end: "2027-03-15T00:00:00Z",
  });

  expect(people[0].workingPeriods.map(({ start }) => start)).toEqual([
    "2027-03-07T21:00:00.000Z",
    "2027-03-14T20:00:00.000Z",
  ]);
});

test.each([
  ["reversed", "2027-01-01T00:00:00Z"],
  ["decades-long", "2099-01-01T00:00:00Z"],
  ["unreadable", "tomorrow"],
])("a period that is %s is refused", async (_description, end) => {
  await expect(
    getCalendar(await createOwner(system), { end }),
  ).rejects.toMatchObject({ code: "invalid_input", field: "end" });
});

test("time off over a booking reports it and leaves it booked", async () => {
  const { owner, job } = await createBookedJob(system);

  const { conflicts } = await addTimeOff(owner, "10:30", "12:00");

  expect(conflicts).toMatchObject([{ jobId: job.id }]);
  expect((await owner.get(`/v1/jobs/${job.id}`)).status).toBe("booked");
});

test("time off that starts as a booking ends reports no conflict", async () => {
  const { owner } = await createBookedJob(system);

  expect((await addTimeOff(owner, "11:00", "12:00")).conflicts).toEqual([]);
});

test("hours that end during a booking report it and leave it booked", async () => {
  const { owner, job } = await createBookedJob(system);

  const { conflicts } = await setWeeklyHours(owner, [
    { weekday: 1, startMinute: 8 * 60, endMinute: 10.5 * 60 },
  ]);

  expect(conflicts).toMatchObject([{ jobId: job.id }]);
  expect((await owner.get(`/v1/jobs/${job.id}`)).status).toBe("booked");
});

test("hours that exactly cover a booking report no conflict", async () => {
  const { owner } = await createBookedJob(system);

  const { conflicts } = await setWeeklyHours(owner, [
    { weekday: 1, startMinute: 10 * 60, endMinute: 11 * 60 },
  ]);

  expect(conflicts).toEqual([]);
});

test("retried time off is added once", async () => {
  const owner = await createOwner(system);
  const path = `/v1/users/${owner.id}/time-off`;
  const timeOff = {
    id: crypto.randomUUID(),
    start: getJanuaryTime("12:00"),
    end: getJanuaryTime("13:00"),
  };

  await owner.post(path, timeOff);
  await owner.post(path, timeOff);

  expect(await owner.get(path)).toMatchObject({ items: [timeOff] });
});
