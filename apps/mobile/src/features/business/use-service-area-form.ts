import { ApiError } from "@doorstep/contract/api-error";
import { radiusKmSchema } from "@doorstep/contract/businesses";
import { pointSchema, postcodeSchema } from "@doorstep/contract/places";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { useBusiness, useUpdateBusiness } from "../../platform/account";
import { readData } from "../../platform/http-client";
import { useRuntime } from "../../platform/runtime";
import { usePlaceLookup, type PlaceLookup } from "./use-place-lookup";

const serviceAreaFormSchema = z.object({
  postcode: postcodeSchema.or(z.literal("")),
  devicePoint: pointSchema.nullable(),
  radiusKm: radiusKmSchema,
  /** Null until the owner chooses one; the zone then follows a moved center. */
  timeZone: z.string().nullable(),
});
type ServiceAreaValues = z.output<typeof serviceAreaFormSchema>;

/** Returns the lookup of the new center, or null while the saved center stands. */
function getCenterLookup({
  postcode,
  devicePoint,
}: ServiceAreaValues): PlaceLookup | null {
  return postcode.trim() === "" ? devicePoint : { postcode };
}

/** `placeName` and `timeZone` are the values that saving would store. */
export function useServiceAreaForm() {
  const { http } = useRuntime();
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(serviceAreaFormSchema),
    defaultValues: {
      postcode: "",
      devicePoint: null,
      radiusKm: business.radiusKm,
      timeZone: null,
    },
  });

  const draft = useWatch({
    control: form.control,
    compute: (values) => values,
  });
  const draftLookup = getCenterLookup(draft);
  const { data: draftPlace } = usePlaceLookup(draftLookup);

  async function saveServiceArea(values: ServiceAreaValues): Promise<void> {
    const lookup = getCenterLookup(values);
    if (!lookup && business.centerLat === null) {
      throw new ApiError("invalid_input", {
        field: "postcode",
        message: "Enter a postcode, or use your location.",
      });
    }

    const place = lookup
      ? await readData(http.POST("/v1/places/lookup", { body: lookup }))
      : undefined;
    await updateBusiness.mutateAsync({
      body: {
        centerLat: place?.lat,
        centerLng: place?.lng,
        placeName: place?.name,
        radiusKm: values.radiusKm,
        timeZone: values.timeZone ?? place?.timeZone,
      },
    });
  }

  return {
    form,
    save: saveServiceArea,
    radiusKm: draft.radiusKm,
    placeName: draftLookup
      ? draftPlace?.name
      : (business.placeName ?? undefined),
    timeZone: draft.timeZone ?? draftPlace?.timeZone ?? business.timeZone,
  };
}
