import type { ReactNode } from "react";
import { useTimeZoneNote } from "../platform/format/time-zones";
import { Text } from "../ui/text";

/** Renders nothing while the device is in the business's zone. */
export function TimeZoneNote(): ReactNode {
  const note = useTimeZoneNote();

  return note === null ? null : <Text variant="secondary">{note}</Text>;
}
