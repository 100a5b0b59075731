import { isRatingOpen } from "@doorstep/domain/ratings";
import EyeOff from "lucide-react-native/icons/eye-off";
import Star from "lucide-react-native/icons/star";
import { useState, type ReactNode } from "react";
import { getVisibleData } from "../../components/query-view";
import { RatingEntry } from "../../components/rating-entry";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { DetailLine } from "../../ui/detail-line";
import { Column, Divider } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RateClientSheet } from "./rate-client-sheet";
import { useJobRatings } from "./use-job-ratings";

interface JobProps {
  job: Schemas["Job"];
}

function RatingPrompt({
  job,
  closesAt,
}: JobProps & { closesAt: Date }): ReactNode {
  const { formatDate } = useDateFormat();
  const [isRating, setIsRating] = useState(false);

  return (
    <Card>
      <Column gap="xs">
        <Text variant="heading" role="heading">
          How did it go?
        </Text>
        <Text variant="secondary">
          Rate by {formatDate(closesAt)}. {job.clientName} sees your rating only
          after rating you, or after that date.
        </Text>
      </Column>
      <Button
        label="Rate client"
        icon={Star}
        onPress={() => setIsRating(true)}
      />
      {isRating && (
        <RateClientSheet job={job} onClose={() => setIsRating(false)} />
      )}
    </Card>
  );
}

function PaidJobRatings({ job }: JobProps): ReactNode {
  const now = useNow();
  const { formatDate } = useDateFormat();
  const ratings = getVisibleData(useJobRatings(job.id));
  if (!ratings) return null;

  const { canRate, givenRating, receivedRating } = ratings;
  const closesAt =
    ratings.closesAt === null ? null : new Date(ratings.closesAt);
  const isOpen = closesAt !== null && isRatingOpen(closesAt, now);
  if (canRate && isOpen) return <RatingPrompt job={job} closesAt={closesAt} />;
  if (!givenRating && !receivedRating) return null;

  return (
    <Card>
      {receivedRating && (
        <RatingEntry
          title={`${job.clientName}'s review`}
          rating={receivedRating}
        />
      )}
      {receivedRating && givenRating && <Divider />}
      {givenRating && <RatingEntry title="Your rating" rating={givenRating} />}
      {isOpen && !receivedRating && (
        <DetailLine
          icon={EyeOff}
          text={`Hidden until ${job.clientName} rates too, or until ${formatDate(closesAt)}.`}
        />
      )}
    </Card>
  );
}

export function RatingSection({ job }: JobProps): ReactNode {
  return job.status === "paid" ? <PaidJobRatings job={job} /> : null;
}
