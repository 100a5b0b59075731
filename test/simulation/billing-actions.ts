import { addLineItem } from "../factories/jobs";
import { listCharges } from "../factories/payments";

const PAYMENT_OUTCOMES = [
  "succeed",
  "fail",
  "timeout",
  "fail",
  "client_action",
];

/** Against a quote of 15,000-20,000 cents, these give totals below, inside and above the range that needs no approval. */
const UNIT_PRICES_CENTS = [3001, 12_345, 13_999, 41_003];

/** Gives each new charge the next of `PAYMENT_OUTCOMES`, however many are in flight. */
export function rotatePaymentOutcomes({ system, exercisedCases }) {
  const { paymentProvider } = system.ports;
  const createPayment = paymentProvider.createPayment.bind(paymentProvider);

  paymentProvider.createPayment = (input) => {
    paymentProvider.nextOutcome =
      PAYMENT_OUTCOMES[paymentProvider.charges.size % PAYMENT_OUTCOMES.length];
    if (!paymentProvider.charges.has(input.attemptId))
      exercisedCases.push(`charge ${paymentProvider.nextOutcome}`);

    return createPayment(input);
  };
}

/** Acts as the clients whose bank has asked them to confirm a charge. */
export function confirmPendingCharges(system) {
  for (const { attemptId, state } of listCharges(system)) {
    if (state.status === "pending")
      system.ports.paymentProvider.completeClientAction(attemptId);
  }
}

function isBillable(job) {
  return (
    job.status === "in_progress" ||
    (job.status === "completed" && !job.paymentStatus && !job.approvalId)
  );
}

function isUnpaid(job) {
  return ["requested", "failed"].includes(job.paymentStatus);
}

function defineApprovalAction(status, weight) {
  return {
    weight,
    isEligible: (job) => job.approvalId,
    perform: (_, job) =>
      job.client.post(`/v1/client/jobs/${job.id}/approvals/${job.approvalId}`, {
        status,
      }),
  };
}

export const BILLING_ACTIONS = {
  requestPayment: {
    weight: 9,
    isEligible: isBillable,
    async perform({ random }, job) {
      await addLineItem(job.assignee, job, {
        qty: random.pickItem([1, 1.25, 1.5]),
        unitCents: random.pickItem(UNIT_PRICES_CENTS),
      });
      await job.assignee.post(`/v1/jobs/${job.id}/complete`);
    },
  },
  addDiscount: {
    weight: 1,
    isEligible: (job) => isBillable(job) || job.approvalId,
    perform: (_, job) => addLineItem(job.owner, job, { unitCents: -101 }),
  },
  approveTotal: defineApprovalAction("approved", 5),
  declineTotal: defineApprovalAction("declined", 1),
  payAsClient: {
    weight: 3,
    isEligible: (job) => job.client && isUnpaid(job),
    perform: ({ random }, job) =>
      job.client.post(`/v1/client/jobs/${job.id}/pay`, {
        cardToken: random.pickItem(["tok_visa", "tok_mastercard"]),
      }),
  },
  retryPayment: {
    weight: 2,
    isEligible: (job) => job.paymentStatus === "failed",
    perform: (_, job) => job.assignee.post(`/v1/jobs/${job.id}/payment/retry`),
  },
  withdrawPayment: {
    weight: 1,
    isEligible: isUnpaid,
    perform: (_, job) =>
      job.assignee.post(`/v1/jobs/${job.id}/payment/withdraw`),
  },
  recordPayment: {
    weight: 2,
    isEligible: (job) => !job.client && (isBillable(job) || isUnpaid(job)),
    perform: (_, job) =>
      job.assignee.post(`/v1/jobs/${job.id}/payment/record`, {
        method: "cash",
      }),
  },
  refundPayment: {
    weight: 1,
    isEligible: (job) => job.client && job.paymentStatus === "succeeded",
    perform: (_, job) => job.owner.post(`/v1/jobs/${job.id}/payment/refund`),
  },
};
