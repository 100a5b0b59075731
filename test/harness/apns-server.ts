import { jwtVerify } from "jose";
import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createSecureServer } from "node:http2";
import { buffer } from "node:stream/consumers";
import { createLoopbackCertificate } from "./loopback-certificate";

const MAX_PAYLOAD_BYTES = 4096;
const IDENTIFIERS = {
  keyId: "KEY1234567",
  teamId: "TEAM123456",
  bundleId: "com.example.doorstep",
  clientBundleId: "com.example.doorstep.home",
};

const TOPICS = [IDENTIFIERS.bundleId, IDENTIFIERS.clientBundleId];

async function isProviderTokenValid(authorization, publicKey) {
  const [scheme, token] = authorization.split(" ");
  const verification = await jwtVerify(token, publicKey, {
    algorithms: ["ES256"],
    issuer: IDENTIFIERS.teamId,
    maxTokenAge: "1 hour",
  }).catch(() => null);

  return (
    scheme === "bearer" &&
    verification?.protectedHeader.kid === IDENTIFIERS.keyId
  );
}

/** Returns the status and reason that APNs documents for an invalid request, or null. */
async function findRequestError({ method, url, headers }, body, publicKey) {
  if (method !== "POST") return [405, "MethodNotAllowed"];
  if (!url.startsWith("/3/device/")) return [404, "BadPath"];
  if (!/^\/3\/device\/[\da-f]+$/.test(url)) return [400, "BadDeviceToken"];
  if (!headers.authorization) return [403, "MissingProviderToken"];
  if (!(await isProviderTokenValid(headers.authorization, publicKey)))
    return [403, "InvalidProviderToken"];
  if (!TOPICS.includes(headers["apns-topic"])) return [400, "BadTopic"];
  if (headers["apns-push-type"] !== "alert") return [400, "InvalidPushType"];
  if (body.length > MAX_PAYLOAD_BYTES) return [413, "PayloadTooLarge"];

  return null;
}

/** Starts a stand-in for APNs on loopback. Set `forcedError` to `[status, reason]` to fail valid requests. */
export async function startApnsServer() {
  const { privateKey, publicKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
  });
  const certificate = createLoopbackCertificate();
  const apns = { requests: [], forcedError: null };

  const server = createSecureServer(certificate, async (request, response) => {
    const body = await buffer(request);
    apns.requests.push({
      url: request.url,
      headers: request.headers,
      payload: JSON.parse(body),
    });

    const error =
      (await findRequestError(request, body, publicKey)) ?? apns.forcedError;
    const [status, reason] = error ?? [200];
    response.writeHead(status).end(reason ? JSON.stringify({ reason }) : "");
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  return Object.assign(apns, {
    settings: {
      ...IDENTIFIERS,
      url: `https://127.0.0.1:${server.address().port}`,
      privateKey: privateKey.export({ type: "pkcs8", format: "pem" }),
      caCertificate: certificate.cert,
    },
    stop: () => server.close(),
  });
}
