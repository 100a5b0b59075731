import { priceItemInputSchema } from "@doorstep/contract/prices";
import type { JobType } from "@doorstep/domain/catalog";
import { PRICE_UNITS } from "@doorstep/domain/quotes";
import { zodResolver } from "@hookform/resolvers/zod";
import { uniq } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormChipGroup } from "../../components/forms/form-chip-group";
import { FormMoneyField } from "../../components/forms/form-number-field";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { JobTypeFields } from "../../components/forms/job-type-fields";
import { PriceRangeFields } from "../../components/forms/price-range-fields";
import { useBusiness } from "../../platform/account";
import { useApi, type Schemas } from "../../platform/runtime";
import { ListGroup, SwitchRow } from "../../ui/list-row";
import { DeletePriceButton } from "./delete-price-button";
import { PRICE_UNIT_LABELS } from "./price-labels";

export type EditedItem = Schemas["PriceItem"] | "new";

const UNIT_OPTIONS = PRICE_UNITS.map((unit) => ({
  value: unit,
  label: upperFirst(PRICE_UNIT_LABELS[unit]),
}));

const JOB_TYPE_HINTS: Partial<Record<JobType, string>> = {
  general_work:
    "Quoted for any job in this trade that has no price of its own.",
  other: "Never quoted. You can still pick it as a line on a bill.",
};

const NEW_ITEM_VALUES = {
  name: "",
  unit: "job",
  minCents: NaN,
  maxCents: NaN,
  calloutFeeCents: 0,
  active: true,
} as const;

export function PriceItemSheet({
  item,
  onClose,
}: {
  item: EditedItem;
  onClose: () => void;
}): ReactNode {
  const api = useApi();
  const { trades } = useBusiness();
  const createItem = api.useMutation("post", "/v1/price-items");
  const updateItem = api.useMutation("put", "/v1/price-items/{id}");
  // One id for the life of the sheet, so that a retry adds no second item.
  const [newItemId] = useState(randomUUID);
  const isNew = item === "new";
  const form = useForm({
    resolver: zodResolver(priceItemInputSchema),
    defaultValues: isNew
      ? { ...NEW_ITEM_VALUES, trade: trades[0], jobType: "general_work" }
      : item,
  });
  const { control } = form;
  const [jobType, active = true] = useWatch({
    control,
    name: ["jobType", "active"],
  });

  return (
    <FormSheet
      title={isNew ? "New price" : "Edit price"}
      form={form}
      submitLabel="Save price"
      save={(body) =>
        isNew
          ? createItem.mutateAsync({ body: { ...body, id: newItemId } })
          : updateItem.mutateAsync({ params: { path: { id: item.id } }, body })
      }
      onClose={onClose}
    >
      {!isNew && (
        <ListGroup>
          <SwitchRow
            title="Use this price"
            subtitle="When off, it's left out of quotes."
            value={active}
            onChange={(value) =>
              form.setValue("active", value, { shouldDirty: true })
            }
          />
        </ListGroup>
      )}
      <JobTypeFields
        control={control}
        tradeName="trade"
        name="jobType"
        trades={isNew ? trades : uniq([...trades, item.trade])}
        hint={
          JOB_TYPE_HINTS[jobType] ?? "Prices of one job type add up in a quote."
        }
      />
      <FormChipGroup
        control={control}
        name="unit"
        label="Charged"
        options={UNIT_OPTIONS}
      />
      <PriceRangeFields
        control={control}
        minName="minCents"
        maxName="maxCents"
      />
      <FormMoneyField
        control={control}
        name="calloutFeeCents"
        label="Callout fee"
        hint="Optional. A quote adds it once."
        emptyValue={0}
      />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        hint="Optional, such as Labor or Parts."
      />
      {!isNew && <DeletePriceButton item={item} onDeleted={onClose} />}
    </FormSheet>
  );
}
