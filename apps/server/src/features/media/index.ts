import { idParamsSchema } from "@doorstep/contract/fields";
import {
  MAX_PHOTO_BYTES,
  photoQuerySchema,
  photoSchema,
} from "@doorstep/contract/media";
import type { Feature } from "../../platform/feature";
import { defineFileRoute } from "../../platform/http/file-routes";
import { defineRoute } from "../../platform/http/route";
import { readUpload } from "../../platform/http/upload";
import { assertCanViewPhoto, assertPublicPhoto } from "./photo-access";
import { readPhoto, storePhoto } from "./photos";
import { discardUnusedPhotos } from "./unused-photos";

export const mediaFeature: Feature = {
  routes: [
    defineRoute({
      method: "POST",
      url: "/v1/photos",
      summary: "Upload a JPEG, PNG or WebP photo",
      access: "account",
      isUpload: true,
      response: photoSchema,
      async handle({ context, actor, request }) {
        const content = await readUpload(request, {
          maxBytes: MAX_PHOTO_BYTES,
          tooLargeCode: "photo_too_large",
        });

        return storePhoto(context, actor, content);
      },
    }),
    defineFileRoute({
      method: "GET",
      url: "/v1/photos/:id",
      summary: "Get a photo of a request or a chat",
      access: "account",
      params: idParamsSchema,
      query: photoQuerySchema,
      contentType: "image/jpeg",
      async handle({ context, actor, params, query, reply }) {
        await assertCanViewPhoto(context.db, actor, params.id);
        const content = await readPhoto(context, params.id, query.size);
        reply.headers({
          "cache-control": "private, max-age=86400",
          vary: "origin, authorization",
        });

        return content;
      },
    }),
    defineFileRoute({
      method: "GET",
      url: "/v1/public/photos/:id",
      summary: "Get a business's logo or cover photo",
      access: "public",
      params: idParamsSchema,
      query: photoQuerySchema,
      contentType: "image/jpeg",
      async handle({ context, params, query, reply }) {
        await assertPublicPhoto(context.db, params.id);
        const content = await readPhoto(context, params.id, query.size);
        reply.header("cache-control", "public, max-age=86400");

        return content;
      },
    }),
  ],
  deadlineProcessors: [discardUnusedPhotos],
};
