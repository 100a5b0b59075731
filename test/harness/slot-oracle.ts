/** A slow reference implementation of the slot rules. It shares no code with @doorstep/domain. */
import { memoize } from "es-toolkit/function";
import { range } from "es-toolkit/math";

const MINUTE_MS = 60_000;
const MINUTES_PER_DAY = 1440;
const STEP_MINUTES = 30;

/** How far the walk extends on each side of a scenario's origin. */
const WALK_RADIUS_MINUTES = 2 * MINUTES_PER_DAY;

/** Reads the zone's clock at each minute. While it repeats an hour, the latest reading so far stands. */
const readWallClock = memoize(({ timeZone, originMs }) => {
  // Swedish writes "2027-03-14 01:59", which sorts as text.
  const format = new Intl.DateTimeFormat("sv", {
    timeZone,
    dateStyle: "short",
    timeStyle: "short",
  });
  let latestText = "";

  return range(-WALK_RADIUS_MINUTES, WALK_RADIUS_MINUTES).map((offset) => {
    const instantMs = originMs + offset * MINUTE_MS;
    const text = format.format(instantMs);
    if (text > latestText) latestText = text;

    const wallTime = new Date(`${latestText.replace(" ", "T")}Z`);

    return {
      instantMs,
      weekday: wallTime.getUTCDay(),
      minuteOfDay: wallTime.getUTCHours() * 60 + wallTime.getUTCMinutes(),
    };
  });
});

function containsInstant({ startMs, endMs }, instantMs, marginMinutes = 0) {
  const marginMs = marginMinutes * MINUTE_MS;

  return startMs - marginMs <= instantMs && instantMs < endMs + marginMs;
}

/** For each wall-clock minute of `weekday`, identifies its uninterrupted working range, or holds null. */
function mapMinutesToRanges(workingRanges, weekday) {
  const dayRanges = workingRanges.filter((hours) => hours.weekday === weekday);
  let rangeId = null;

  return range(MINUTES_PER_DAY).map((minute) => {
    const isWorking = dayRanges.some(
      (hours) => hours.startMinute <= minute && minute < hours.endMinute,
    );
    rangeId = isWorking ? (rangeId ?? `${weekday}:${minute}`) : null;

    return rangeId;
  });
}

function isBlocked({ timeOff, reservations, bufferMinutes }, instantMs) {
  return (
    timeOff.some((interval) => containsInstant(interval, instantMs)) ||
    reservations.some((interval) =>
      containsInstant(interval, instantMs, bufferMinutes),
    )
  );
}

function classifyMinutes({ clock, calendar, query }) {
  const getRangeIds = memoize((weekday) =>
    mapMinutesToRanges(calendar.workingRanges, weekday),
  );
  let previousRangeId = null;
  let minutesIntoRange = 0;

  return readWallClock(clock).map(({ instantMs, weekday, minuteOfDay }) => {
    const rangeId = getRangeIds(weekday)[minuteOfDay];
    minutesIntoRange = rangeId === previousRangeId ? minutesIntoRange + 1 : 0;
    previousRangeId = rangeId;

    return {
      instantMs,
      isStep: minutesIntoRange % STEP_MINUTES === 0,
      isFree:
        rangeId !== null &&
        instantMs >= query.nowMs &&
        !isBlocked(calendar, instantMs),
      isInWindow: containsInstant(query.window, instantMs),
    };
  });
}

/** Returns the start of every free slot of `scenario`, in epoch milliseconds. */
export function walkFreeSlotStarts(scenario) {
  const minutes = classifyMinutes(scenario);

  return minutes
    .filter(({ isStep }, index) => {
      if (!isStep) return false;

      const slot = minutes.slice(index, index + scenario.query.durationMinutes);

      return (
        slot.every((minute) => minute.isFree) &&
        slot.some((minute) => minute.isInWindow)
      );
    })
    .map((minute) => minute.instantMs);
}
