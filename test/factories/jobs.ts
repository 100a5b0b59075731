import { HOUR_MS } from "@doorstep/domain/time";
import { createOwner } from "./accounts";
import { createMember } from "./members";
import { createOffer, getJanuaryTime } from "./requests";

/** Books a marketplace job, by default for Monday 10:00-11:00. Other options go to `createOffer`. */
export async function createBookedJob(
  system,
  {
    slotStart = getJanuaryTime("10:00"),
    assigneeId,
    quote,
    ...offerOptions
  } = {},
) {
  const windowEnd = new Date(Date.parse(slotStart) + 4 * HOUR_MS).toISOString();
  const scenario = await createOffer(system, {
    windowStart: slotStart,
    windowEnd,
    ...offerOptions,
  });
  const job = await scenario.owner.post(
    `/v1/offers/${scenario.offer.id}/accept`,
    { slotStart, assigneeId, quote },
  );

  return { ...scenario, job };
}

/** Creates a business with one member, and books the default job for that member. */
export async function createMemberJob(system) {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);
  const scenario = await createBookedJob(system, {
    owner,
    assigneeId: member.id,
  });

  return { ...scenario, member };
}

export function performJobAction(professional, job, action) {
  return professional.post(`/v1/jobs/${job.id}/actions`, { action });
}

export function addLineItem(professional, job, lineItem) {
  return professional.put(
    `/v1/jobs/${job.id}/line-items/${crypto.randomUUID()}`,
    { label: "Labor and parts", qty: 1, ...lineItem },
  );
}

/** Creates a job that is in progress and has one line item of `totalCents`. */
export async function createStartedJob(
  system,
  { totalCents = 18000, ...options } = {},
) {
  const scenario = await createBookedJob(system, options);
  const job = await performJobAction(scenario.owner, scenario.job, "start");
  await addLineItem(scenario.owner, job, { unitCents: totalCents });

  return { ...scenario, job };
}

export async function createPaidJob(system, options) {
  const scenario = await createStartedJob(system, options);
  await scenario.owner.post(`/v1/jobs/${scenario.job.id}/complete`);
  await system.waitForTasks();

  return {
    ...scenario,
    job: await scenario.owner.get(`/v1/jobs/${scenario.job.id}`),
  };
}

export function getJob(professional, job) {
  return professional.get(`/v1/jobs/${job.id}`);
}

export async function listTimelineTypes(professional, job) {
  const { timeline } = await getJob(professional, job);

  return timeline.map((event) => event.type);
}

export function confirmJob(client, job) {
  return client.post(`/v1/client/jobs/${job.id}/confirm`, {
    slotStart: job.slotStart,
  });
}

export function moveJob(professional, job, slotStart, fields) {
  return professional.post(`/v1/jobs/${job.id}/move`, { slotStart, ...fields });
}

export function reassignJob(owner, job, assignee) {
  return owner.post(`/v1/jobs/${job.id}/reassign`, { assigneeId: assignee.id });
}

/** Adds a further visit or, given an existing `visitId`, moves it. */
export function saveVisit(
  professional,
  job,
  slotStart,
  visitId = crypto.randomUUID(),
) {
  return professional.put(`/v1/jobs/${job.id}/visits/${visitId}`, {
    slotStart,
  });
}

/** Lists the slots that the job holds, earliest first. */
export async function listReservations(system, job) {
  const rows = await system.query(
    "select * from reservations where job_id = $1 order by start_at",
    [job.id],
  );

  return rows.map((row) => ({
    id: row.id,
    userId: row.user_id,
    revision: row.revision,
    start: row.start_at.toISOString(),
    end: row.end_at.toISOString(),
  }));
}
