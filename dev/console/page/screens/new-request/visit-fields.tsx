import { ApiError } from "@doorstep/contract/api-error";
import type { VNode } from "preact";
import { CardField } from "../../components/card-field";
import { Field, type FieldReader } from "../../components/form";
import type { RequestBody, RequestDefaults } from "./request-draft";

type VisitDetails = Omit<
  RequestBody,
  "description" | "photoIds" | "selectedTrade"
>;

function readLocation(
  readField: FieldReader,
  { addressText, lastLocation }: RequestDefaults,
): Pick<RequestBody, "postcode" | "addressLat" | "addressLng"> {
  const postcode = readField("postcode");
  if (postcode) return { postcode };
  if (lastLocation && readField("addressText") === addressText)
    return lastLocation;

  throw new ApiError("invalid_input", {
    field: "postcode",
    message: "Enter this address's ZIP or postcode.",
  });
}

export function readVisitFields(
  readField: FieldReader,
  defaults: RequestDefaults,
): VisitDetails {
  const areaText = readField("areaSqm");

  return {
    ...readLocation(readField, defaults),
    addressText: readField("addressText"),
    windowStart: new Date(readField("windowStart")).toISOString(),
    windowEnd: new Date(readField("windowEnd")).toISOString(),
    areaSqm: areaText ? Number(areaText) : undefined,
    cardToken: readField("cardToken") || undefined,
  };
}

export function VisitFields({
  defaults,
}: {
  defaults: RequestDefaults;
}): VNode {
  return (
    <section class="card field-grid">
      <Field label="Address">
        <input name="addressText" defaultValue={defaults.addressText} />
      </Field>
      <Field label="ZIP or postcode">
        <input
          name="postcode"
          defaultValue={defaults.postcode}
          placeholder={defaults.lastLocation && "Same as last time"}
        />
      </Field>
      <Field label="Earliest">
        <input
          name="windowStart"
          type="datetime-local"
          required
          defaultValue={defaults.windowStart}
        />
      </Field>
      <Field label="Latest">
        <input
          name="windowEnd"
          type="datetime-local"
          required
          defaultValue={defaults.windowEnd}
        />
      </Field>
      <Field label="Area in m² (optional)">
        <input name="areaSqm" type="number" step="any" />
      </Field>
      <CardField isOptional />
    </section>
  );
}
