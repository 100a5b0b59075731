import { createOwner } from "./accounts";
import { createContact } from "./contacts";
import { getJanuaryTime } from "./requests";

/** Books an own-client job of 18,000 cents, by default for Monday 10:00-11:00. Other options go to POST /v1/jobs. */
export async function createOwnJob(system, { owner, contact, ...fields } = {}) {
  owner ??= await createOwner(system);
  contact ??= await createContact(owner);

  const job = await owner.post("/v1/jobs", {
    contactId: contact.id,
    trade: "plumbing",
    jobType: "leak_repair",
    priceCents: 18000,
    slotStart: getJanuaryTime("10:00"),
    ...fields,
  });

  return { owner, contact, job };
}

export async function listUpcomingJobs(professional) {
  const { items } = await professional.get(
    "/v1/jobs?segment=upcoming&limit=200",
  );

  return items;
}

export async function listUpcomingStarts(professional) {
  const jobs = await listUpcomingJobs(professional);

  return jobs.map((job) => job.slotStart);
}
