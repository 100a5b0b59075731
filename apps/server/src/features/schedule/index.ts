import { idParamsSchema } from "@doorstep/contract/fields";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import {
  savedTimeOffSchema,
  savedWeeklyHoursSchema,
  timeOffInputSchema,
  timeOffSchema,
  weeklyHoursInputSchema,
  weeklyHoursSchema,
} from "@doorstep/contract/schedule";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { addTimeOff, deleteTimeOff, listTimeOff } from "./time-off";
import { getWeeklyHours, setWeeklyHours } from "./weekly-hours";

export const scheduleFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/users/:id/availability",
      summary: "Get a person's weekly hours and buffer",
      access: "professional",
      params: idParamsSchema,
      response: weeklyHoursSchema,
      handle: ({ context, actor, params }) =>
        getWeeklyHours(context.db, actor, params.id),
    }),
    defineRoute({
      method: "PUT",
      url: "/v1/users/:id/availability",
      summary: "Replace a person's weekly hours and buffer",
      access: "professional",
      params: idParamsSchema,
      body: weeklyHoursInputSchema,
      response: savedWeeklyHoursSchema,
      handle: ({ context, actor, params, body }) =>
        setWeeklyHours(context, actor, params.id, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/users/:id/time-off",
      summary: "List a person's current and future time off",
      access: "professional",
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(timeOffSchema),
      handle: ({ context, actor, params, query }) =>
        listTimeOff(context, actor, params.id, query),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/users/:id/time-off",
      summary: "Add time off",
      access: "professional",
      params: idParamsSchema,
      body: timeOffInputSchema,
      response: savedTimeOffSchema,
      handle: ({ context, actor, params, body }) =>
        addTimeOff(context, actor, params.id, body),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/time-off/:id",
      summary: "Delete time off",
      access: "professional",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        deleteTimeOff(context, actor, params.id),
    }),
  ],
};
