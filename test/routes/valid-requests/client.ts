import { getAddressAtDistance, getJanuaryTime } from "../../factories/requests";
import { ANY_CLIENT, CLIENT } from "../callers";

function buildJobRequest(job, params) {
  return { allowed: CLIENT, params: { id: job.id, ...params } };
}

/** `body` has no job types, because they are valid only with a description of their trade. */
function buildDraftRequest(body) {
  return {
    allowed: CLIENT,
    refusalCode: "photo_unknown",
    body,
    alternativeBody: { ...body, jobTypes: ["leak_repair"] },
  };
}

function buildPostingRequests({ requestPhoto, pendingOffer }) {
  const request = {
    allowed: CLIENT,
    params: { id: pendingOffer.jobRequestId },
  };
  const draft = {
    description: "The pipe under the kitchen sink leaks.",
    photoIds: [requestPhoto.id],
    selectedTrade: "plumbing",
    ...getAddressAtDistance(12),
    windowStart: getJanuaryTime("08:00"),
    windowEnd: getJanuaryTime("17:00"),
  };

  return {
    "POST /v1/client/quotes": buildDraftRequest(draft),
    "POST /v1/client/requests": buildDraftRequest({
      ...draft,
      addressText: "3 Birch Lane",
    }),
    "GET /v1/client/requests": { allowed: ANY_CLIENT },
    "GET /v1/client/requests/{id}": request,
    "POST /v1/client/requests/{id}/withdraw": request,
  };
}

export function buildClientRequests(fixture) {
  const { bookedJob, noShowJob, unapprovedJob, unpaidJob, paidJob } =
    fixture.jobs;
  const payment = {
    ...buildJobRequest(unpaidJob),
    body: { cardToken: "tok_mastercard" },
  };

  return {
    ...buildPostingRequests(fixture),
    "GET /v1/client/jobs": { allowed: ANY_CLIENT, query: { segment: "done" } },
    "GET /v1/client/jobs/{id}": buildJobRequest(bookedJob),
    "POST /v1/client/jobs/{id}/confirm": {
      ...buildJobRequest(bookedJob),
      body: { slotStart: bookedJob.slotStart },
    },
    "POST /v1/client/jobs/{id}/cancel": buildJobRequest(bookedJob),
    "POST /v1/client/jobs/{id}/dispute-no-show": buildJobRequest(noShowJob),
    "GET /v1/client/jobs/{id}/bill": buildJobRequest(paidJob),
    "GET /v1/client/jobs/{id}/invoice": buildJobRequest(paidJob),
    "POST /v1/client/jobs/{id}/approvals/{approvalId}": {
      ...buildJobRequest(unapprovedJob, { approvalId: fixture.approval.id }),
      body: { status: "approved" },
    },
    "PUT /v1/client/jobs/{id}/card": payment,
    "POST /v1/client/jobs/{id}/pay": payment,
    "GET /v1/client/jobs/{id}/ratings": buildJobRequest(paidJob),
    "POST /v1/client/jobs/{id}/ratings": {
      ...buildJobRequest(paidJob),
      body: { stars: 5 },
    },
    "GET /v1/client/rating-summary": { allowed: ANY_CLIENT },
  };
}
