import { idParamsSchema } from "@doorstep/contract/fields";
import { createPageSchema } from "@doorstep/contract/pagination";
import {
  newPriceItemSchema,
  priceItemInputSchema,
  priceItemListQuerySchema,
  priceItemSchema,
} from "@doorstep/contract/prices";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { listPriceItems } from "./list-price-items";
import {
  createPriceItem,
  deletePriceItem,
  updatePriceItem,
} from "./price-items";

export const pricesFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/price-items",
      summary: "List price items, from which team members also pick line items",
      access: "professional",
      query: priceItemListQuerySchema,
      response: createPageSchema(priceItemSchema),
      handle: ({ context, actor, query }) =>
        listPriceItems(context.db, actor, query),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/price-items",
      summary: "Add a price item",
      access: "owner",
      body: newPriceItemSchema,
      response: priceItemSchema,
      handle: ({ context, actor, body }) =>
        createPriceItem(context, actor, body),
    }),
    defineRoute({
      method: "PUT",
      url: "/v1/price-items/:id",
      summary: "Replace a price item",
      access: "owner",
      params: idParamsSchema,
      body: priceItemInputSchema,
      response: priceItemSchema,
      handle: ({ context, actor, params, body }) =>
        updatePriceItem(context, actor, params.id, body),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/price-items/:id",
      summary: "Delete a price item",
      access: "owner",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        deletePriceItem(context, actor, params.id),
    }),
  ],
};
