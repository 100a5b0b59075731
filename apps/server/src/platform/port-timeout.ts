import { ApiError, type ErrorCode } from "@doorstep/contract/api-error";
import pTimeout from "p-timeout";
import type { Context } from "./context";

/** Rejects when `portCall` has not settled within `portTimeoutMs`. */
export function applyPortTimeout<Result>(
  context: Context,
  portCall: Promise<Result>,
): Promise<Result> {
  return pTimeout(portCall, { milliseconds: context.settings.portTimeoutMs });
}

/** Awaits a port call on behalf of a waiting user. A failure or timeout is logged and becomes `errorCode`. */
export async function awaitPort<Result>(
  context: Context,
  portCall: Promise<Result>,
  errorCode: ErrorCode,
): Promise<Result> {
  try {
    return await applyPortTimeout(context, portCall);
  } catch (error) {
    context.logger.warn({ err: error, errorCode }, "Port call failed");
    throw new ApiError(errorCode);
  }
}
