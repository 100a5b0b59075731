import { jobTypeSchema, tradeSchema } from "@doorstep/contract/fields";
import type { Page } from "@doorstep/contract/pagination";
import type { PriceItem, PriceItemListQuery } from "@doorstep/contract/prices";
import {
  getJobTypeLabel,
  getTradeLabel,
  JOB_TYPES,
  TRADES,
} from "@doorstep/domain/catalog";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../../platform/database/connection";
import { fetchPage } from "../../platform/database/pagination";

const IS_OTHER = sql`job_type = 'other'`;

const sortKeySchema = z.tuple([
  z.boolean(),
  tradeSchema,
  jobTypeSchema,
  z.int(),
]);

function matchesWord(word: string): RawBuilder<boolean> {
  const hasWord = (label: string): boolean =>
    label.toLowerCase().includes(word.toLowerCase());
  const trades = TRADES.filter((trade) => hasWord(getTradeLabel(trade)));
  const jobTypes = JOB_TYPES.filter((type) => hasWord(getJobTypeLabel(type)));

  return sql`(
    trade = any(${trades})
    or job_type = any(${jobTypes})
    or strpos(fold_text(name), (select fold_text(${word}))) > 0
  )`;
}

/** Groups items by trade and job type. "Other" comes last, so that a large import does not bury the items that quote. */
export function listPriceItems(
  db: Database,
  actor: ProfessionalActor,
  { search, ...pageQuery }: PriceItemListQuery,
): Promise<Page<PriceItem>> {
  let query = db
    .selectFrom("priceItems")
    .selectAll()
    .where("businessId", "=", actor.businessId);

  for (const word of search.match(/\S+/g) ?? [])
    query = query.where(matchesWord(word));

  return fetchPage(query, pageQuery, {
    columns: [IS_OTHER, "trade", "jobType", "position"],
    direction: "asc",
    keySchema: sortKeySchema,
    getSortKey: ({ trade, jobType, position }) => [
      jobType === "other",
      trade,
      jobType,
      position,
    ],
  });
}
