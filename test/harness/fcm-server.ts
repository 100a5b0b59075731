import { jwtVerify } from "jose";
import { generateKeyPairSync, randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { z } from "zod";

const PROJECT_ID = "doorstep-test";
const CLIENT_EMAIL = "push@doorstep-test.example";
const MAX_PAYLOAD_BYTES = 4096;

const { privateKey, publicKey } = generateKeyPairSync("rsa", {
  modulusLength: 2048,
});

/** FCM rejects unknown fields, reserved data keys, and data values that are not strings. */
const sendRequestSchema = z.strictObject({
  message: z
    .strictObject({
      token: z.string().min(1),
      notification: z.strictObject({ title: z.string(), body: z.string() }),
      data: z.record(
        z.string().regex(/^(?!from$|message_type$|google|gcm)/),
        z.string(),
      ),
      android: z.strictObject({
        priority: z.enum(["NORMAL", "HIGH"]),
        notification: z.strictObject({ channel_id: z.string() }),
      }),
    })
    .refine(
      ({ notification, data }) =>
        Buffer.byteLength(JSON.stringify({ notification, data })) <=
        MAX_PAYLOAD_BYTES,
    ),
});

export function buildFcmError(code, status, errorCode) {
  const details = errorCode && [
    {
      "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
      errorCode,
    },
  ];

  return [code, { error: { code, status, details } }];
}

async function grantAccessToken(fcm, body) {
  const form = new URLSearchParams(body);
  const { payload } = await jwtVerify(form.get("assertion"), publicKey, {
    algorithms: ["RS256"],
    issuer: CLIENT_EMAIL,
    audience: fcm.settings.tokenUrl,
  }).catch(() => ({ payload: {} }));

  const isValid =
    form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
    payload.scope === "https://www.googleapis.com/auth/firebase.messaging" &&
    payload.exp - payload.iat <= 3600;
  if (!isValid) return [400, { error: "invalid_grant" }];

  const accessToken = randomUUID();
  fcm.accessTokens.push(accessToken);

  return [
    200,
    { access_token: accessToken, expires_in: 3599, token_type: "Bearer" },
  ];
}

function acceptMessage(fcm, headers, body) {
  const sendRequest = JSON.parse(body);
  fcm.messages.push(sendRequest.message);

  if (headers.authorization !== `Bearer ${fcm.accessTokens.at(-1)}`)
    return buildFcmError(401, "UNAUTHENTICATED");
  if (!sendRequestSchema.safeParse(sendRequest).success)
    return buildFcmError(400, "INVALID_ARGUMENT");

  return (
    fcm.forcedSendError ?? [200, { name: `projects/${PROJECT_ID}/messages/1` }]
  );
}

function routeRequest(fcm, { method, url, headers }, body) {
  switch (`${method} ${url}`) {
    case "POST /token":
      return fcm.forcedTokenError ?? grantAccessToken(fcm, body);
    case `POST /v1/projects/${PROJECT_ID}/messages:send`:
      return acceptMessage(fcm, headers, body);
    default:
      return buildFcmError(404, "NOT_FOUND");
  }
}

/** Starts a stand-in for FCM and Google's token endpoint on loopback. A forced error is `[status, body]`. */
export async function startFcmServer() {
  const fcm = {
    messages: [],
    accessTokens: [],
    forcedSendError: null,
    forcedTokenError: null,
  };

  const server = createServer(async (request, response) => {
    const [status, body] = await routeRequest(
      fcm,
      request,
      await text(request),
    );
    response
      .writeHead(status)
      .end(typeof body === "string" ? body : JSON.stringify(body));
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(fcm, {
    settings: {
      url,
      tokenUrl: `${url}/token`,
      projectId: PROJECT_ID,
      clientEmail: CLIENT_EMAIL,
      privateKey: privateKey.export({ type: "pkcs8", format: "pem" }),
    },
    stop: () => server.close(),
  });
}
