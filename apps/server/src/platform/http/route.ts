import { ApiError, errorBodySchema } from "@doorstep/contract/api-error";
import { emptySchema } from "@doorstep/contract/fields";
import type { Actor } from "@doorstep/domain/permissions";
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  HTTPMethods,
} from "fastify";
import { z } from "zod";
import type { Context } from "../context";
import { hasAccess, type Access, type ActorByAccess } from "./access";
import { createResponseSerializer } from "./response-serializer";

export interface RouteDependencies {
  context: Context;
  /** Resolves a session token to its actor, or throws `unauthenticated`. */
  authenticateToken: (context: Context, token: string) => Promise<Actor>;
}

/** Registers one endpoint on `app`. */
export type Route = (
  app: FastifyInstance,
  dependencies: RouteDependencies,
) => void;

export interface RouteSpec<
  Level extends Access = Access,
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  method: HTTPMethods;
  url: string;
  summary: string;
  access: Level;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The body is multipart/form-data with one part named `file`, which `readUpload` reads. */
  isUpload?: boolean;
}

export interface HandlerInput<Level extends Access, Params, Query, Body> {
  context: Context;
  actor: ActorByAccess[Level];
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

const UPLOAD_BODY_JSON_SCHEMA = {
  type: "object",
  required: ["file"],
  properties: { file: { type: "string", format: "binary" } },
};

function buildSchema(spec: RouteSpec, response: unknown): FastifySchema {
  return {
    summary: spec.summary,
    security: spec.access === "public" ? [] : [{ sessionToken: [spec.access] }],
    response: { 200: response, default: errorBodySchema },
    ...(spec.params && { params: spec.params }),
    ...(spec.query && { querystring: spec.query }),
    ...(spec.body && { body: spec.body }),
    ...(spec.isUpload && {
      consumes: ["multipart/form-data"],
      body: z.unknown().meta(UPLOAD_BODY_JSON_SCHEMA),
    }),
  };
}

export function createRoute<Level extends Access, Params, Query, Body>(
  spec: RouteSpec<Level, Params, Query, Body>,
  response: unknown,
  handle: (input: HandlerInput<Level, Params, Query, Body>) => unknown,
): Route {
  return (app, { context, authenticateToken }) => {
    const access: Access = spec.access;

    app.route({
      method: spec.method,
      url: spec.url,
      schema: buildSchema(spec, response),
      serializerCompiler: createResponseSerializer,

      // Runs before the body is read, so an unauthorized request is rejected cheaply.
      async onRequest(request) {
        if (access === "public") return;

        const token =
          request.headers.authorization?.replace(/^Bearer /i, "") ?? "";
        const actor = await authenticateToken(context, token);
        if (!hasAccess(actor, access)) throw new ApiError("access_denied");

        request.setDecorator("actor", actor);
      },

      // Fastify has replaced params, query and body with the output of their schemas.
      handler: (request, reply) =>
        handle({
          context,
          actor: request.getDecorator<ActorByAccess[Level]>("actor"),
          params: request.params as Params,
          query: request.query as Query,
          body: request.body as Body,
          request,
          reply,
        }),
    });
  };
}

/** Defines a JSON endpoint. Without a `response` schema, `handle` returns nothing and the response is `{}`. */
export function defineRoute<
  Level extends Access,
  Params,
  Query,
  Body,
  Response = void,
>(
  definition: RouteSpec<Level, Params, Query, Body> & {
    response?: z.ZodType<Response>;
    handle: (
      input: HandlerInput<Level, Params, Query, Body>,
    ) => NoInfer<Response | Promise<Response>>;
  },
): Route {
  return createRoute(
    definition,
    definition.response ?? emptySchema,
    async (input) => {
      const result = await Promise.resolve(definition.handle(input));

      return definition.response ? result : {};
    },
  );
}
