import { getJobTypeLabel, getTradeLabel } from "@doorstep/domain/catalog";
import { PRICE_BASIS_LABELS } from "@doorstep/domain/public-profile";
import { openBrowserAsync } from "expo-web-browser";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { RatingSummary } from "../../components/rating-summary";
import { TRADE_ICONS } from "../../components/trades";
import {
  useMoneyFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { StatusBadge } from "../../ui/badge";
import { Button } from "../../ui/button";
import { DetailLine } from "../../ui/detail-line";
import { Row } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { BrandCard } from "./brand-card";

interface ProfileProps {
  profile: Schemas["PublicProfile"];
}

function PriceRanges({
  profile: { priceRanges, plusTax },
}: ProfileProps): ReactNode {
  const { formatMoneyRange } = useMoneyFormat();

  return (
    <Section
      title="Prices"
      hint={plusTax ? "All prices are plus tax." : undefined}
    >
      <ListGroup>
        {priceRanges.length === 0 && (
          <ListRow
            title="No prices listed yet"
            subtitle="Each job is quoted on request."
          />
        )}
        {priceRanges.map(({ trade, jobType, basis, minCents, maxCents }) => (
          <ListRow
            key={`${trade}:${jobType}`}
            icon={TRADE_ICONS[trade]}
            title={getJobTypeLabel(jobType)}
            subtitle={`${formatMoneyRange(minCents, maxCents)} ${PRICE_BASIS_LABELS[basis]}`}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function ProfilePreview({ profile }: ProfileProps): ReactNode {
  const { formatPercent } = useNumberFormat();
  const { ratings, trades, placeName, quoteRecord, bio, pageUrl } = profile;

  return (
    <>
      <BrandCard brand={profile}>
        <Row wrap>
          <RatingSummary
            average={ratings.ratingAvg}
            count={ratings.ratingCount}
          />
          {trades.map((trade) => (
            <StatusBadge
              key={trade}
              icon={TRADE_ICONS[trade]}
              tone="muted"
              label={getTradeLabel(trade)}
            />
          ))}
        </Row>
        {placeName ? (
          <DetailLine icon={MapPin} text={`Serves ${placeName} and nearby`} />
        ) : null}
        {quoteRecord && (
          <DetailLine
            icon={BadgeCheck}
            text={`${formatPercent(quoteRecord.withinQuoteShare)} of the last ${quoteRecord.billCount} bills stayed within the quote`}
          />
        )}
        {bio ? <Text>{bio}</Text> : null}
      </BrandCard>
      <PriceRanges profile={profile} />
      <Button
        label="Open public page"
        variant="secondary"
        icon={ExternalLink}
        onPress={() => void openBrowserAsync(pageUrl)}
      />
    </>
  );
}
