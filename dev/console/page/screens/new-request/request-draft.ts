import type { paths } from "@doorstep/contract/openapi.generated";
import { addBusinessDays } from "date-fns/addBusinessDays";
import { format } from "date-fns/format";
import { readBody, type Schemas } from "../../../../api-client";
import { DEMO_POSTCODE } from "../../../../demo/data/businesses";
import { DEMO_HOMEOWNER } from "../../../../demo/data/homeowners";
import { api, fetchServerTime } from "../../platform/api";
import { fetchProfile } from "../business-screen";

export type RequestBody =
  paths["/v1/client/requests"]["post"]["requestBody"]["content"]["application/json"];

/** A request that has been quoted and not yet posted. */
export interface RequestDraft {
  body: RequestBody;
  quote: Schemas["InstantQuote"];
}

export interface RequestDefaults {
  business: Schemas["PublicProfile"] | null;
  addressText: string;
  postcode: string;
  /** The location of the homeowner's last request, which needs no postcode. */
  lastLocation?: Pick<RequestBody, "addressLat" | "addressLng">;
  /** Values for inputs of type datetime-local. */
  windowStart: string;
  windowEnd: string;
}

export async function fetchRequestDefaults(
  businessSlug: string,
): Promise<RequestDefaults> {
  const now = await fetchServerTime();
  const { items } = await readBody(
    api.GET("/v1/client/requests", { params: { query: { limit: 1 } } }),
  );
  const [lastRequest] = items;

  return {
    business: businessSlug ? await fetchProfile(businessSlug) : null,
    addressText: (lastRequest ?? DEMO_HOMEOWNER).addressText,
    postcode: lastRequest ? "" : DEMO_POSTCODE,
    lastLocation: lastRequest && {
      addressLat: lastRequest.addressLat,
      addressLng: lastRequest.addressLng,
    },
    windowStart: format(addBusinessDays(now, 1), "yyyy-MM-dd'T08:00'"),
    windowEnd: format(addBusinessDays(now, 3), "yyyy-MM-dd'T17:00'"),
  };
}

export async function quoteRequest(body: RequestBody): Promise<RequestDraft> {
  return {
    body,
    quote: await readBody(api.POST("/v1/client/quotes", { body })),
  };
}
