import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { formatCount } from "../../platform/format/count";
import {
  useDateFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { DoorIcon, type Glyph } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";

type HalfDay = NonNullable<Schemas["MissedWork"]["bestHalfDay"]>;

function MissedCount({
  icon,
  count,
  cause,
}: {
  icon: Glyph;
  count: number;
  cause: string;
}): ReactNode {
  return (
    <Row accessible gap="md">
      <DoorIcon glyph={icon} tone={count > 0 ? "warning" : "muted"} />
      <Column gap="none" fill>
        <Text variant="title">
          {count > 0 ? formatCount(count, "request") : "No requests"}
        </Text>
        <Text variant="secondary">{cause}</Text>
      </Column>
    </Row>
  );
}

function HalfDaySuggestion({
  weekday,
  dayPart,
  startMinute,
  endMinute,
  requestCount,
}: HalfDay): ReactNode {
  const { formatWeekday, formatHour } = useDateFormat();

  return (
    <Text>
      <Text variant="strong">
        {formatWeekday(weekday)} {dayPart}
      </Text>{" "}
      ({formatHour(startMinute / 60)}–{formatHour(endMinute / 60)}) would add
      the most: {formatCount(requestCount, "request")}.
    </Text>
  );
}

export function MissedWork({
  missedWork,
}: {
  missedWork: Schemas["MissedWork"];
}): ReactNode {
  const { formatDistance } = useNumberFormat();
  const {
    dayCount,
    marginKm,
    beyondRadiusCount,
    outsideHoursCount,
    bestHalfDay,
  } = missedWork;

  return (
    <Column>
      <Text variant="secondary">
        Nearby requests in your trades that didn't reach you in the last{" "}
        {dayCount} days.
      </Text>
      <Card>
        <MissedCount
          icon={MapPin}
          count={beyondRadiusCount}
          cause={`up to ${formatDistance(marginKm)} beyond your service area`}
        />
        <Button
          label="Change service area"
          variant="secondary"
          onPress={() => router.push("/business/service-area")}
        />
      </Card>
      <Card>
        <MissedCount
          icon={Clock}
          count={outsideHoursCount}
          cause="in your area, but outside your hours"
        />
        {bestHalfDay && <HalfDaySuggestion {...bestHalfDay} />}
        <Button
          label="Change hours"
          variant="secondary"
          onPress={() => router.push("/availability")}
        />
      </Card>
    </Column>
  );
}
