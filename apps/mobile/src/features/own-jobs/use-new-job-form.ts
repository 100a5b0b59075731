import { idSchema, instantSchema } from "@doorstep/contract/fields";
import { ownJobDetailsSchema } from "@doorstep/contract/own-jobs";
import { zodResolver } from "@hookform/resolvers/zod";
import { keepPreviousData } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import { useForm, useWatch } from "react-hook-form";
import {
  useWeekSlotPicker,
  type SlotPickerState,
} from "../../components/use-slot-picker";
import { useBusiness } from "../../platform/account";
import { useApi } from "../../platform/runtime";

/** Preselects the route's optional `start` and `assigneeId`. The slot counts as chosen only while it is free. */
function usePresetSlotPicker(): SlotPickerState {
  const { start, assigneeId } = useLocalSearchParams();
  const presetStart = instantSchema.safeParse(start).data?.toISOString();
  const picker = useWeekSlotPicker(
    { assigneeId: idSchema.safeParse(assigneeId).data },
    presetStart,
  );
  const { setSlotStart } = picker;
  useEffect(
    () => setSlotStart(presetStart ?? null),
    [presetStart, setSlotStart],
  );

  return picker;
}

/** The route's optional `contactId` fills in the client. */
export function useNewJobForm() {
  const { contactId = "" } = useLocalSearchParams<{ contactId?: string }>();
  const form = useForm({
    resolver: zodResolver(ownJobDetailsSchema),
    defaultValues: {
      contactId,
      trade: useBusiness().trades[0],
      jobType: "general_work",
      priceCents: NaN,
      intervalWeeks: null,
      title: "",
      description: "",
    },
  });
  const values = useWatch({ control: form.control, compute: (all) => all });

  const picker = usePresetSlotPicker();
  const slotsQuery = useApi().useQuery(
    "get",
    "/v1/slots",
    { params: { query: { ...picker.slotQuery, trade: values.trade } } },
    { placeholderData: keepPreviousData },
  );

  // A chosen person who lacks the chosen trade gives way to the server's default.
  if (slotsQuery.error?.field === "assigneeId" && picker.slotQuery.assigneeId)
    picker.setSlotQuery({ ...picker.slotQuery, assigneeId: undefined });

  return { form, values, picker, slotsQuery };
}
