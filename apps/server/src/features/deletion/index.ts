import {
  deletionPreviewSchema,
  deletionRequestSchema,
  PERSONAL_DATA_FILENAME,
} from "@doorstep/contract/deletion";
import type { Feature } from "../../platform/feature";
import { defineDownloadRoute } from "../../platform/http/file-routes";
import { defineRoute, type Route } from "../../platform/http/route";
import { deleteDiscardedFiles } from "../media/discarded-photos";
import { exportPersonalData } from "./export/export-personal-data";
import { getDeletionPreview } from "./get-deletion-preview";
import {
  completeDeletions,
  eraseDueAccounts,
  recheckDisabledAccounts,
} from "./process-deletions";
import { requestDeletion } from "./request-deletion";

function defineAccountRoutes(
  prefix: string,
  access: "user" | "client",
): Route[] {
  return [
    defineRoute({
      method: "POST",
      url: `${prefix}/deletion-request`,
      summary: `Disable the ${access}'s account, and erase their personal data within 30 days`,
      access,
      response: deletionRequestSchema,
      handle: ({ context, actor }) => requestDeletion(context, actor),
    }),
    defineDownloadRoute({
      method: "GET",
      url: `${prefix}/data`,
      summary: `Download the ${access}'s personal data`,
      access,
      contentType: "application/json",
      handle: async ({ context, actor }) => ({
        filename: PERSONAL_DATA_FILENAME,
        content: await exportPersonalData(context, actor),
      }),
    }),
  ];
}

export const deletionFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/me/deletion-preview",
      summary: "Count what a deletion request would end",
      access: "user",
      response: deletionPreviewSchema,
      handle: ({ context, actor }) => getDeletionPreview(context, actor),
    }),
    ...defineAccountRoutes("/v1/me", "user"),
    ...defineAccountRoutes("/v1/client/me", "client"),
  ],
  deadlineProcessors: [
    recheckDisabledAccounts,
    eraseDueAccounts,
    deleteDiscardedFiles,
    completeDeletions,
  ],
};
