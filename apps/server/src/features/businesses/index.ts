import {
  accountSchema,
  businessProfileSchema,
  updateBusinessSchema,
} from "@doorstep/contract/businesses";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { completeOnboarding } from "./complete-onboarding";
import { createBusiness } from "./create-business";
import { getAccount } from "./get-account";
import { updateBusiness } from "./update-business";

export const businessesFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/me",
      summary: "Get the signed-in user and their business",
      access: "user",
      response: accountSchema,
      handle: ({ context, actor }) => getAccount(context.db, actor),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/business",
      summary: "Create the user's business",
      access: "user",
      body: businessProfileSchema,
      response: accountSchema,
      handle: ({ context, actor, body }) =>
        createBusiness(context, actor, body),
    }),
    defineRoute({
      method: "PATCH",
      url: "/v1/business",
      summary:
        "Change the business's profile, trades, service area or settings",
      access: "owner",
      body: updateBusinessSchema,
      response: accountSchema,
      handle: ({ context, actor, body }) =>
        updateBusiness(context, actor, body),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/business/complete-onboarding",
      summary: "Mark onboarding as finished",
      access: "owner",
      response: accountSchema,
      handle: ({ context, actor }) => completeOnboarding(context, actor),
    }),
  ],
};
