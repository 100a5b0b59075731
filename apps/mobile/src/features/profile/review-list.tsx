import { getJobTypeLabel } from "@doorstep/domain/catalog";
import { formatRatingAverage } from "@doorstep/domain/ratings";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PagedList } from "../../components/paged-list";
import { RatingEntry } from "../../components/rating-entry";
import { StarIcon } from "../../components/stars";
import { formatCount } from "../../platform/format/count";
import {
  useDateFormat,
  useLocale,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { Column, Row } from "../../ui/layout";
import { ProportionBar } from "../../ui/proportion-bar";
import { Text } from "../../ui/text";
import { useReviewList } from "./profile-queries";

interface RatingsProps {
  ratings: Schemas["RatingSummary"];
}

function RatingBreakdown({
  ratings: { ratingAvg, ratingCount, breakdown },
}: RatingsProps): ReactNode {
  const locale = useLocale();
  const { formatNumber } = useNumberFormat();
  if (ratingAvg === null) return null;

  return (
    <Card>
      {/* The list holds no control, so keyboard users need this focus target to scroll it. */}
      <Row accessible tabIndex={0}>
        <StarIcon isFilled size={28} />
        <Text variant="amount">{formatRatingAverage(ratingAvg, locale)}</Text>
        <Text variant="secondary" align="right" fill>
          {formatCount(ratingCount, "review")}
        </Text>
      </Row>
      <Column gap="xs">
        {breakdown.map((row) => (
          <Row key={row.stars} accessible>
            <Text variant="secondary" style={styles.starLabel}>
              {formatCount(row.stars, "star")}
            </Text>
            <Column fill>
              <ProportionBar share={row.ratingCount / ratingCount} />
            </Column>
            <Text variant="label" align="right" style={styles.count}>
              {formatNumber(row.ratingCount)}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

export function ReviewList({ ratings }: RatingsProps): ReactNode {
  const { formatDate } = useDateFormat();

  return (
    <PagedList
      query={useReviewList()}
      header={<RatingBreakdown ratings={ratings} />}
      renderItem={(review) => (
        <Card>
          <RatingEntry
            title={review.clientFirstName}
            subtitle={`${getJobTypeLabel(review.jobType)} · ${formatDate(review.createdAt)}`}
            rating={review}
          />
        </Card>
      )}
      emptyState={
        <EmptyState
          icon={Star}
          title="No reviews yet"
          message="Rate your client after each paid job. Their review shows here once you've both rated, or after 14 days."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  starLabel: { minWidth: 52 },
  count: { minWidth: 28 },
});
