import {
  clientImportPreviewSchema,
  clientImportQuerySchema,
  EXPORT_KINDS,
  importResultSchema,
  priceImportPreviewSchema,
  priceImportQuerySchema,
  type ExportKind,
} from "@doorstep/contract/csv";
import { mergeContacts } from "@doorstep/domain/contact-merge";
import { findDuplicatePrices } from "@doorstep/domain/price-duplicates";
import type { Feature } from "../../platform/feature";
import { defineDownloadRoute } from "../../platform/http/file-routes";
import { defineRoute, type Route } from "../../platform/http/route";
import { importContacts, listAllContacts } from "../contacts/import-contacts";
import {
  importPriceItems,
  listAllPriceItems,
} from "../prices/import-price-items";
import { exportClients } from "./export-clients";
import { exportPayments } from "./export-payments";
import { exportPrices } from "./export-prices";
import { buildPreview, requireAllItems } from "./import-file";
import { readContactFile } from "./read-contact-file";
import { readCsvUpload } from "./read-csv-upload";
import { readPriceFile } from "./read-price-file";

const EXPORTERS = {
  prices: exportPrices,
  clients: exportClients,
  payments: exportPayments,
};

function defineExportRoute(kind: ExportKind): Route {
  return defineDownloadRoute({
    method: "GET",
    url: `/v1/exports/${kind}`,
    summary: `Export the business's ${kind} as CSV`,
    access: "owner",
    contentType: "text/csv; charset=utf-8",
    handle: async ({ context, actor }) => ({
      filename: `${kind}.csv`,
      content: await EXPORTERS[kind](context.db, actor),
    }),
  });
}

export const csvFeature: Feature = {
  routes: [
    defineRoute({
      method: "POST",
      url: "/v1/imports/prices/preview",
      summary:
        "Show what importing a CSV price list would do, and save nothing",
      access: "owner",
      isUpload: true,
      query: priceImportQuerySchema,
      response: priceImportPreviewSchema,
      async handle({ context, actor, query, request }) {
        const content = await readCsvUpload(context, actor, request);
        const file = await readPriceFile(context, actor, content, query);
        const stored = await listAllPriceItems(context.db, actor);

        return buildPreview(file, (items) =>
          findDuplicatePrices(stored, items),
        );
      },
    }),
    defineRoute({
      method: "POST",
      url: "/v1/imports/prices",
      summary: "Import a CSV price list, all or nothing",
      access: "owner",
      isUpload: true,
      query: priceImportQuerySchema,
      response: importResultSchema,
      async handle({ context, actor, query, request }) {
        const content = await readCsvUpload(context, actor, request);
        const file = await readPriceFile(context, actor, content, query);

        return importPriceItems(context, actor, requireAllItems(file));
      },
    }),
    defineRoute({
      method: "POST",
      url: "/v1/imports/clients/preview",
      summary:
        "Show what importing a CSV client list would do, and save nothing",
      access: "owner",
      isUpload: true,
      query: clientImportQuerySchema,
      response: clientImportPreviewSchema,
      async handle({ context, actor, query, request }) {
        const content = await readCsvUpload(context, actor, request);
        const file = await readContactFile(context, content, query);
        const stored = await listAllContacts(context.db, actor);

        return buildPreview(
          file,
          (items) => mergeContacts(stored, items).duplicates,
        );
      },
    }),
    defineRoute({
      method: "POST",
      url: "/v1/imports/clients",
      summary: "Import a CSV client list, all or nothing",
      access: "owner",
      isUpload: true,
      query: clientImportQuerySchema,
      response: importResultSchema,
      async handle({ context, actor, query, request }) {
        const content = await readCsvUpload(context, actor, request);
        const file = await readContactFile(context, content, query);

        return importContacts(context, actor, requireAllItems(file));
      },
    }),
    ...EXPORT_KINDS.map(defineExportRoute),
  ],
};
