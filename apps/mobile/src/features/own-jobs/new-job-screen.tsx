import { ApiError } from "@doorstep/contract/api-error";
import { getJobTypeLabel } from "@doorstep/domain/catalog";
import { randomUUID } from "expo-crypto";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { Controller } from "react-hook-form";
import { FormMoneyField } from "../../components/forms/form-number-field";
import { FormScreen } from "../../components/forms/form-screen";
import { FormTextField } from "../../components/forms/form-text-field";
import { JobTypeFields } from "../../components/forms/job-type-fields";
import { QueryView } from "../../components/query-view";
import { SlotPicker } from "../../components/slot-picker";
import { useBusiness } from "../../platform/account";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { useSetJob } from "../jobs/job-queries";
import { ContactField } from "./contact-field";
import { PriceSuggestions } from "./price-suggestions";
import { RepeatField } from "./repeat-field";
import { useNewJobForm } from "./use-new-job-form";

export function NewJobScreen(): ReactNode {
  const { trades, taxRatePpm } = useBusiness();
  const { formatPeriod } = useDateFormat();
  const [jobId] = useState(randomUUID);
  const { form, values, picker, slotsQuery } = useNewJobForm();
  const createJob = useApi().useMutation("post", "/v1/jobs", {
    onSuccess: useSetJob(),
  });

  const { control } = form;
  const slot = picker.getChoice(slotsQuery.data);
  const slotPrompt = slot ? undefined : "Choose a start time";

  return (
    <FormScreen
      title="New job"
      form={form}
      submitLabel={
        slot ? `Book ${formatPeriod(slot.slotStart, slot.slotEnd)}` : "Book"
      }
      blockedBy={values.contactId === "" ? "Choose a client" : slotPrompt}
      save={(details) => {
        if (!slot) throw new ApiError("slot_unavailable");

        return createJob.mutateAsync({
          body: { ...details, ...slot, id: jobId },
        });
      }}
      onSaved={(job) => router.replace(`/jobs/${job.id}`)}
    >
      <Controller
        control={control}
        name="contactId"
        render={({ field, fieldState }) => (
          <ContactField
            contactId={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <JobTypeFields
        control={control}
        tradeName="trade"
        name="jobType"
        trades={trades}
      />
      <Column gap="sm">
        <FormMoneyField
          control={control}
          name="priceCents"
          label="Price"
          hint={taxRatePpm > 0 ? "Before tax." : undefined}
        />
        <PriceSuggestions
          key={values.jobType}
          trade={values.trade}
          jobType={values.jobType}
          durationMinutes={slotsQuery.data?.durationMinutes}
          onChoose={(priceCents) =>
            form.setValue("priceCents", priceCents, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </Column>
      <QueryView query={slotsQuery} skeletonCardCount={2}>
        {(options) => <SlotPicker options={options} picker={picker} />}
      </QueryView>
      <RepeatField
        value={values.intervalWeeks}
        onChange={(weeks) =>
          form.setValue("intervalWeeks", weeks, { shouldDirty: true })
        }
      />
      <FormTextField
        control={control}
        name="title"
        label="Job name"
        placeholder={getJobTypeLabel(values.jobType)}
        hint="Optional. It goes on the invoice."
      />
      <FormTextField
        control={control}
        name="description"
        label="Notes"
        hint="Optional. For whoever does the job."
        multiline
      />
    </FormScreen>
  );
}
