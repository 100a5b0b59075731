import { ApiError } from "@doorstep/contract/api-error";
import { noop } from "es-toolkit";
import pTimeout from "p-timeout";
import type { Context } from "../../platform/context";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";

const READINESS_TIMEOUT_MS = 2000;

async function checkDatabase({ pool, logger }: Context): Promise<void> {
  try {
    await pTimeout(pool.query("select 1"), {
      milliseconds: READINESS_TIMEOUT_MS,
    });
  } catch (error) {
    logger.warn({ err: error }, "Readiness check failed");
    throw new ApiError("service_unavailable");
  }
}

export const healthFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/public/health",
      summary: "Check that the process responds",
      access: "public",
      handle: noop,
    }),
    defineRoute({
      method: "GET",
      url: "/v1/public/ready",
      summary: "Check that the process reaches its database",
      access: "public",
      handle: ({ context }) => checkDatabase(context),
    }),
  ],
};
