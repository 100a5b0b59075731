import { quantitySchema } from "@doorstep/contract/fields";
import { selectInitialPreviewItems } from "@doorstep/domain/price-preview";
import {
  DEFAULT_EST_HOURS,
  calculateQuote,
  type JobSize,
  type Quote,
} from "@doorstep/domain/quotes";
import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import { z } from "zod";
import type { Schemas } from "../../platform/runtime";

type PriceItem = Schemas["PriceItem"];

const jobSizeSchema = z.object({
  estHours: quantitySchema,
  areaSqm: quantitySchema.nullable(),
});

export interface PricePreview {
  selectedItems: PriceItem[];
  setSelected: (item: PriceItem, isSelected: boolean) => void;
  jobSizeControl: Control<JobSize, unknown, JobSize>;
  quote: Quote;
}

/** Quotes the selected items among `pages`. Only the first page sets the initial selection, so scrolling never changes the sum. */
export function usePricePreview(pages: { items: PriceItem[] }[]): PricePreview {
  const [choicesById, setChoicesById] = useState<Record<string, boolean>>({});
  const { control } = useForm<JobSize, unknown, JobSize>({
    resolver: zodResolver(jobSizeSchema),
    mode: "onChange",
    defaultValues: { estHours: DEFAULT_EST_HOURS, areaSqm: null },
  });
  const [estHours, enteredArea] = useWatch({
    control,
    name: ["estHours", "areaSqm"],
  });

  const initialItems = selectInitialPreviewItems(pages[0]?.items ?? []);
  const selectedItems = pages
    .flatMap((page) => page.items)
    .filter(
      (item) =>
        item.active && (choicesById[item.id] ?? initialItems.includes(item)),
    );
  const areaSqm = quantitySchema.safeParse(enteredArea).data ?? null;

  return {
    selectedItems,
    setSelected: (item, isSelected) =>
      setChoicesById({ ...choicesById, [item.id]: isSelected }),
    jobSizeControl: control,
    quote: calculateQuote(selectedItems, { estHours, areaSqm }),
  };
}
