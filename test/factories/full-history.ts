/** An owner, a member and a client who have used every feature. Each text holds the marker of the person it belongs to. */
import { getChannelUrl } from "@doorstep/contract/channel-url";
import { connectSocket } from "../harness/socket-client";
import { LEAK_REPAIR_PRICES, createClient, createOwner } from "./accounts";
import { addTimeOff, setWeeklyHours } from "./calendar";
import { createContact } from "./contacts";
import { importCsv } from "./csv";
import {
  addLineItem,
  createBookedJob,
  getJob,
  performJobAction,
  saveVisit,
} from "./jobs";
import { createMember, sendInvitation } from "./members";
import { registerDevice } from "./notifications";
import { createOwnJob } from "./own-jobs";
import {
  createBilledJob,
  createStartedOwnJob,
  performPaymentAction,
  requestPayment,
} from "./payments";
import { uploadPhoto } from "./photos";
import { rateBusiness, rateClient } from "./ratings";
import { createOffer, getJanuaryTime } from "./requests";

const WEEKDAY_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({
  weekday,
  startMinute: 420,
  endMinute: 1080,
}));

const REQUEST_FIELDS = {
  description: "Ring twice for Clementine.",
  interpretation: {
    issue: "leak under Clementine's sink",
    jobTypes: ["leak_repair"],
  },
  addressText: "14 Clementine Street",
  addressLat: 40.857913,
  addressLng: -73.991357,
  cardToken: "tok_clementine",
};

async function createMarkedOwner(system) {
  const owner = await createOwner(system, {
    email: "ottoline@example.com",
    displayName: "Ottoline Vance",
    name: "Ottoline Plumbing",
    bio: "Ottoline has fixed leaks for 20 years.",
    centerLat: 40.750246,
    taxRatePpm: 88750,
    prices: [
      ...LEAK_REPAIR_PRICES,
      { ...LEAK_REPAIR_PRICES[0], jobType: "other", name: "Ottoline special" },
    ],
  });
  await owner.patch("/v1/business", {
    logoPhotoId: (await uploadPhoto(owner)).id,
    coverPhotoId: (await uploadPhoto(owner)).id,
  });
  await importCsv(owner, "clients", "Name,Phone\nOttoline's aunt,2125550199");
  await sendInvitation(system, owner, { email: "ottoline.jr@example.com" });

  return owner;
}

async function fillSettings(system, account, prefix) {
  const device = await registerDevice(system, account, { prefix });
  await account.put(`${prefix}/notification-settings/rating`, {
    enabled: false,
  });

  return device.token;
}

async function fillCalendar(user, timeOffNote) {
  await setWeeklyHours(user, WEEKDAY_HOURS);
  await addTimeOff(user, "17:00", "18:00", timeOffNote);
  const feed = await user.post("/v1/me/calendar-feed");

  return new URL(feed.url).searchParams.get("token");
}

async function sendTextAndPhoto(system, account, offer, text) {
  const channelUrl = getChannelUrl(offer.id);
  const photo = await uploadPhoto(account);
  const socket = await connectSocket(system, account);

  await socket.sendMessage(channelUrl, "", { photoId: photo.id });
  const message = await socket.sendMessage(channelUrl, text);
  await socket.markRead(channelUrl, message.sequence);
  socket.disconnect();
}

async function createRatedJob(system, { owner, member, client }) {
  const { offer, job } = await createBookedJob(system, {
    ...REQUEST_FIELDS,
    owner,
    client,
    assigneeId: member.id,
  });
  await sendTextAndPhoto(system, owner, offer, "This is Ottoline.");
  await sendTextAndPhoto(system, member, offer, "This is Mortimer.");
  await sendTextAndPhoto(system, client, offer, "This is Clementine.");

  await performJobAction(member, job, "start");
  await saveVisit(member, job, getJanuaryTime("14:00"));
  await addLineItem(member, job, {
    label: "Ottoline special for Clementine",
    unitCents: 18000,
  });
  await requestPayment(system, member, job);
  await rateClient(member, job, {
    stars: 5,
    comment: "Mortimer thanks Clementine.",
  });
  await rateBusiness(client, job, {
    stars: 4,
    comment: "Clementine thanks Ottoline.",
  });

  return { offer, job: await getJob(owner, job) };
}

async function createUnfinishedRequests(system, { owner, client }) {
  const options = { ...REQUEST_FIELDS, owner, client };

  const { job: unpaidJob } = await createBilledJob(system, {
    ...options,
    outcome: "fail",
    slotStart: getJanuaryTime("10:00", 12),
  });
  system.ports.paymentProvider.nextOutcome = "fail";
  await client.put(`/v1/client/jobs/${unpaidJob.id}/card`, {
    cardToken: "tok_clementine_2",
  });

  const { offer } = await createOffer(system, options);
  await sendTextAndPhoto(system, owner, offer, "Ottoline here: which floor?");
  await sendTextAndPhoto(system, client, offer, "Clementine here: the third.");
  await owner.post(`/v1/offers/${offer.id}/decline`, {
    declineReason: "Ottoline can't reach Clementine",
  });

  await createOffer(system, options);
}

async function createOwnJobs(system, owner, clientContactId) {
  const ownJob = await createStartedOwnJob(system, {
    owner,
    contact: await createContact(owner, {
      name: "Ottoline's neighbor",
      addressText: "2 Ottoline Lane",
    }),
    title: "Ottoline's monthly round",
    description: "Ottoline has the key.",
    slotStart: getJanuaryTime("10:00", 13),
    intervalWeeks: 4,
  });
  await performPaymentAction(system, ownJob, "record", { method: "cash" });

  await createOwnJob(system, {
    owner,
    contact: { id: clientContactId },
    title: "Clementine's boiler",
    slotStart: getJanuaryTime("10:00", 14),
    intervalWeeks: 4,
  });
}

async function listPhotoIds(system, account) {
  const photos = await system.query(
    "select id from photos where account_id = $1",
    [account.id],
  );

  return photos.map((photo) => photo.id);
}

/** `markers` lists, for each person, the values that must not outlast their deletion. */
export async function createFullHistory(system) {
  const owner = await createMarkedOwner(system);
  const member = await createMember(system, owner, {
    email: "mortimer@example.com",
    displayName: "Mortimer Quill",
  });
  const client = await createClient(system, {
    email: "clementine@example.com",
    firstName: "Clementine",
  });
  const people = { owner, member, client };

  const [business] = await system.query(
    "select payout_account_id from businesses",
  );
  const markers = {
    owner: [
      "Ottoline",
      "40.750246",
      business.payout_account_id,
      await fillSettings(system, owner, "/v1"),
      await fillCalendar(owner, "Ottoline's dentist"),
    ],
    member: [
      "Mortimer",
      await fillSettings(system, member, "/v1"),
      await fillCalendar(member, "Mortimer's exam"),
    ],
    client: [
      "Clementine",
      "40.857913",
      "73.991357",
      await fillSettings(system, client, "/v1/client"),
    ],
  };

  const { offer, job } = await createRatedJob(system, people);
  await createUnfinishedRequests(system, people);
  await createOwnJobs(system, owner, job.contactId);
  await sendInvitation(system, await createOwner(system), {
    email: member.email,
  });

  for (const [role, account] of Object.entries(people))
    markers[role].push(...(await listPhotoIds(system, account)));

  return { ...people, offer, job, markers };
}
