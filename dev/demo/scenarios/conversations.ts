import { getChannelUrl } from "@doorstep/contract/channel-url";
import { MINUTE_MS } from "@doorstep/domain/time";
import { markRead } from "@doorstep/server/features/chat/mark-read";
import { sendMessage } from "@doorstep/server/features/chat/send-message";
import { readBody } from "../../api-client";
import type { DemoAccount } from "../accounts";
import { DEMO_OWNER } from "../data/businesses";
import type { Scenario, Simulation } from "../simulation";
import { addLineItem, startJob } from "./job-steps";
import {
  bookJob,
  receiveOffer,
  type BookedJob,
  type BookingPlan,
  type RequestPlan,
} from "./request";

type MessageSender = (
  sender: DemoAccount,
  text: string,
  photoId?: string,
) => Promise<void>;

/** Returns a function that sends a message to the offer's thread. The sender's side has then read the thread. */
function createMessageSender(
  { accounts, server: { context } }: Simulation,
  offerId: string,
): MessageSender {
  const channelUrl = getChannelUrl(offerId);

  return async ({ actor }, text, photoId) => {
    const message = { id: crypto.randomUUID(), channelUrl, text, photoId };
    const { sequence } = await sendMessage(context, actor, message);
    await markRead(context, actor, { channelUrl, sequence });

    if (actor.kind === "user") {
      const owner = await accounts.getProfessional(DEMO_OWNER);
      await markRead(context, owner.actor, { channelUrl, sequence });
    }
  };
}

/** An open offer on which the owner asked a question. The answer is unread. */
export async function* askAboutOffer(
  simulation: Simulation,
  plan: RequestPlan,
): Scenario {
  const { offerId, owner, client } = yield* receiveOffer(simulation, plan);
  const send = createMessageSender(simulation, offerId);

  yield plan.postedMs + 9 * MINUTE_MS;
  await send(owner, "Sorry to hear that! Is the heater gas or electric?");

  yield simulation.nowMs - 6 * MINUTE_MS;
  await send(client, "Gas, 40 gallons. The pilot light won't stay lit.");
}

/** An upcoming job whose client's last message is unread. */
export async function* discussUpcomingJob(
  simulation: Simulation,
  plan: BookingPlan,
): Scenario {
  const { offerId, assignee, client } = yield* bookJob(simulation, plan);
  const send = createMessageSender(simulation, offerId);

  yield plan.postedMs + 25 * MINUTE_MS;
  await send(assignee, "You're booked. Is there somewhere to park the van?");

  yield simulation.nowMs - 35 * MINUTE_MS;
  await send(client, "The driveway is free. Please use the side door.");
}

async function addReturnVisit(
  simulation: Simulation,
  { job, assignee }: BookedJob,
): Promise<void> {
  const durationMinutes = 60;
  const from = new Date(simulation.getTime(2, 11)).toISOString();
  const { slots } = await readBody(
    assignee.api.GET("/v1/jobs/{id}/slots", {
      params: { path: { id: job.id }, query: { from, durationMinutes } },
    }),
  );
  const slot = slots.find(({ start }) => start >= from);
  if (!slot) return;

  await assignee.api.PUT("/v1/jobs/{id}/visits/{visitId}", {
    params: { path: { id: job.id, visitId: crypto.randomUUID() } },
    body: { slotStart: slot.start, durationMinutes },
  });
}

/** A job that waits for a part, and so is believably in progress at any hour. */
export async function* startJobWithReturnVisit(
  simulation: Simulation,
  plan: BookingPlan,
): Scenario {
  const booking = yield* bookJob(simulation, plan);
  const { job, offerId, assignee, client } = booking;
  const send = createMessageSender(simulation, offerId);
  yield* startJob(booking);

  yield Date.parse(job.slotEnd) - 10 * MINUTE_MS;
  await addLineItem(booking, "Callout and labor, two visits", 47000);
  await addLineItem(booking, "Copper pipe and fittings", 8600);
  await addReturnVisit(simulation, booking);

  yield Date.parse(job.slotEnd);
  await send(
    assignee,
    "This is the joint that failed. It's capped for now, and I've booked a second visit to fit the new valve.",
    await assignee.getPhotoId("pipe"),
  );

  yield Date.parse(job.slotEnd) + 20 * MINUTE_MS;
  await send(client, "Thank you! Can we use the water until then?");

  yield Date.parse(job.slotEnd) + 26 * MINUTE_MS;
  await send(assignee, "Yes, everything except the outside faucet.");
}
