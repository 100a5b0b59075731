import { SignJWT, jwtVerify } from "jose";
import type { Row } from "../../platform/database/rows";

interface TokenClaims {
  sessionId: string;
  expiresAtMs: number;
}

const ALGORITHM = "HS256";
const MAX_VERIFIED_TOKEN_COUNT = 10_000;

/** Verifying a signature costs more than the session's query, and a device repeats its token with every request. */
const verifiedTokens = new Map<string, TokenClaims & { secret: string }>();

export function signSessionToken(
  secret: string,
  session: Row<"sessions">,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(session.accountId)
    .setJti(session.id)
    .setExpirationTime(session.expiresAt)
    .sign(Buffer.from(secret));
}

async function verifyToken(
  secret: string,
  token: string,
  now: Date,
): Promise<TokenClaims | null> {
  const cachedClaims = verifiedTokens.get(token);
  if (cachedClaims?.secret === secret) return cachedClaims;

  const verification = await jwtVerify(token, Buffer.from(secret), {
    algorithms: [ALGORITHM],
    currentDate: now,
  }).catch(() => null);
  const { jti, exp } = verification?.payload ?? {};
  if (!jti || !exp) return null;

  const claims = { secret, sessionId: jti, expiresAtMs: exp * 1000 };
  if (verifiedTokens.size >= MAX_VERIFIED_TOKEN_COUNT) verifiedTokens.clear();
  verifiedTokens.set(token, claims);

  return claims;
}

/** Returns null unless `token` is signed with `secret` and unexpired. Does not check that the session still exists. */
export async function readSessionId(
  secret: string,
  token: string,
  now: Date,
): Promise<string | null> {
  const claims = await verifyToken(secret, token, now);

  return claims && now.getTime() < claims.expiresAtMs ? claims.sessionId : null;
}
