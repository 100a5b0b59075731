import { tradeSchema } from "@doorstep/contract/fields";
import { TRADES, getTradeLabel, type Trade } from "@doorstep/domain/catalog";
import type { VNode } from "preact";
import { useState } from "preact/hooks";
import type { Schemas } from "../../../../api-client";
import {
  JOB_DESCRIPTIONS,
  type SampleJobType,
} from "../../../../demo/data/job-descriptions";
import { getJobTypeTrade } from "../../../../demo/data/job-pictures";
import { Field, Form, type FieldReader } from "../../components/form";
import { PhotoPicker } from "./photo-picker";
import {
  quoteRequest,
  type RequestDefaults,
  type RequestDraft,
} from "./request-draft";
import { VisitFields, readVisitFields } from "./visit-fields";

interface RequestFormProps {
  defaults: RequestDefaults;
  hasQuote: boolean;
  /** Receives null when an edit makes the quote stale. */
  onDraftChange: (draft: RequestDraft | null) => void;
}

export function RequestForm({
  defaults,
  hasQuote,
  onDraftChange,
}: RequestFormProps): VNode {
  const trades = defaults.business?.trades ?? TRADES;
  const [photos, setPhotos] = useState<Schemas["Photo"][]>([]);
  const [description, setDescription] = useState("");
  const [selectedTrade, setSelectedTrade] = useState<Trade>(
    trades[0] ?? "plumbing",
  );

  function describeSample(jobType: SampleJobType): void {
    const trade = getJobTypeTrade(jobType);
    if (description !== "" || !trades.includes(trade)) return;

    setDescription(JOB_DESCRIPTIONS[jobType]);
    setSelectedTrade(trade);
  }

  function changePhotos(nextPhotos: Schemas["Photo"][]): void {
    setPhotos(nextPhotos);
    onDraftChange(null);
  }

  async function getQuote(readField: FieldReader): Promise<void> {
    const draft = await quoteRequest({
      ...readVisitFields(readField, defaults),
      id: crypto.randomUUID(),
      description,
      selectedTrade,
      photoIds: photos.map(({ id }) => id),
      businessSlug: defaults.business?.slug,
    });
    onDraftChange(draft);
  }

  return (
    <Form
      submitLabel="See the price"
      submitVariant={hasQuote ? "secondary" : "primary"}
      onSubmit={getQuote}
      onInput={() => onDraftChange(null)}
    >
      <section class="card stack">
        <PhotoPicker
          photos={photos}
          onChange={changePhotos}
          onSampleAdd={describeSample}
        />
        <Field label="What needs doing?">
          <textarea
            name="description"
            rows={3}
            value={description}
            onInput={(event) => setDescription(event.currentTarget.value)}
          />
        </Field>
        <Field label="Trade">
          <select
            name="selectedTrade"
            value={selectedTrade}
            onInput={(event) =>
              setSelectedTrade(tradeSchema.parse(event.currentTarget.value))
            }
          >
            {trades.map((trade) => (
              <option key={trade} value={trade}>
                {getTradeLabel(trade)}
              </option>
            ))}
          </select>
        </Field>
      </section>
      <VisitFields defaults={defaults} />
    </Form>
  );
}
