import { idSchema, instantSchema } from "@doorstep/contract/fields";
import type { PageQuery } from "@doorstep/contract/pagination";
import type { PaymentList, PaymentListItem } from "@doorstep/contract/payments";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import { z } from "zod";
import type { Database } from "../../platform/database/connection";
import { buildPage, decodeCursor } from "../../platform/database/pagination";
import { IS_UNPAID, OWED_CENTS } from "../jobs/unpaid-jobs";

/** `time` is the job's start while it is unpaid, and the time of payment afterwards. */
const sortKeySchema = z.object({
  isPaid: z.boolean(),
  time: instantSchema,
  id: idSchema,
});
type SortKey = z.output<typeof sortKeySchema>;

const STATUS = sql<PaymentListItem["status"]>`case
  when payments.id is not null then payments.status::text
  when approvals.id is not null then 'awaiting_approval'
  else 'not_requested' end`;

const ITEM_COLUMNS = [
  "jobs.id",
  "jobs.title",
  "jobs.clientName",
  "jobs.slotStart",
  "payments.method",
  "payments.invoiceNumber",
  "payments.paidAt",
] as const;

function selectUnpaidJobs(db: Database, businessId: string) {
  return db
    .selectFrom("jobs")
    .leftJoin("payments", (join) =>
      join
        .onRef("payments.jobId", "=", "jobs.id")
        .on("payments.withdrawnAt", "is", null),
    )
    .leftJoin("approvals", (join) =>
      join
        .onRef("approvals.jobId", "=", "jobs.id")
        .on("approvals.status", "=", sql.lit("pending")),
    )
    .where("jobs.businessId", "=", businessId)
    .where(IS_UNPAID);
}

export function getUnpaidTotals(
  db: Database,
  businessId: string,
): Promise<{
  unpaidCount: number;
  unpaidCents: number;
  notRequestedCount: number;
}> {
  return selectUnpaidJobs(db, businessId)
    .select((eb) => [
      eb.fn.countAll<number>().as("unpaidCount"),
      sql<number>`coalesce(sum(${OWED_CENTS}), 0)`.as("unpaidCents"),
      eb.fn
        .countAll<number>()
        .filterWhere(STATUS, "=", "not_requested")
        .as("notRequestedCount"),
    ])
    .executeTakeFirstOrThrow();
}

function listUnpaidItems(
  db: Database,
  businessId: string,
  after: SortKey | null,
  rowCount: number,
): Promise<PaymentListItem[]> {
  let query = selectUnpaidJobs(db, businessId)
    .select([
      ...ITEM_COLUMNS,
      OWED_CENTS.as("amountCents"),
      STATUS.as("status"),
    ])
    .orderBy("jobs.slotStart")
    .orderBy("jobs.id");
  if (after)
    query = query.where(
      sql<boolean>`(jobs.slot_start, jobs.id) > (${after.time}, ${after.id})`,
    );

  return query.limit(rowCount).execute();
}

function listPaidItems(
  db: Database,
  businessId: string,
  after: SortKey | null,
  rowCount: number,
): Promise<PaymentListItem[]> {
  let query = db
    .selectFrom("payments")
    .innerJoin("jobs", "jobs.id", "payments.jobId")
    .select([...ITEM_COLUMNS, "payments.amountCents", "payments.status"])
    .where("payments.businessId", "=", businessId)
    .where("payments.paidAt", "is not", null)
    .orderBy("payments.paidAt", "desc")
    .orderBy("payments.jobId", "desc");
  if (after)
    query = query.where(
      sql<boolean>`(payments.paid_at, payments.job_id) < (${after.time}, ${after.id})`,
    );

  return query.limit(rowCount).execute();
}

/** Lists completed but unpaid jobs, oldest first, and then payments, newest first. */
export async function listPayments(
  db: Database,
  { businessId }: ProfessionalActor,
  { cursor, limit }: PageQuery,
): Promise<PaymentList> {
  const after = cursor ? decodeCursor(cursor, sortKeySchema) : null;
  const unpaidItems = after?.isPaid
    ? []
    : await listUnpaidItems(db, businessId, after, limit + 1);
  const paidItems = await listPaidItems(
    db,
    businessId,
    after?.isPaid ? after : null,
    limit + 1 - unpaidItems.length,
  );
  const { unpaidCount, unpaidCents } = await getUnpaidTotals(db, businessId);

  const page = buildPage(
    [...unpaidItems, ...paidItems],
    limit,
    ({ id, paidAt, slotStart }): SortKey => ({
      isPaid: paidAt !== null,
      time: paidAt ?? slotStart,
      id,
    }),
  );

  return { ...page, unpaidCount, unpaidCents };
}
