import type { Insights } from "@doorstep/contract/insights";
import { rankJobTypes, type WorkGroup } from "@doorstep/domain/market-demand";
import type { ServiceArea } from "@doorstep/domain/matching";
import type { Interval } from "@doorstep/domain/time";
import type { Database } from "../../platform/database/connection";
import { countAreaRequestsByTrade } from "./area-requests";

function listWorkGroups(
  db: Database,
  area: ServiceArea,
  period: Interval,
): Promise<WorkGroup[]> {
  return countAreaRequestsByTrade(db, area, period)
    .select("jobTypes")
    .groupBy("jobTypes")
    .execute();
}

export async function listTopJobTypes(
  db: Database,
  area: ServiceArea,
  periods: { current: Interval; previous: Interval },
): Promise<Insights["topJobTypes"]> {
  const current = await listWorkGroups(db, area, periods.current);
  const previous = await listWorkGroups(db, area, periods.previous);

  return rankJobTypes({ current, previous }, area.trades);
}
