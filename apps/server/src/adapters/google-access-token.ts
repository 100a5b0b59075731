import { MINUTE_MS } from "@doorstep/domain/time";
import { SignJWT } from "jose";
import { createPrivateKey, type KeyObject } from "node:crypto";
import { z } from "zod";

/** The `client_email`, `private_key` and `token_uri` of a service account's key file. */
export interface ServiceAccount {
  clientEmail: string;
  privateKey: string;
  tokenUrl: string;
}

const REQUEST_TIMEOUT_MS = 10_000;
const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

const grantSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

async function requestGrant(
  { clientEmail, tokenUrl }: ServiceAccount,
  signingKey: KeyObject,
  scope: string,
): Promise<z.output<typeof grantSchema>> {
  const issuedAtSeconds = Math.floor(Date.now() / 1000);
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt(issuedAtSeconds)
    .setExpirationTime(issuedAtSeconds + 3600)
    .sign(signingKey);

  const response = await fetch(tokenUrl, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(
      `Access token request failed with status ${response.status}: ${await response.text()}`,
    );

  return grantSchema.parse(await response.json());
}

/** Returns a function that resolves to an OAuth 2.0 access token. Concurrent calls share one request. */
export function createAccessTokenSource(
  account: ServiceAccount,
  scope: string,
): () => Promise<string> {
  const signingKey = createPrivateKey(account.privateKey);
  let cachedToken = { value: "", renewAtMs: 0 };
  let pendingRenewal: Promise<string> | null = null;

  async function renewToken(): Promise<string> {
    try {
      const grant = await requestGrant(account, signingKey, scope);
      cachedToken = {
        value: grant.access_token,
        renewAtMs: Date.now() + grant.expires_in * 1000 - RENEWAL_MARGIN_MS,
      };

      return cachedToken.value;
    } finally {
      pendingRenewal = null;
    }
  }

  return function getAccessToken() {
    if (Date.now() < cachedToken.renewAtMs)
      return Promise.resolve(cachedToken.value);

    pendingRenewal ??= renewToken();

    return pendingRenewal;
  };
}
