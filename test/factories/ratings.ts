import { insertPastJob } from "./past-records";

export function rateClient(professional, job, rating = { stars: 5 }) {
  return professional.post(`/v1/jobs/${job.id}/ratings`, rating);
}

export function rateBusiness(client, job, rating = { stars: 5 }) {
  return client.post(`/v1/client/jobs/${job.id}/ratings`, rating);
}

/** Gives the owner's business a revealed review on a job paid just now. Other options are job fields. */
export async function createReview(system, { stars = 5, comment, ...options }) {
  const time = system.ports.clock.getNow().toISOString();
  const job = await insertPastJob(system, { ...options, time });

  await rateBusiness(options.client, job, { stars, comment });
  await rateClient(options.owner, job);
}
