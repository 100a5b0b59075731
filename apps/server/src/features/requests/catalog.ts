import type { Catalog } from "@doorstep/contract/catalog";
import {
  TRADES,
  getJobTypeLabel,
  getTradeLabel,
  listRequestableJobTypes,
} from "@doorstep/domain/catalog";

/** The trades and job types that clients and the interpreter choose from. */
export const REQUESTABLE_TRADES: Catalog["trades"] = TRADES.map((trade) => ({
  trade,
  label: getTradeLabel(trade),
  jobTypes: listRequestableJobTypes(trade).map((jobType) => ({
    jobType,
    label: getJobTypeLabel(jobType),
  })),
}));
