import { ApiError } from "@doorstep/contract/api-error";
import type { Interpretation, QuoteInput } from "@doorstep/contract/requests";
import {
  getTradeLabel,
  listRequestableJobTypes,
  type Trade,
} from "@doorstep/domain/catalog";
import type { ClientActor } from "@doorstep/domain/permissions";
import { DAY_MS, HOUR_MS, addMilliseconds } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { consumeRateLimit, type RateLimit } from "../../platform/rate-limit";
import { assertOwnPhotos } from "../media/photos";
import { getPlaceByPostcode } from "../places/places";
import {
  buildClientInterpretation,
  interpretRequest,
} from "./interpret-request";

/** A located and interpreted request that is not stored yet. */
export type RequestDraft = Omit<
  Row<"jobRequests">,
  "id" | "status" | "addressText" | "cardToken" | "postedAt"
>;

type RequestLocation = Pick<
  RequestDraft,
  "addressLat" | "addressLng" | "hasExactLocation"
>;

const DRAFT_LIMIT: RateLimit = {
  name: "request_drafts",
  maxCount: 120,
  windowMs: HOUR_MS,
};
const MAX_DAYS_AHEAD = 366;

function validateWindow(
  { windowStart, windowEnd }: QuoteInput,
  now: Date,
): void {
  if (windowEnd <= now) {
    throw new ApiError("invalid_input", {
      field: "windowEnd",
      message: "That time has passed. Choose a later one.",
    });
  }
  if (windowStart > addMilliseconds(now, MAX_DAYS_AHEAD * DAY_MS)) {
    throw new ApiError("invalid_input", {
      field: "windowStart",
      message: "Choose a time within the next year.",
    });
  }
}

async function locateRequest(
  context: Context,
  { addressLat, addressLng, postcode }: QuoteInput,
): Promise<RequestLocation> {
  if (addressLat !== undefined && addressLng !== undefined)
    return { addressLat, addressLng, hasExactLocation: true };
  if (!postcode) {
    throw new ApiError("invalid_input", {
      field: "postcode",
      message: "Give a postcode, or addressLat and addressLng.",
    });
  }

  const place = await getPlaceByPostcode(context, postcode);

  return {
    addressLat: place.lat,
    addressLng: place.lng,
    hasExactLocation: false,
  };
}

async function getBusinessIdBySlug(
  db: Database,
  slug: string,
): Promise<string> {
  const business = await db
    .selectFrom("businesses")
    .select("id")
    .where("slug", "=", slug)
    .where("closedAt", "is", null)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError("not_found", {
          field: "businessSlug",
          message: "We couldn't find that business.",
        }),
    );

  return business.id;
}

/** Applies the client's job types. Those that only `selectedTrade` has replace the whole interpretation. */
function correctJobTypes(
  interpretation: Interpretation,
  input: QuoteInput,
): Interpretation {
  const { jobTypes = interpretation.jobTypes, selectedTrade } = input;
  const hasJobTypes = (trade: Trade): boolean =>
    jobTypes.every((jobType) =>
      listRequestableJobTypes(trade).includes(jobType),
    );

  if (hasJobTypes(interpretation.trade)) return { ...interpretation, jobTypes };
  if (hasJobTypes(selectedTrade)) return buildClientInterpretation(input);

  throw new ApiError("invalid_input", {
    field: "jobTypes",
    message: `Choose job types from ${getTradeLabel(selectedTrade)}.`,
  });
}

export async function draftRequest(
  context: Context,
  client: ClientActor,
  input: QuoteInput,
): Promise<RequestDraft> {
  validateWindow(input, context.ports.clock.getNow());
  await consumeRateLimit(context, DRAFT_LIMIT, client.id);
  await assertOwnPhotos(context.db, client, input.photoIds, "photoIds");

  const location = await locateRequest(context, input);
  const targetBusinessId = input.businessSlug
    ? await getBusinessIdBySlug(context.db, input.businessSlug)
    : null;
  const interpretation = correctJobTypes(
    await interpretRequest(context, client, input),
    input,
  );

  return {
    ...location,
    clientId: client.id,
    description: input.description,
    photoIds: [...new Set(input.photoIds)],
    selectedTrade: input.selectedTrade,
    aiTrade: interpretation.trade,
    aiIssue: interpretation.issue,
    aiConfidence: interpretation.confidence,
    estHours: interpretation.estHours,
    jobTypes: interpretation.jobTypes,
    areaSqm: input.areaSqm ?? null,
    windowStart: input.windowStart,
    windowEnd: input.windowEnd,
    targetBusinessId,
  };
}
