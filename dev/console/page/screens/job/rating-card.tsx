import { STAR_VALUES } from "@doorstep/domain/ratings";
import type { VNode } from "preact";
import { buildIdParams, readBody, type Schemas } from "../../../../api-client";
import { Field, Form, type FieldReader } from "../../components/form";
import { QueryView } from "../../components/query-view";
import { RatingEntry } from "../../components/rating-entry";
import { api } from "../../platform/api";
import { useQuery } from "../../platform/queries";

function RatingForm({ job }: { job: Schemas["JobDetail"] }): VNode {
  function sendRating(readField: FieldReader): Promise<unknown> {
    return api.POST("/v1/client/jobs/{id}/ratings", {
      ...buildIdParams(job.id),
      body: {
        stars: Number(readField("stars")),
        comment: readField("comment"),
      },
    });
  }

  return (
    <Form submitLabel="Send rating" onSubmit={sendRating}>
      <fieldset class="star-picker">
        <legend>How did {job.businessName} do?</legend>
        {STAR_VALUES.map((stars) => (
          <label key={stars}>
            <input
              type="radio"
              class="overlay-input"
              name="stars"
              value={stars}
              aria-label={stars === 1 ? "1 star" : `${stars} stars`}
              required
            />
          </label>
        ))}
      </fieldset>
      <Field label="Comment (optional)">
        <textarea name="comment" rows={2} />
      </Field>
    </Form>
  );
}

export function RatingCard({ job }: { job: Schemas["JobDetail"] }): VNode {
  const query = useQuery({
    queryKey: ["ratings", job.id],
    queryFn: () =>
      readBody(api.GET("/v1/client/jobs/{id}/ratings", buildIdParams(job.id))),
  });

  return (
    <QueryView query={query}>
      {({ canRate, givenRating, receivedRating }) => (
        <section class="card stack tight">
          <h2>Ratings</h2>
          {canRate && <RatingForm job={job} />}
          {givenRating && <RatingEntry author="You" rating={givenRating} />}
          {!canRate && !givenRating && (
            <p class="muted">This job can't be rated.</p>
          )}
          {givenRating && !receivedRating && (
            <p class="muted">{job.businessName} hasn't rated you.</p>
          )}
          {receivedRating && (
            <RatingEntry author={job.businessName} rating={receivedRating} />
          )}
        </section>
      )}
    </QueryView>
  );
}
