import { ApiError } from "@doorstep/contract/api-error";
import { SERVER_TIME_HEADER } from "@doorstep/contract/headers";
import cors from "@fastify/cors";
import multipart from "@fastify/multipart";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { handleClientError } from "./client-error";
import { handleError } from "./error-handler";
import { RequestLogController } from "./request-log";
import type { Route, RouteDependencies } from "./route";
import { setSecurityHeaders } from "./security-headers";

const MAX_JSON_BODY_BYTES = 100 * 1024;

export async function createHttpApp(
  routes: readonly Route[],
  dependencies: RouteDependencies,
): Promise<FastifyInstance> {
  const { ports, settings } = dependencies.context;
  const loggerInstance: FastifyBaseLogger = dependencies.context.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: settings.trustedProxies,
    // Fastify's own 503 is not in the API's error format.
    return503OnClosing: false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });

  app.decorateRequest("actor", null);
  app.addHook("onRequest", (_request, reply, done) => {
    setSecurityHeaders(reply);
    reply.headers({
      [SERVER_TIME_HEADER]: ports.clock.getNow().toISOString(),
      "cache-control": "no-store",
    });
    done();
  });

  // Closing waits for every connection, so one that is still in use must not be kept alive afterwards.
  app.addHook("preClose", (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  await app.register(cors, {
    origin: settings.corsOrigins,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [SERVER_TIME_HEADER, "content-disposition"],
    maxAge: 7200,
  });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Doorstep API", version: "1" },
      components: {
        securitySchemes: { sessionToken: { type: "http", scheme: "bearer" } },
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  for (const registerRoute of routes) registerRoute(app, dependencies);

  return app;
}
