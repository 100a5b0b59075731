import { DEFAULT_EST_HOURS } from "@doorstep/domain/quotes";
import type { PersonCalendar } from "@doorstep/domain/slots";
import { getDefaultSlotMinutes } from "@doorstep/domain/working-hours";

export interface SlotLength {
  durationMinutes?: number;
  /** Determines the length when `durationMinutes` is absent. */
  estHours?: number;
}

export function getSlotMinutes(
  { durationMinutes, estHours = DEFAULT_EST_HOURS }: SlotLength,
  calendar: PersonCalendar,
): number {
  return (
    durationMinutes ?? getDefaultSlotMinutes(estHours, calendar.workingRanges)
  );
}
