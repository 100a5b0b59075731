import { expect } from "vitest";

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  "a booked request has one job, and any other has none": `
    select job_requests.id from job_requests
    left join offers on offers.job_request_id = job_requests.id
    left join jobs on jobs.offer_id = offers.id
    group by job_requests.id
    having count(jobs.id) <> (job_requests.status = 'booked')::integer`,

  "only an open request has pending offers": `
    select offers.id from offers
    join job_requests on job_requests.id = offers.job_request_id
    where offers.status = 'pending' and job_requests.status <> 'open'`,

  "one person's reservations do not overlap": `
    select first.job_id, second.job_id as other_job_id from reservations as first
    join reservations as second on second.user_id = first.user_id and second.id > first.id
    where first.start_at < second.end_at and second.start_at < first.end_at`,

  "a booked job holds its slot for its assignee, or needs rescheduling": `
    select id from jobs
    where status = 'booked' and needs_rescheduling = exists (
      select from reservations
      where (job_id, user_id, start_at, end_at) = (jobs.id, assignee_id, slot_start, slot_end))`,

  "a no-show holds no slot": `
    select jobs.id from jobs join reservations on reservations.job_id = jobs.id
    where jobs.status = 'no_show'`,

  "an open job's assignee is in its business": `
    select jobs.id from jobs join users on users.id = jobs.assignee_id
    where jobs.status in ('booked', 'en_route', 'in_progress')
      and users.business_id is distinct from jobs.business_id`,
};

export async function checkBookingInvariants({ system }) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES))
    expect(await system.query(query), invariant).toEqual([]);
}
