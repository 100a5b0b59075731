import { ApiError } from "@doorstep/contract/api-error";
import { idParamsSchema } from "@doorstep/contract/fields";
import { MINUTE_MS } from "@doorstep/domain/time";
import type { Feature } from "../../platform/feature";
import { defineDownloadRoute } from "../../platform/http/file-routes";
import type { Route } from "../../platform/http/route";
import { consumeRateLimit, type RateLimit } from "../../platform/rate-limit";
import { getJobRowFor } from "../jobs/jobs";
import { renderInvoice } from "./render-invoice";

/** Rendering a PDF blocks the event loop far longer than other requests do. */
const DOWNLOAD_LIMIT: RateLimit = {
  name: "invoice_downloads",
  maxCount: 30,
  windowMs: MINUTE_MS,
};

function defineInvoiceRoute(
  url: string,
  access: "professional" | "client",
): Route {
  return defineDownloadRoute({
    method: "GET",
    url,
    summary: "Get a job's invoice or, once it is paid, its receipt",
    access,
    params: idParamsSchema,
    contentType: "application/pdf",
    async handle({ context, actor, params }) {
      const job = await getJobRowFor(context.db, actor, params.id);
      await consumeRateLimit(context, DOWNLOAD_LIMIT, actor.id);

      const invoice = await renderInvoice(context, job.id);
      if (!invoice) throw new ApiError("invoice_not_issued");

      return invoice;
    },
  });
}

export const invoicesFeature: Feature = {
  routes: [
    defineInvoiceRoute("/v1/jobs/:id/invoice", "professional"),
    defineInvoiceRoute("/v1/client/jobs/:id/invoice", "client"),
  ],
};
