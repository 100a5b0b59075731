import type {
  Calendar,
  CalendarQuery,
  UnreservedVisit,
} from "@doorstep/contract/calendar";
import { OPEN_JOB_STATUSES } from "@doorstep/domain/job-machine";
import {
  canManagePerson,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import { listWorkingIntervals } from "@doorstep/domain/slots";
import { createInterval } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import { markNoShowsFor } from "../jobs/no-show-deadline";
import { buildStatusFilter } from "../jobs/status-filter";
import { selectBookings } from "../schedule/bookings";
import { loadPeople } from "../schedule/load-people";
import { selectTimeOff } from "../schedule/time-off";

const MAX_UNRESERVED_VISITS = 200;

function listUnreservedVisits(
  db: Database,
  businessId: string,
  assigneeIds: string[],
): Promise<UnreservedVisit[]> {
  return db
    .selectFrom("unreservedVisits as visits")
    .innerJoin("jobs", "jobs.id", "visits.jobId")
    .select([
      "visits.id",
      "visits.jobId",
      "visits.startAt as start",
      "visits.endAt as end",
      "jobs.title",
      "jobs.clientName",
    ])
    .where("jobs.businessId", "=", businessId)
    .where("jobs.assigneeId", "=", matchAny(assigneeIds))
    .where(buildStatusFilter(OPEN_JOB_STATUSES))
    .orderBy("visits.startAt")
    .limit(MAX_UNRESERVED_VISITS)
    .execute();
}

export async function getCalendar(
  context: Context,
  actor: ProfessionalActor,
  { start, end }: CalendarQuery,
): Promise<Calendar> {
  await markNoShowsFor(context, actor);

  const { db } = context;
  const window = createInterval(start, end);
  const team = await loadPeople(db, {
    businessIds: [actor.businessId],
    window,
  });
  const people = team.filter((person) => canManagePerson(actor, person));
  const userIds = people.map((person) => person.id);

  const [bookings, timeOff, unreservedVisits] = await Promise.all([
    selectBookings(db, actor)
      .where("reservations.userId", "=", matchAny(userIds))
      .where("reservations.endAt", ">", start)
      .where("reservations.startAt", "<", end)
      .execute(),
    selectTimeOff(db)
      .where("userId", "=", matchAny(userIds))
      .where("endAt", ">", start)
      .where("startAt", "<", end)
      .orderBy("startAt")
      .execute(),
    listUnreservedVisits(db, actor.businessId, userIds),
  ]);

  return {
    people: people.map(({ id, displayName, calendar }) => ({
      id,
      displayName,
      bufferMinutes: calendar.bufferMinutes,
      workingPeriods: listWorkingIntervals(calendar, window).map(
        ({ startMs, endMs }) => ({
          start: new Date(startMs),
          end: new Date(endMs),
        }),
      ),
      timeOff: timeOff.filter(({ userId }) => userId === id),
      bookings: bookings.filter(({ userId }) => userId === id),
    })),
    unreservedVisits,
  };
}
