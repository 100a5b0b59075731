import { getJanuaryTime } from "./requests";

/** Gets the calendar, by default for Monday 11 January. */
export function getCalendar(
  professional,
  { start = getJanuaryTime("00:00"), end = getJanuaryTime("24:00") } = {},
) {
  return professional.get(
    `/v1/calendar?${new URLSearchParams({ start, end })}`,
  );
}

/** Adds time off on Monday 11 January, between two New York times. */
export function addTimeOff(professional, startTime, endTime, note) {
  return professional.post(`/v1/users/${professional.id}/time-off`, {
    start: getJanuaryTime(startTime),
    end: getJanuaryTime(endTime),
    note,
  });
}

export function setWeeklyHours(professional, availability, bufferMinutes = 0) {
  return professional.put(`/v1/users/${professional.id}/availability`, {
    availability,
    bufferMinutes,
  });
}
