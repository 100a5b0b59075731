import { range } from "es-toolkit";
import { createClient, createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { createMember } from "../factories/members";
import { createRandom } from "./random";

const CLIENT_COUNT = 4;

/** The business without prices sends offers with no quote, so each of its totals needs approval. */
const BUSINESSES = [
  { name: "Rivera Plumbing", memberCount: 2, taxRatePpm: 88_750 },
  { name: "Okafor and Sons", memberCount: 1 },
  { name: "Lin Repairs", memberCount: 0, prices: [] },
];

async function createBusiness(system, { memberCount, ...fields }) {
  const owner = await createOwner(system, fields);

  return {
    ...owner.business,
    owner,
    members: await Promise.all(
      range(memberCount).map(() => createMember(system, owner)),
    ),
    contact: await createContact(owner),
  };
}

/** Creates the simulation's actors, all in one area, and its own record of what has happened. */
export async function createMarket(system, seed) {
  return {
    system,
    random: createRandom(seed),
    businesses: await Promise.all(
      BUSINESSES.map((fields) => createBusiness(system, fields)),
    ),
    clients: await Promise.all(
      range(CLIENT_COUNT).map(() => createClient(system)),
    ),
    actionQueue: [],
    exercisedCases: [],
    ratings: [],
  };
}

export function listPeople({ owner, members }) {
  return [owner, ...members];
}

/** Lists every job with its state and its actors. The owner acts for an assignee who has been removed. */
export async function listJobs({ system, businesses, clients }) {
  const jobs = await system.query(`
    select jobs.id, jobs.status, jobs.business_id as "businessId", jobs.client_id as "clientId",
      jobs.assignee_id as "assigneeId", jobs.series_id as "seriesId", jobs.slot_start as "slotStart",
      payments.status as "paymentStatus", payments.paid_at as "paidAt", approvals.id as "approvalId"
    from jobs
    left join payments on payments.job_id = jobs.id and payments.withdrawn_at is null
    left join approvals on approvals.job_id = jobs.id and approvals.status = 'pending'
    order by jobs.created_at, jobs.slot_start, jobs.quote_max_cents, jobs.tax_rate_ppm`);

  return jobs.map((job) => {
    const business = businesses.find(({ id }) => id === job.businessId);

    return {
      ...job,
      business,
      owner: business.owner,
      assignee:
        listPeople(business).find(({ id }) => id === job.assigneeId) ??
        business.owner,
      client: clients.find(({ id }) => id === job.clientId),
    };
  });
}
