import { getJanuaryTime } from "../../factories/requests";
import {
  ANY_OWNER,
  ANY_PROFESSIONAL,
  OWNER,
  OWNER_AND_ASSIGNEE,
} from "../callers";

/** Free for the owner and for the assignee. */
const slotStart = getJanuaryTime("15:00");

function buildJobRequest(job, params) {
  return { allowed: OWNER_AND_ASSIGNEE, params: { id: job.id, ...params } };
}

function buildOwnerRequest(record) {
  return { allowed: OWNER, params: { id: record.id } };
}

function buildOfferRequests({ pendingOffer, accounts }) {
  const offer = buildOwnerRequest(pendingOffer);
  const assigneeId = accounts.assignee.id;

  return {
    "GET /v1/offers": { allowed: ANY_OWNER },
    "GET /v1/offers/{id}": offer,
    "GET /v1/offers/{id}/slots": { ...offer, query: { assigneeId } },
    "POST /v1/offers/{id}/accept": {
      ...offer,
      body: {
        slotStart,
        assigneeId,
        quote: { minCents: 15000, maxCents: 20000 },
      },
    },
    "POST /v1/offers/{id}/decline": {
      ...offer,
      body: { declineReason: "Too far" },
    },
  };
}

function buildSchedulingRequests({ jobs, accounts, contact }) {
  const { bookedJob, startedJob, seriesJob } = jobs;
  const assigneeId = accounts.assignee.id;
  const visitId = startedJob.furtherVisits[0].id;
  const visit = buildJobRequest(startedJob, { visitId });

  return {
    "GET /v1/slots": {
      allowed: OWNER,
      refusalCode: "assignee_lacks_trade",
      query: { trade: "plumbing", assigneeId: accounts.owner.id },
    },
    "POST /v1/jobs": {
      allowed: OWNER,
      body: {
        contactId: contact.id,
        trade: "plumbing",
        jobType: "leak_repair",
        priceCents: 18000,
        intervalWeeks: 4,
        slotStart,
        assigneeId,
      },
    },
    "GET /v1/jobs/{id}/series-conflicts": buildOwnerRequest(seriesJob),
    "POST /v1/jobs/{id}/end-series": buildOwnerRequest(seriesJob),
    "GET /v1/jobs/{id}/slots": {
      ...buildJobRequest(startedJob),
      query: { assigneeId, visitId },
    },
    "POST /v1/jobs/{id}/move": {
      ...buildJobRequest(bookedJob),
      body: { slotStart, assigneeId },
    },
    "GET /v1/jobs/{id}/assignees": buildOwnerRequest(bookedJob),
    "POST /v1/jobs/{id}/reassign": {
      ...buildOwnerRequest(bookedJob),
      body: { assigneeId: accounts.unassignedMember.id },
    },
    "PUT /v1/jobs/{id}/visits/{visitId}": { ...visit, body: { slotStart } },
    "DELETE /v1/jobs/{id}/visits/{visitId}": visit,
  };
}

function buildPaymentRequests({ jobs, lineItem }) {
  const { startedJob, startedOwnJob, unpaidJob, paidJob } = jobs;
  const line = buildJobRequest(startedJob, { lineItemId: lineItem.id });

  return {
    "GET /v1/payments": { allowed: ANY_OWNER },
    "GET /v1/jobs/{id}/bill": buildJobRequest(paidJob),
    "GET /v1/jobs/{id}/invoice": buildJobRequest(paidJob),
    "PUT /v1/jobs/{id}/line-items/{lineItemId}": {
      ...line,
      body: { label: "Labor", qty: 1, unitCents: 16000 },
    },
    "DELETE /v1/jobs/{id}/line-items/{lineItemId}": line,
    "POST /v1/jobs/{id}/complete": buildJobRequest(startedJob),
    "POST /v1/jobs/{id}/payment/retry": buildJobRequest(unpaidJob),
    "POST /v1/jobs/{id}/payment/withdraw": buildJobRequest(unpaidJob),
    "POST /v1/jobs/{id}/payment/record": {
      ...buildJobRequest(startedOwnJob),
      body: { method: "cash" },
    },
    "POST /v1/jobs/{id}/payment/refund": buildOwnerRequest(paidJob),
  };
}

export function buildJobRequests(fixture) {
  const { bookedJob, paidJob } = fixture.jobs;

  return {
    ...buildOfferRequests(fixture),
    ...buildSchedulingRequests(fixture),
    ...buildPaymentRequests(fixture),
    "GET /v1/jobs": { allowed: ANY_PROFESSIONAL, query: { segment: "done" } },
    "GET /v1/jobs/{id}": buildJobRequest(bookedJob),
    "POST /v1/jobs/{id}/actions": {
      ...buildJobRequest(bookedJob),
      body: { action: "start" },
    },
    "GET /v1/jobs/{id}/ratings": buildJobRequest(paidJob),
    "POST /v1/jobs/{id}/ratings": {
      ...buildJobRequest(paidJob),
      body: { stars: 5 },
    },
  };
}
