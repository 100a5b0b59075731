import { isJobOpen } from "@doorstep/domain/job-machine";
import { DAY_MS, addMilliseconds } from "@doorstep/domain/time";
import { expect } from "vitest";
import {
  confirmJob,
  moveJob,
  performJobAction,
  reassignJob,
  saveVisit,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { listOffers, postRequest } from "../factories/requests";
import { listPeople } from "./market";

/** Picking among the first few slots makes concurrent actions compete for the same time. */
const CONTENDED_SLOT_COUNT = 3;

async function pickSlotStart({ random }, professional, path) {
  const { slots } = await professional.get(path);

  return random.pickItem(slots.slice(0, CONTENDED_SLOT_COUNT)).start;
}

/** Posts a request for the next days, and returns it with each business's offer. */
async function postOfferedRequest({ system, random, clients, businesses }) {
  const client = random.pickItem(clients);
  const now = system.ports.clock.getNow();
  const request = await postRequest(system, client, {
    windowStart: now,
    windowEnd: addMilliseconds(now, 5 * DAY_MS),
    cardToken: random.pickItem(["tok_visa", "tok_visa", undefined]),
  });
  const offers = await Promise.all(
    businesses.map(async (business) => ({
      ...(await listOffers(business.owner)).find(
        ({ jobRequestId }) => jobRequestId === request.id,
      ),
      business,
    })),
  );

  return { client, request, offers: random.shuffleItems(offers) };
}

async function acceptOffer(market, { id, business }) {
  const assigneeId = market.random.pickItem(listPeople(business)).id;
  const slotStart = await pickSlotStart(
    market,
    business.owner,
    `/v1/offers/${id}/slots?assigneeId=${assigneeId}`,
  );

  return business.owner.post(`/v1/offers/${id}/accept`, {
    slotStart,
    assigneeId,
    quote: { minCents: 15000, maxCents: 20000 },
  });
}

/** Waits for mutually exclusive requests. At most one may succeed, and each other must be refused as a conflict. */
async function settleRace(requests) {
  const results = await Promise.allSettled(requests);
  const errors = results.flatMap((result) => result.reason ?? []);

  expect(errors.filter((error) => error.status !== 409)).toEqual([]);
  expect(requests.length - errors.length).toBeLessThanOrEqual(1);

  return Promise.any(requests).catch(() => Promise.reject(errors[0]));
}

async function bookOwnJob(market, intervalWeeks) {
  const business = market.random.pickItem(market.businesses);
  const { owner, contact } = business;
  const assigneeId = market.random.pickItem(listPeople(business)).id;
  const slotStart = await pickSlotStart(
    market,
    owner,
    `/v1/slots?trade=plumbing&assigneeId=${assigneeId}`,
  );

  await createOwnJob(market.system, {
    owner,
    contact,
    assigneeId,
    slotStart,
    intervalWeeks,
  });
}

/** Excludes the later jobs of a series, which would outnumber the rest. */
function isBookedSoon(job, { system }) {
  return (
    job.status === "booked" &&
    job.slotStart - system.ports.clock.getNow() < 5 * DAY_MS
  );
}

function defineStatusAction(action, weight, isEligible) {
  return {
    weight,
    isEligible,
    perform: (_, job) => performJobAction(job.assignee, job, action),
  };
}

export const BOOKING_ACTIONS = {
  acceptConcurrently: {
    weight: 8,
    async perform(market) {
      const { offers } = await postOfferedRequest(market);
      await settleRace(offers.map((offer) => acceptOffer(market, offer)));
    },
  },
  withdrawDuringAccept: {
    weight: 1,
    async perform(market) {
      const { client, request, offers } = await postOfferedRequest(market);
      await settleRace([
        acceptOffer(market, offers[0]),
        client.post(`/v1/client/requests/${request.id}/withdraw`),
      ]);
    },
  },
  declineOffer: {
    weight: 1,
    async perform(market) {
      const {
        offers: [offer],
      } = await postOfferedRequest(market);
      await offer.business.owner.post(`/v1/offers/${offer.id}/decline`, {
        declineReason: "Too busy",
      });
    },
  },
  bookOwnJob: { weight: 2, perform: (market) => bookOwnJob(market, null) },
  bookSeries: {
    weight: 1,
    perform: (market) => bookOwnJob(market, market.random.pickItem([2, 4])),
  },
  endSeries: {
    weight: 1,
    isEligible: (job, market) => job.seriesId && isBookedSoon(job, market),
    perform: (_, job) => job.owner.post(`/v1/jobs/${job.id}/end-series`),
  },
  moveJob: {
    weight: 3,
    isEligible: isBookedSoon,
    async perform(market, job) {
      const slotStart = await pickSlotStart(
        market,
        job.assignee,
        `/v1/jobs/${job.id}/slots`,
      );
      await moveJob(job.assignee, job, slotStart);
    },
  },
  addVisit: {
    weight: 2,
    isEligible: (job) => job.status === "in_progress",
    async perform(market, job) {
      const slotStart = await pickSlotStart(
        market,
        job.assignee,
        `/v1/jobs/${job.id}/slots`,
      );
      await saveVisit(job.assignee, job, slotStart);
    },
  },
  reassignJob: {
    weight: 3,
    isEligible: (job, market) =>
      job.business.members.length > 0 &&
      isJobOpen(job) &&
      (job.status !== "booked" || isBookedSoon(job, market)),
    perform({ random }, job) {
      const others = listPeople(job.business).filter(
        ({ id }) => id !== job.assigneeId,
      );

      return reassignJob(job.owner, job, random.pickItem(others));
    },
  },
  replaceMember: {
    weight: 1,
    isEligible: (job) => isJobOpen(job) && job.assignee !== job.owner,
    async perform({ system }, { business, owner, assignee }) {
      await owner.delete(`/v1/team/members/${assignee.id}`);
      business.members[business.members.indexOf(assignee)] = await createMember(
        system,
        owner,
      );
    },
  },
  confirmJob: {
    weight: 1,
    isEligible: (job) => job.client && job.status === "booked",
    perform: (_, job) => confirmJob(job.client, job),
  },
  cancelAsClient: {
    weight: 1,
    isEligible: (job) => job.client && job.status === "booked",
    perform: (_, job) => job.client.post(`/v1/client/jobs/${job.id}/cancel`),
  },
  cancelAsProfessional: defineStatusAction("cancel", 1, isBookedSoon),
  departForJob: defineStatusAction("depart", 1, isBookedSoon),
  startJob: defineStatusAction(
    "start",
    8,
    (job, market) => job.status === "en_route" || isBookedSoon(job, market),
  ),
  correctNoShow: defineStatusAction(
    "correct_to_worked",
    2,
    (job, { system }) =>
      job.status === "no_show" &&
      system.ports.clock.getNow() - job.slotStart < 2 * DAY_MS,
  ),
};
