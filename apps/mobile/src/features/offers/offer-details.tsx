import { getTradeLabel } from "@doorstep/domain/catalog";
import { LOW_CONFIDENCE_THRESHOLD } from "@doorstep/domain/matching";
import { upperFirst } from "es-toolkit/string";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import MapPin from "lucide-react-native/icons/map-pin";
import Ruler from "lucide-react-native/icons/ruler";
import ScanSearch from "lucide-react-native/icons/scan-search";
import type { ReactNode } from "react";
import { Avatar } from "../../components/avatar";
import { RatingSummary } from "../../components/rating-summary";
import { formatCount } from "../../platform/format/count";
import { formatDuration } from "../../platform/format/date-format";
import {
  useDateFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";

function describeClientRecord({
  jobsDoneCount,
  noShowCount,
}: Schemas["Offer"]["clientRecord"]): string {
  return jobsDoneCount === 0 && noShowCount === 0
    ? "No past jobs"
    : `${formatCount(jobsDoneCount, "job")} done · ${formatCount(noShowCount, "no-show")}`;
}

function InterpretationSection({
  request,
}: {
  request: Schemas["JobRequest"];
}): ReactNode {
  const { formatPercent } = useNumberFormat();

  return (
    <Section title="AI interpretation">
      <ListGroup>
        <ListRow
          icon={ScanSearch}
          title={`${getTradeLabel(request.aiTrade)}: ${upperFirst(request.aiIssue)}`}
          subtitle={`${formatPercent(request.aiConfidence)} confidence · about ${formatDuration(Math.round(request.estHours * 60))}`}
        />
      </ListGroup>
      {request.aiConfidence < LOW_CONFIDENCE_THRESHOLD && (
        <Notice
          tone="warning"
          title="We're not sure about this one"
          message={`${request.clientFirstName} chose ${getTradeLabel(request.selectedTrade)}. Check the photos, or ask before you accept.`}
        />
      )}
    </Section>
  );
}

export function OfferDetails({
  offer,
}: {
  offer: Schemas["Offer"];
}): ReactNode {
  const { formatPeriod } = useDateFormat();
  const { formatDistance, formatNumber } = useNumberFormat();
  const { jobRequest: request, clientRecord } = offer;

  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarClock}
          title={formatPeriod(request.windowStart, request.windowEnd)}
          subtitle="When they'd like you to come"
        />
        <ListRow
          icon={MapPin}
          title={`${upperFirst(formatDistance(offer.distanceKm))} away`}
          subtitle="You get the address when you accept"
        />
        {request.areaSqm !== null && (
          <ListRow
            icon={Ruler}
            title={`${formatNumber(request.areaSqm)} m²`}
            subtitle="The area they gave"
          />
        )}
      </ListGroup>
      <Section title="From the client">
        <ListGroup>
          <ListRow
            leading={<Avatar name={request.clientFirstName} />}
            title={request.clientFirstName}
            subtitle={describeClientRecord(clientRecord)}
            trailing={
              <RatingSummary
                average={request.clientRatingAvg}
                count={request.clientRatingCount}
              />
            }
          />
          <Text selectable style={{ padding: SPACING.lg }}>
            {request.description}
          </Text>
        </ListGroup>
      </Section>
      <InterpretationSection request={request} />
    </>
  );
}
