import { ApiError } from "@doorstep/contract/api-error";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Context } from "./context";
import { createKeyedHash } from "./keyed-hash";

/** A fixed-window limit that all server processes share through PostgreSQL. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

function createLimiter(
  context: Context,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
}

/** Counts one use by `subject`, and throws `rate_limited` beyond `limit`. Call it outside a transaction. */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(
      createKeyedHash(context, [subject]),
    );
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;

    const delay = formatDistanceStrict(error.msBeforeNext, 0, {
      roundingMethod: "ceil",
    });
    throw new ApiError("rate_limited", {
      message: `Too many tries. Try again in ${delay}.`,
    });
  }
}

export async function resetRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).delete(
    createKeyedHash(context, [subject]),
  );
}

export async function deleteExpiredRateLimits({ db }: Context): Promise<void> {
  // The library sets expiry by the system time and not by the Clock port.
  await db.deleteFrom("rateLimits").where("expire", "<", Date.now()).execute();
}
