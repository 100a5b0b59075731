import {
  contactInputSchema,
  contactListQuerySchema,
  contactSchema,
} from "@doorstep/contract/contacts";
import { idParamsSchema } from "@doorstep/contract/fields";
import { jobSchema } from "@doorstep/contract/jobs";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { defineSubscription } from "../../platform/tasks/subscription";
import { getContact } from "./contact-view";
import { createContact } from "./create-contact";
import { deleteContact } from "./delete-contact";
import { linkMarketplaceClient } from "./link-marketplace-client";
import { listContactJobs } from "./list-contact-jobs";
import { listContacts } from "./list-contacts";
import { updateContact } from "./update-contact";

export const contactsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/contacts",
      summary: "List or search the business's clients, sorted by name",
      access: "owner",
      query: contactListQuerySchema,
      response: createPageSchema(contactSchema),
      handle: ({ context, actor, query }) =>
        listContacts(context.db, actor, query),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/contacts",
      summary: "Add a client to the business's list",
      access: "owner",
      body: contactInputSchema,
      response: contactSchema,
      handle: ({ context, actor, body }) => createContact(context, actor, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/contacts/:id",
      summary: "Get a client from the business's list",
      access: "owner",
      params: idParamsSchema,
      response: contactSchema,
      handle: ({ context, actor, params }) =>
        getContact(context.db, actor, params.id),
    }),
    defineRoute({
      method: "PUT",
      url: "/v1/contacts/:id",
      summary: "Replace a client's details and notes",
      access: "owner",
      params: idParamsSchema,
      body: contactInputSchema,
      response: contactSchema,
      handle: ({ context, actor, params, body }) =>
        updateContact(context, actor, params.id, body),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/contacts/:id",
      summary: "Remove a client who has no open job from the business's list",
      access: "owner",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        deleteContact(context, actor, params.id),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/contacts/:id/jobs",
      summary: "List a client's jobs: unpaid ones, then the latest first",
      access: "owner",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(jobSchema),
      handle: ({ context, actor, params, query }) =>
        listContactJobs(context.db, actor, params.id, query),
    }),
  ],
  subscriptions: [
    defineSubscription({
      eventName: "job.event_recorded",
      taskName: "link_marketplace_client",
      async handle(context, event) {
        if (event.type === "booked")
          await linkMarketplaceClient(context, event.jobId);
      },
    }),
  ],
};
