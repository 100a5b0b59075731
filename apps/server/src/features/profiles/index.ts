import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import {
  publicProfileSchema,
  reviewSchema,
  slugParamsSchema,
} from "@doorstep/contract/profiles";
import type { Feature } from "../../platform/feature";
import { definePageRoute } from "../../platform/http/file-routes";
import { defineRoute } from "../../platform/http/route";
import { getProfilePage } from "./get-profile-page";
import { listReviews } from "./list-reviews";
import { getPublicBusiness, getPublicProfile } from "./public-profile";

export const profilesFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/public/profiles/:slug",
      summary: "Get a business's public profile",
      access: "public",
      params: slugParamsSchema,
      response: publicProfileSchema,
      handle: async ({ context, params }) =>
        getPublicProfile(
          context,
          await getPublicBusiness(context.db, params.slug),
        ),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/public/profiles/:slug/reviews",
      summary: "List a business's reviews, newest first",
      access: "public",
      params: slugParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(reviewSchema),
      async handle({ context, params, query }) {
        const business = await getPublicBusiness(context.db, params.slug);

        return listReviews(context.db, business.id, query);
      },
    }),
    definePageRoute({
      method: "GET",
      url: "/pros/:slug",
      summary: "Get a business's public profile as a web page",
      params: slugParamsSchema,
      query: pageQuerySchema.pick({ cursor: true }),
      handle: ({ context, params, query }) =>
        getProfilePage(context, params.slug, query.cursor),
    }),
  ],
};
