import { MAX_STARS } from "@doorstep/domain/ratings";
import type { VNode } from "preact";

interface RatingEntryProps {
  author: string;
  rating: { stars: number; comment: string | null };
}

export function RatingEntry({
  author,
  rating: { stars, comment },
}: RatingEntryProps): VNode {
  return (
    <div>
      <div class="split">
        <strong>{author}</strong>
        <span
          class="stars"
          role="img"
          aria-label={`${stars} of ${MAX_STARS} stars`}
        >
          {"★".repeat(stars).padEnd(MAX_STARS, "☆")}
        </span>
      </div>
      {comment && <p>{comment}</p>}
    </div>
  );
}
