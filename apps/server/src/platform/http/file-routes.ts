import { z } from "zod";
import type { Access } from "./access";
import {
  createRoute,
  type HandlerInput,
  type Route,
  type RouteSpec,
} from "./route";

export interface WebPage {
  status: number;
  html: string;
}

/** Defines an endpoint that responds with a document of `contentType`, such as an image. */
export function defineFileRoute<Level extends Access, Params, Query, Body>(
  definition: RouteSpec<Level, Params, Query, Body> & {
    contentType: string;
    handle: (
      input: HandlerInput<Level, Params, Query, Body>,
    ) => Promise<Buffer | string>;
  },
): Route {
  const response = {
    content: {
      [definition.contentType]: {
        schema: z.string().meta({ format: "binary" }),
      },
    },
  };

  return createRoute(definition, response, async (input) => {
    const content = await definition.handle(input);

    return input.reply.type(definition.contentType).send(content);
  });
}

/** Defines an endpoint whose response is saved under `filename`, which must be ASCII without quotation marks. */
export function defineDownloadRoute<Level extends Access, Params, Query, Body>(
  definition: RouteSpec<Level, Params, Query, Body> & {
    contentType: string;
    handle: (
      input: HandlerInput<Level, Params, Query, Body>,
    ) => Promise<{ filename: string; content: Buffer | string }>;
  },
): Route {
  return defineFileRoute({
    ...definition,
    async handle(input) {
      const { filename, content } = await definition.handle(input);
      input.reply.header(
        "content-disposition",
        `attachment; filename="${filename}"`,
      );

      return content;
    },
  });
}

/** Defines a public web page that runs no script. */
export function definePageRoute<Params, Query>(
  definition: Omit<RouteSpec<"public", Params, Query>, "access"> & {
    handle: (
      input: HandlerInput<"public", Params, Query, unknown>,
    ) => Promise<WebPage>;
  },
): Route {
  return defineFileRoute({
    ...definition,
    access: "public",
    contentType: "text/html; charset=utf-8",
    async handle(input) {
      const { status, html } = await definition.handle(input);
      input.reply.status(status);

      return html;
    },
  });
}
