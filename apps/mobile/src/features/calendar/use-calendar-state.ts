import { isSameDay } from "date-fns/isSameDay";
import { startOfDay } from "date-fns/startOfDay";
import { useState } from "react";
import {
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDays,
  shiftDay,
} from "../../platform/format/local-days";
import { useFirstWeekday } from "../../platform/format/use-format";
import { useNow } from "../../platform/server-time";

export type CalendarView = "day" | "week";

export interface CalendarState {
  now: Date;
  view: CalendarView;
  day: Date;
  weekStart: Date;
  weekDays: Date[];
  /** The days that the grid shows. */
  visibleDays: Date[];
  includesToday: boolean;
  /** The person who must be among those shown. Null shows the first. */
  personId: string | null;
  setView: (view: CalendarView) => void;
  /** Null follows today, also past midnight. */
  setDay: (day: Date | null) => void;
  setPersonId: (personId: string) => void;
  /** Moves by one day or one week, according to `view`. */
  shiftPeriod: (direction: -1 | 1) => void;
  showDay: (day: Date) => void;
  showWeek: (personId: string) => void;
}

export function useCalendarState(): CalendarState {
  const now = useNow();
  const [view, setView] = useState<CalendarView>("day");
  const [selectedDay, setDay] = useState<Date | null>(null);
  const [personId, setPersonId] = useState<string | null>(null);

  const day = selectedDay ?? startOfDay(now);
  const weekStart = getWeekStart(day, useFirstWeekday());
  const weekDays = listWeekDays(weekStart);
  const visibleDays = view === "week" ? weekDays : [day];

  return {
    now,
    view,
    day,
    weekStart,
    weekDays,
    visibleDays,
    includesToday: visibleDays.some((visibleDay) => isSameDay(visibleDay, now)),
    personId,
    setView,
    setDay,
    setPersonId,
    shiftPeriod(direction) {
      setDay(
        shiftDay(day, view === "week" ? direction * DAYS_PER_WEEK : direction),
      );
    },
    showDay(newDay) {
      setDay(newDay);
      setView("day");
    },
    showWeek(newPersonId) {
      setPersonId(newPersonId);
      setView("week");
    },
  };
}
