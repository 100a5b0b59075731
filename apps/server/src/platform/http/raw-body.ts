import { z } from "zod";
import type { Route } from "./route";

export const rawBodySchema = z.instanceof(Buffer);

/** Gives `route` its body as unparsed bytes for any content type, as verifying a signature requires. */
export function keepRawBody(route: Route): Route {
  return (app, dependencies) => {
    app.register((scope, _options, done) => {
      scope.removeAllContentTypeParsers();
      scope.addContentTypeParser(
        "*",
        { parseAs: "buffer" },
        (_request, body, finishParsing) => {
          finishParsing(null, body);
        },
      );
      route(scope, dependencies);
      done();
    });
  };
}
