import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { OwnJobInput } from "@doorstep/contract/own-jobs";
import { getJobTypeLabel } from "@doorstep/domain/catalog";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { DEFAULT_EST_HOURS } from "@doorstep/domain/quotes";
import { randomUUID } from "node:crypto";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockUsers } from "../accounts/users";
import { lockBusinessForShare } from "../businesses/businesses";
import { getJobDetail } from "../jobs/get-job-detail";
import { claimSlot } from "../schedule/claim-slot";
import {
  bookOwnJob,
  buildOwnJobDetails,
  lockContactForKeyShare,
  type OwnWork,
} from "./book-own-job";
import { bookDueOccurrences, insertSeries } from "./series";

function buildWork(input: OwnJobInput): OwnWork {
  return {
    trade: input.trade,
    jobType: input.jobType,
    title: input.title || getJobTypeLabel(input.jobType),
    description: input.description,
    priceCents: input.priceCents,
  };
}

async function isJobStored(tx: Transaction, jobId: string): Promise<boolean> {
  const job = await tx.db
    .selectFrom("jobs")
    .select("id")
    .where("id", "=", jobId)
    .executeTakeFirst();

  return job !== undefined;
}

async function bookJobAndSeries(
  tx: Transaction,
  actor: ProfessionalActor,
  jobId: string,
  input: OwnJobInput,
): Promise<void> {
  const { contactId, intervalWeeks, assigneeId = actor.id } = input;
  const business = await lockBusinessForShare(tx, actor.businessId);
  const contact = await lockContactForKeyShare(tx, business.id, contactId);
  if (!contact)
    throw new ApiError("not_found", {
      field: "contactId",
      message: "That client isn't in your list. Choose another.",
    });

  // The owner's lock makes a retry wait for the first attempt, whose job it then finds.
  await lockUsers(tx, [actor.id, assigneeId]);
  if (await isJobStored(tx, jobId)) return;

  const slot = await claimSlot(tx, {
    ...input,
    businessId: business.id,
    assigneeId,
    estHours: DEFAULT_EST_HOURS,
  });
  const work = buildWork(input);
  const series =
    intervalWeeks &&
    (await insertSeries(tx, business, slot, {
      ...work,
      contactId,
      contactClientId: contact.clientId,
      intervalWeeks,
    }));

  const details = buildOwnJobDetails(business, contact, work);
  await bookOwnJob(
    tx,
    { ...details, id: jobId, seriesId: series?.id },
    slot,
    actor.id,
  );
  if (series) await bookDueOccurrences(tx, business, contact, series);
}

export function createOwnJob(
  context: Context,
  actor: ProfessionalActor,
  input: OwnJobInput,
): Promise<JobDetail> {
  const jobId = input.id ?? randomUUID();

  return runTransaction(context, async (tx) => {
    await bookJobAndSeries(tx, actor, jobId, input);

    return getJobDetail(tx.db, actor, jobId);
  });
}
