import { useCalendars } from "expo-localization";
import { useBusiness } from "../account";

/** "America/New_York" gives "New York". */
export function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, "").replace(/_/g, " ");
}

export function formatTimeZone(timeZone: string): string {
  return `${getCityName(timeZone)} time`;
}

/** Returns the labels of both zones, or null while the device is in the business's zone. */
export function useTimeZoneMismatch(): {
  device: string;
  business: string;
} | null {
  const deviceZone = useCalendars()[0].timeZone;
  const businessZone = useBusiness().timeZone;
  if (deviceZone === null || deviceZone === businessZone) return null;

  return {
    device: formatTimeZone(deviceZone),
    business: formatTimeZone(businessZone),
  };
}

/** Returns the note for a screen that shows times in the device's zone, or null while that is the business's zone. */
export function useTimeZoneNote(): string | null {
  const zones = useTimeZoneMismatch();

  return (
    zones && `Shown in ${zones.device}. The business is on ${zones.business}.`
  );
}
