import { mapValues } from "es-toolkit";
import { ANYONE } from "../callers";

export function buildPublicRequests(fixture) {
  const profile = { params: { slug: fixture.accounts.owner.business.slug } };
  const subscription = { params: { id: fixture.unsubscribeId } };
  const codeRequest = { body: { email: "someone@example.com" } };

  const requests = {
    "POST /v1/auth/request-code": codeRequest,
    "POST /v1/auth/verify": { body: fixture.userSignIn },
    "POST /v1/client/auth/request-code": codeRequest,
    "POST /v1/client/auth/verify": { body: fixture.clientSignIn },
    "GET /v1/public/health": {},
    "GET /v1/public/ready": {},
    "GET /v1/public/catalog": {},
    "GET /v1/public/photos/{id}": { params: { id: fixture.logo.id } },
    "GET /v1/public/calendar-feed.ics": { query: { token: fixture.feedToken } },
    "GET /v1/public/profiles/{slug}": profile,
    "GET /v1/public/profiles/{slug}/reviews": profile,
    "GET /pros/{slug}": profile,
    "GET /v1/public/unsubscribe/{id}": subscription,
    "POST /v1/public/unsubscribe/{id}": subscription,
    "POST /v1/public/resubscribe/{id}": subscription,
    "POST /v1/payment-events": {
      rawBody: fixture.providerEvent.body,
      headers: fixture.providerEvent.headers,
    },
  };

  return mapValues(requests, (request) => ({ allowed: ANYONE, ...request }));
}
