import { enteredQuoteSchema } from "@doorstep/contract/offers";
import type { CentsRange } from "@doorstep/domain/quotes";
import { zodResolver } from "@hookform/resolvers/zod";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { GuardedSheet } from "../../components/forms/guarded-sheet";
import { PriceRangeFields } from "../../components/forms/price-range-fields";
import { MutationButton } from "../../components/mutation-button";
import { QueryView } from "../../components/query-view";
import { SlotPicker } from "../../components/slot-picker";
import { useSlotPicker } from "../../components/use-slot-picker";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { useSetJob } from "../jobs/job-queries";

export function AcceptSheet({
  offer,
  onClose,
}: {
  offer: Schemas["Offer"];
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const setJob = useSetJob();
  const { formatPeriod } = useDateFormat();
  const picker = useSlotPicker();
  const quoteForm = useForm({
    resolver: zodResolver(enteredQuoteSchema),
    defaultValues: { minCents: NaN, maxCents: NaN },
  });
  const { isDirty } = useFormState({ control: quoteForm.control });

  const path = { id: offer.id };
  const slotsQuery = api.useQuery(
    "get",
    "/v1/offers/{id}/slots",
    { params: { path, query: picker.slotQuery } },
    { placeholderData: keepPreviousData },
  );
  const acceptOffer = api.useMutation("post", "/v1/offers/{id}/accept", {
    onSuccess(job) {
      setJob(job);
      onClose();
      router.replace(`/jobs/${job.id}`);
    },
  });

  const choice = picker.getChoice(slotsQuery.data);
  const needsQuote = offer.quoteMaxCents === null;

  function bookJob(quote?: CentsRange): void {
    if (choice)
      acceptOffer.mutate({ params: { path }, body: { ...choice, quote } });
  }

  return (
    <GuardedSheet
      title={needsQuote ? "Choose a price and a slot" : "Choose a slot"}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <MutationButton
          label={
            choice
              ? `Book ${formatPeriod(choice.slotStart, choice.slotEnd)}`
              : "Book"
          }
          blockedBy={choice ? undefined : "Choose a start time"}
          mutation={acceptOffer}
          onPress={() =>
            needsQuote ? void quoteForm.handleSubmit(bookJob)() : bookJob()
          }
        />
      }
    >
      {needsQuote && (
        <Column gap="sm">
          <PriceRangeFields
            control={quoteForm.control}
            minName="minCents"
            maxName="maxCents"
          />
          <Text variant="secondary">
            {offer.jobRequest.clientFirstName} hasn't seen a price from you, so
            they'll approve the final total.
          </Text>
        </Column>
      )}
      <QueryView query={slotsQuery} skeletonCardCount={2}>
        {(options) => <SlotPicker options={options} picker={picker} />}
      </QueryView>
    </GuardedSheet>
  );
}
