import type { MatchableRequest } from "@doorstep/domain/matching";
import { createInterval } from "@doorstep/domain/time";
import type { RequestDraft } from "../requests/draft-request";

export function buildMatchableRequest(request: RequestDraft): MatchableRequest {
  return {
    ...request,
    location: { lat: request.addressLat, lng: request.addressLng },
    window: createInterval(request.windowStart, request.windowEnd),
  };
}
