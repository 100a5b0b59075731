import { ApiError } from "@doorstep/contract/api-error";
import { isPermanentError } from "../../platform/query-client";

/** Reports an unreachable or failing server in the sign-in screen's own words. */
export function rethrowSignInError(error: unknown): never {
  throw isPermanentError(error) ? error : new ApiError("sign_in_unavailable");
}
