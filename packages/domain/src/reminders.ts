import { HOUR_MS, addMilliseconds } from "./time";

/** Earliest first. A delayed reminder is dropped from `expiresHoursBefore`, when the next one or the visit is imminent. */
const REMINDERS = [
  { hoursBefore: 24, expiresHoursBefore: 3 },
  { hoursBefore: 2, expiresHoursBefore: 0 },
] as const;

export type ReminderHours = (typeof REMINDERS)[number]["hoursBefore"];

function listReminderTimes(visitStart: Date): Date[] {
  return REMINDERS.map(({ hoursBefore }) =>
    addMilliseconds(visitStart, -hoursBefore * HOUR_MS),
  );
}

/** Skips reminders whose time had passed at `bookedAt`. Returns null if none remains. */
export function getFirstReminderTime(
  visitStart: Date,
  bookedAt: Date,
): Date | null {
  return listReminderTimes(visitStart).find((time) => time >= bookedAt) ?? null;
}

/** Returns the time of the first reminder that is not yet due at `now`, or null. */
export function getNextReminderTime(visitStart: Date, now: Date): Date | null {
  return listReminderTimes(visitStart).find((time) => time > now) ?? null;
}

/** Returns the reminder that is due and not expired at `now`, or null. */
export function getDueReminder(
  visitStart: Date,
  now: Date,
): ReminderHours | null {
  const hoursLeft = (visitStart.getTime() - now.getTime()) / HOUR_MS;
  const reminder = REMINDERS.find(
    ({ hoursBefore, expiresHoursBefore }) =>
      hoursLeft <= hoursBefore && hoursLeft > expiresHoursBefore,
  );

  return reminder?.hoursBefore ?? null;
}
