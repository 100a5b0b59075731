import { errorBodySchema, getHttpStatus } from "@doorstep/contract/api-error";
import { isPageRoute } from "./openapi-routes";

/** Matches text that is meant for programmers, or that does not say what to change. */
const UNHELPFUL_MESSAGE =
  /undefined|NaN|\[object|Invalid |expected |FST_|^Check this value/;

/** Returns what is wrong with an error body or error frame, or null. */
export function findErrorBodyProblem(body) {
  const { data: error } = errorBodySchema.strict().safeParse(body);
  if (!error) return "not in the error shape";
  if (getHttpStatus(error.code) >= 500) return "server error";
  // Either would hide how the route treats the input.
  if (["rate_limited", "unauthenticated"].includes(error.code))
    return error.code;

  const isHelpful =
    /^\S+( \S+)+$/.test(error.message) &&
    !UNHELPFUL_MESSAGE.test(error.message);

  return isHelpful ? null : `unhelpful message "${error.message}"`;
}

/** Returns what is wrong with a route's response to a bad request, or null. */
export function findResponseProblem(route, { status, text, json }, isInvalid) {
  if (status === 200) return isInvalid ? "accepted" : null;
  if (isPageRoute(route) && [400, 404].includes(status) && text.includes("<h1"))
    return null;

  return findErrorBodyProblem(json);
}
