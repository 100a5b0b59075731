import { idParamsSchema } from "@doorstep/contract/fields";
import type { Database } from "../../platform/database/connection";
import { definePageRoute, type WebPage } from "../../platform/http/file-routes";
import { keepRawBody } from "../../platform/http/raw-body";
import type { Route } from "../../platform/http/route";
import { renderNotFoundPage } from "../profiles/page/not-found-page";
import { findEmailPreference, setUnsubscribedAt } from "./email-preferences";
import { renderUnsubscribePage } from "./unsubscribe-page";

async function getUnsubscribePage(
  db: Database,
  unsubscribeId: string,
): Promise<WebPage> {
  const preference = await findEmailPreference(db, unsubscribeId);

  return preference
    ? { status: 200, html: renderUnsubscribePage(preference) }
    : { status: 404, html: renderNotFoundPage() };
}

/** The POST routes ignore their body, which mail providers send URL-encoded or as multipart. */
export const unsubscribeRoutes: Route[] = [
  // Mail scanners open every link, so GET changes nothing.
  definePageRoute({
    method: "GET",
    url: "/v1/public/unsubscribe/:id",
    summary: "Show the page on which a client stops a business's e-mails",
    params: idParamsSchema,
    handle: ({ context, params }) => getUnsubscribePage(context.db, params.id),
  }),
  keepRawBody(
    definePageRoute({
      method: "POST",
      url: "/v1/public/unsubscribe/:id",
      summary: "Stop a business's e-mails to one address",
      params: idParamsSchema,
      async handle({ context: { db, ports }, params }) {
        await setUnsubscribedAt(db, params.id, ports.clock.getNow());

        return getUnsubscribePage(db, params.id);
      },
    }),
  ),
  keepRawBody(
    definePageRoute({
      method: "POST",
      url: "/v1/public/resubscribe/:id",
      summary: "Resume a business's e-mails to one address",
      params: idParamsSchema,
      async handle({ context: { db }, params }) {
        await setUnsubscribedAt(db, params.id, null);

        return getUnsubscribePage(db, params.id);
      },
    }),
  ),
];
