import { sumBy } from "es-toolkit";
import { expect } from "vitest";
import { getBill, listCharges } from "../factories/payments";
import { listJobs } from "./market";

const CHARGED_STATUSES = ["succeeded", "refunded"];

/** Shares no code with the product. It is exact for the simulation's quantities, which are quarters. */
function calculateAmounts({ lineItems }, { taxRatePpm }) {
  const subtotalCents = sumBy(lineItems, ({ qty, unitCents }) =>
    Math.round(qty * unitCents),
  );

  return {
    subtotalCents,
    totalCents: subtotalCents + Math.round((subtotalCents * taxRatePpm) / 1e6),
  };
}

/** Lists the money that the provider has taken. `jobId` is undefined for an attempt that the server does not know. */
async function listCompletedCharges(system) {
  const attempts = await system.query(
    "select payment_attempts.id, job_id from payment_attempts join payments on payments.id = payment_id",
  );

  return listCharges(system)
    .filter(({ state }) => CHARGED_STATUSES.includes(state.status))
    .map(({ attemptId, amountCents, state }) => ({
      jobId: attempts.find(({ id }) => id === attemptId)?.job_id,
      amountCents,
      status: state.status,
    }));
}

function checkPaidBill(bill, { subtotalCents, totalCents }) {
  const { quote, payment, approvals } = bill;
  expect(payment.amountCents, "the payment equals the bill").toBe(totalCents);

  if (quote && (!quote.isFromOffer || subtotalCents > 1.5 * quote.maxCents)) {
    expect(approvals, "the client approved the total").toContainEqual(
      expect.objectContaining({ status: "approved", totalCents }),
    );
  }
}

/** Checks that each paid marketplace job was charged its bill once, and that nothing else was charged. */
export async function checkBillingInvariants(market) {
  const paidJobs = (await listJobs(market)).filter(
    (job) => job.status === "paid",
  );
  const expectedCharges = [];

  for (const job of paidJobs) {
    const bill = await getBill(job.owner, job);
    const amounts = calculateAmounts(bill, job.business);
    checkPaidBill(bill, amounts);
    if (job.client)
      expectedCharges.push({
        jobId: job.id,
        amountCents: amounts.totalCents,
        status: bill.payment.status,
      });
  }

  const charges = await listCompletedCharges(market.system);
  expect(charges).toHaveLength(expectedCharges.length);
  expect(charges).toEqual(expect.arrayContaining(expectedCharges));
}
