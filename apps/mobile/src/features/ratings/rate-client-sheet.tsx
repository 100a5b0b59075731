import {
  MAX_COMMENT_LENGTH,
  ratingInputSchema,
} from "@doorstep/contract/ratings";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import type { Schemas } from "../../platform/runtime";
import { StarPicker } from "./star-picker";
import { useRateClient } from "./use-job-ratings";

export function RateClientSheet({
  job,
  onClose,
}: {
  job: Schemas["Job"];
  onClose: () => void;
}): ReactNode {
  const rateClient = useRateClient();
  const form = useForm({
    resolver: zodResolver(ratingInputSchema),
    defaultValues: { stars: 0, comment: "" },
  });
  const stars = useController({ control: form.control, name: "stars" });
  const comment = useWatch({ control: form.control, name: "comment" }) ?? "";

  return (
    <FormSheet
      title="Rate client"
      form={form}
      submitLabel="Send rating"
      save={(body) =>
        rateClient.mutateAsync({ params: { path: { id: job.id } }, body })
      }
      onClose={onClose}
    >
      <StarPicker
        label={`How was working with ${job.clientName}?`}
        value={stars.field.value}
        error={stars.fieldState.error?.message}
        onChange={stars.field.onChange}
      />
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment (optional)"
        hint={`${comment.length} of ${MAX_COMMENT_LENGTH} characters. You can't change a rating once it's sent.`}
        maxLength={MAX_COMMENT_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
