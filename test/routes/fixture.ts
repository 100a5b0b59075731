/** One business and one client, with a record in every state that some route needs. */
import {
  createClient,
  createOwner,
  generateEmail,
  signInUser,
} from "../factories/accounts";
import { addTimeOff } from "../factories/calendar";
import { getUnsubscribeUrl } from "../factories/client-emails";
import { createContact } from "../factories/contacts";
import {
  addLineItem,
  createBookedJob,
  performJobAction,
  reassignJob,
  saveVisit,
} from "../factories/jobs";
import { createMember, sendInvitation } from "../factories/members";
import { sendMessage } from "../factories/messages";
import { createOwnJob } from "../factories/own-jobs";
import { getBill, requestPayment } from "../factories/payments";
import { createImage, uploadPhoto } from "../factories/photos";
import { createOffer, getJanuaryTime } from "../factories/requests";

async function createAccounts(system) {
  const owner = await createOwner(system);
  const removedMember = await createMember(system, owner);
  await owner.delete(`/v1/team/members/${removedMember.id}`);

  return {
    owner,
    removedMember,
    assignee: await createMember(system, owner),
    unassignedMember: await createMember(system, owner),
    invitee: await signInUser(system),
    client: await createClient(system),
  };
}

/** Each job first belongs to `unassignedMember`, so that any access that outlasts a reassignment shows. */
async function createMarketplaceJobs(
  system,
  { accounts, secret, totalCents, requestPhoto },
) {
  const { owner, client, assignee, unassignedMember } = accounts;

  async function bookJob(time, dayOfMonth) {
    const { job } = await createBookedJob(system, {
      owner,
      client,
      assigneeId: unassignedMember.id,
      slotStart: getJanuaryTime(time, dayOfMonth),
      addressText: `14 ${secret} Street`,
      photoIds: [requestPhoto.id],
    });
    await system.waitForTasks();

    return reassignJob(owner, job, assignee);
  }

  async function startJob(time, unitCents = totalCents) {
    const job = await performJobAction(assignee, await bookJob(time), "start");
    await addLineItem(assignee, job, { label: secret, unitCents });

    return job;
  }

  const jobs = {
    noShowJob: await bookJob("10:00", 8),
    bookedJob: await bookJob("08:00"),
    startedJob: await saveVisit(
      assignee,
      await startJob("09:00"),
      getJanuaryTime("08:00", 13),
    ),
    unapprovedJob: await startJob("10:00", 90_000),
    paidJob: await startJob("11:00"),
    unpaidJob: await startJob("12:00"),
  };
  await requestPayment(system, owner, jobs.unapprovedJob);
  await requestPayment(system, owner, jobs.paidJob);
  system.ports.paymentProvider.nextOutcome = "fail";
  await requestPayment(system, owner, jobs.unpaidJob);

  return jobs;
}

async function createOwnClientJobs(system, { accounts, contact }) {
  const { owner, assignee } = accounts;
  const fields = { owner, contact, assigneeId: assignee.id };
  const single = await createOwnJob(system, {
    ...fields,
    slotStart: getJanuaryTime("13:00"),
  });
  const series = await createOwnJob(system, {
    ...fields,
    slotStart: getJanuaryTime("14:00"),
    intervalWeeks: 4,
  });

  return {
    startedOwnJob: await performJobAction(assignee, single.job, "start"),
    seriesJob: series.job,
  };
}

async function requestSignInCode(system, authPath) {
  const email = generateEmail("new");
  await system.anonymous.post(`${authPath}/request-code`, { email });

  return { email, code: system.ports.mailer.getSignInCode(email) };
}

async function createJobRecords(system, { secret, totalCents }) {
  const accounts = await createAccounts(system);
  const records = {
    secret,
    totalCents,
    accounts,
    requestPhoto: await uploadPhoto(accounts.client),
    contact: await createContact(accounts.owner, { name: `Dana ${secret}` }),
  };

  return {
    ...records,
    jobs: {
      ...(await createMarketplaceJobs(system, records)),
      ...(await createOwnClientJobs(system, records)),
    },
  };
}

async function addRemainingRecords(system, records) {
  const { accounts, jobs, secret, contact } = records;
  const { owner, client, assignee, invitee } = accounts;
  const logo = await uploadPhoto(owner);
  const chatPhoto = await uploadPhoto(client);
  const feed = await assignee.post("/v1/me/calendar-feed");
  const unsubscribeUrl = await getUnsubscribeUrl(system, contact);

  await owner.patch("/v1/business", { logoPhotoId: logo.id });
  await sendMessage(system, client, { id: jobs.bookedJob.offerId }, secret, {
    photoId: chatPhoto.id,
  });

  return {
    ...records,
    logo,
    chatPhoto,
    image: await createImage().jpeg().toBuffer(),
    feedToken: new URL(feed.url).searchParams.get("token"),
    unsubscribeId: unsubscribeUrl.split("/").at(-1),
    pendingOffer: (await createOffer(system, { owner, client })).offer,
    lineItem: (await getBill(owner, jobs.startedJob)).lineItems[0],
    approval: (await getBill(owner, jobs.unapprovedJob)).approvals[0],
    priceItem: (await owner.get("/v1/price-items")).items[0],
    contactWithoutJobs: await createContact(owner, { name: `Lee ${secret}` }),
    timeOff: await addTimeOff(assignee, "16:00", "17:00"),
    invitation: await sendInvitation(system, owner, { email: invitee.email }),
    userSignIn: await requestSignInCode(system, "/v1/auth"),
    clientSignIn: await requestSignInCode(system, "/v1/client/auth"),
    providerEvent: system.ports.paymentProvider.signEvent({
      type: "account",
      account: await system.ports.paymentProvider.linkAccount({
        businessId: owner.business.id,
      }),
    }),
  };
}

/**
 * Creates two like fixtures in one area, so each business has had offers for the other's requests.
 * A fixture's `secret` occurs in its addresses, messages, line items and contact names.
 */
export async function createFixtures(system) {
  const first = await createJobRecords(system, {
    secret: "Quillfeather",
    totalCents: 17351,
  });
  const second = await createJobRecords(system, {
    secret: "Marrowgate",
    totalCents: 18462,
  });
  // Passes the deadline of each `noShowJob`.
  await system.setClock(getJanuaryTime("11:00", 8));

  return {
    fixture: await addRemainingRecords(system, first),
    otherFixture: await addRemainingRecords(system, second),
  };
}

/** Lists the text that only the parties to the fixture's jobs may receive. */
export function listSecrets({
  secret,
  totalCents,
  jobs,
  accounts,
  contact,
  chatPhoto,
}) {
  return [
    secret,
    `":${totalCents}`,
    (totalCents / 100).toFixed(2),
    accounts.client.email,
    contact.email,
    contact.id,
    chatPhoto.id,
    ...Object.values(jobs).flatMap((job) =>
      job.offerId ? [job.id, job.offerId] : [job.id],
    ),
  ];
}
