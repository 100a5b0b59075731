import { LogController, type FastifyReply, type FastifyRequest } from "fastify";
import { recordSpan } from "../monitoring";

/** Names `request` by its route pattern, because paths and query strings hold tokens and search text. */
export function getRouteName(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? "(no route)"}`;
}

/** Replaces Fastify's log entries, several of which contain the URL, with one entry and one span per request. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    { statusCode, elapsedTime }: FastifyReply,
  ): void {
    const route = getRouteName(request);
    const durationMs = Math.round(elapsedTime);

    request.log.info(
      { route, statusCode, durationMs, err: error ?? undefined },
      "Request completed",
    );
    recordSpan({
      op: "http.server",
      name: route,
      durationMs,
      hasFailed: statusCode >= 500,
    });
  }

  override replyAlreadySent(_error: Error, request: FastifyRequest): void {
    request.log.warn({ route: getRouteName(request) }, "Reply already sent");
  }

  override headersAlreadySent(error: Error, request: FastifyRequest): void {
    this.replyAlreadySent(error, request);
  }
}
