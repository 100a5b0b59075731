import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Heart from "lucide-react-native/icons/heart";
import type { ReactNode } from "react";
import { RemotePhoto } from "../../components/photos/remote-photo";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { DetailLine } from "../../ui/detail-line";
import { Column, Row } from "../../ui/layout";
import { RADIUS } from "../../ui/tokens";
import { OfferExpiry } from "./offer-expiry";
import { OfferQuote } from "./offer-quote";
import { OfferSummary } from "./offer-summary";

const THUMBNAIL_STYLE = { width: 56, height: 56, borderRadius: RADIUS.control };

export function OfferCard({ offer }: { offer: Schemas["Offer"] }): ReactNode {
  const { formatPeriod } = useDateFormat();
  const { windowStart, windowEnd, isDirect, photoUrls } = offer.jobRequest;

  return (
    <Card onPress={() => router.push(`/offers/${offer.id}`)}>
      <OfferSummary
        offer={offer}
        trailing={
          photoUrls[0] ? (
            <RemotePhoto
              url={photoUrls[0]}
              label=""
              size="thumbnail"
              style={THUMBNAIL_STYLE}
            />
          ) : null
        }
      />
      <Column gap="xs">
        <DetailLine
          icon={CalendarClock}
          text={formatPeriod(windowStart, windowEnd)}
        />
        {isDirect && (
          <DetailLine
            icon={Heart}
            color="success"
            text="Asked for you by name"
          />
        )}
      </Column>
      <Row justify="space-between" wrap>
        <OfferQuote offer={offer} variant="title" />
        <OfferExpiry expiresAt={offer.expiresAt} />
      </Row>
    </Card>
  );
}
