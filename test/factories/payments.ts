import { createOwner } from "./accounts";
import { createStartedJob, performJobAction } from "./jobs";
import { createOwnJob } from "./own-jobs";

export function getBill(professional, job) {
  return professional.get(`/v1/jobs/${job.id}/bill`);
}

export async function getPayment(professional, job) {
  const { payment } = await getBill(professional, job);

  return payment;
}

/** Requests payment, waits for its outcome and returns the bill. */
export async function requestPayment(system, professional, job) {
  await professional.post(`/v1/jobs/${job.id}/complete`);
  await system.waitForTasks();

  return getBill(professional, job);
}

/** Posts `action` (retry, withdraw, record or refund), waits for its outcome and returns the payment. */
export async function performPaymentAction(
  system,
  { owner, job },
  action,
  body,
) {
  await owner.post(`/v1/jobs/${job.id}/payment/${action}`, body);
  await system.waitForTasks();

  return getPayment(owner, job);
}

/** Creates a job whose total was requested, with the provider's `outcome`. Other options go to `createStartedJob`. */
export async function createBilledJob(
  system,
  { outcome = "succeed", ...options } = {},
) {
  const scenario = await createStartedJob(system, options);
  system.ports.paymentProvider.nextOutcome = outcome;

  return {
    ...scenario,
    bill: await requestPayment(system, scenario.owner, scenario.job),
  };
}

export async function createStartedOwnJob(system, options) {
  const scenario = await createOwnJob(system, options);
  await performJobAction(scenario.owner, scenario.job, "start");

  return scenario;
}

/** Creates an owner in a market whose currency is JPY, who charges 8000 yen for a leak repair. */
export async function createYenOwner(system) {
  const price = {
    trade: "plumbing",
    jobType: "leak_repair",
    unit: "job",
    minCents: 8000,
    maxCents: 8000,
  };
  const { currency } = system.settings;

  system.settings.currency = "JPY";
  try {
    return await createOwner(system, { prices: [price] });
  } finally {
    system.settings.currency = currency;
  }
}

/** Lists what the provider was asked to charge, oldest first. */
export function listCharges(system) {
  return [...system.ports.paymentProvider.charges.values()];
}

export async function countTimelineEntries(professional, job, type) {
  const { timeline } = await professional.get(`/v1/jobs/${job.id}`);

  return timeline.filter((entry) => entry.type === type).length;
}
