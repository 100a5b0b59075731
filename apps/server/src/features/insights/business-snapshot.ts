import type { ServiceArea } from "@doorstep/domain/matching";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { createInterval } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import { getBusinessRow } from "../businesses/businesses";
import { requireServiceArea } from "../businesses/service-area";
import { loadPeople, type Person } from "../schedule/load-people";

/** A business's settings at `now`. Every figure, also for a past period, is computed against them. */
export interface BusinessSnapshot extends ServiceArea {
  id: string;
  timeZone: string;
  people: Person[];
  now: Date;
}

export async function loadBusinessSnapshot(
  { db, ports }: Context,
  actor: ProfessionalActor,
): Promise<BusinessSnapshot> {
  const business = await getBusinessRow(db, actor.businessId);
  const area = requireServiceArea(business);

  const now = ports.clock.getNow();
  const people = await loadPeople(db, {
    businessIds: [business.id],
    window: createInterval(now, now),
  });

  return { ...area, id: business.id, timeZone: business.timeZone, people, now };
}
