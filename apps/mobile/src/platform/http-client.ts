import { ApiError, type ErrorBody } from "@doorstep/contract/api-error";
import { SERVER_TIME_HEADER } from "@doorstep/contract/headers";
import type { paths } from "@doorstep/contract/openapi.generated";
import createClient, { type Client } from "openapi-fetch";
import { reportServerResponsive } from "./connection";
import { syncServerTime } from "./server-time";
import { expireSession, type SessionStore } from "./session-store";

const SLOW_READ_THRESHOLD_MS = 4000;
const REQUEST_TIMEOUT_MS = 30_000;
/** Long enough for a resized photo on one bar of signal. */
const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** Resolves once the whole body has arrived. */
async function fetchWholeResponse(
  request: Request,
  signal: AbortSignal,
): Promise<Response> {
  const response = await fetch(request, { signal });
  const { status, headers } = response;

  // React Native's Response does not decode an ArrayBuffer as UTF-8, so JSON that will be parsed is read as text.
  const isParsed =
    headers.get("content-type")?.startsWith("application/json") &&
    !headers.has("content-disposition");
  const body = isParsed ? await response.text() : await response.arrayBuffer();

  return new Response(body, { status, headers });
}

/** Sends `request` with a timeout, and reports whether the server is responding. */
async function sendRequest(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timeoutMs = request.url.endsWith("/v1/photos")
    ? PHOTO_UPLOAD_TIMEOUT_MS
    : REQUEST_TIMEOUT_MS;
  const timers = [setTimeout(() => controller.abort(), timeoutMs)];
  if (request.method === "GET")
    timers.push(
      setTimeout(() => reportServerResponsive(false), SLOW_READ_THRESHOLD_MS),
    );

  // On Android, the read of a body that is cut off never settles, even after an abort.
  const timeout = new Promise<null>((resolve) =>
    controller.signal.addEventListener("abort", () => resolve(null)),
  );
  const response = await Promise.race([
    fetchWholeResponse(request, controller.signal).catch(() => null),
    timeout,
  ]);
  timers.forEach(clearTimeout);

  // A response without the header came from a proxy or a captive portal and not from the server.
  const serverTime = response?.headers.get(SERVER_TIME_HEADER);
  reportServerResponsive(Boolean(serverTime));
  if (!response || !serverTime) throw new ApiError("offline");

  // Photos can come from the HTTP cache, with an old time.
  if (response.headers.get("cache-control") === "no-store")
    syncServerTime(new Date(serverTime));

  return response;
}

/** Creates the typed client. It adds the session token, and rejects with an `ApiError` on any failure. */
export function createHttpClient(
  baseUrl: string,
  sessionStore: SessionStore,
): Client<paths> {
  return createClient<paths>({
    baseUrl,
    async fetch(request) {
      const token = sessionStore.getState().session?.token;
      if (token) request.headers.set("authorization", `Bearer ${token}`);

      const response = await sendRequest(request);
      if (response.ok) return response;

      const { code, ...details } = (await response.json()) as ErrorBody;
      if (token && code === "unauthenticated")
        expireSession(sessionStore, token);

      throw new ApiError(code, details);
    },
  });
}

/** Returns the request options that send `file` to an upload route. */
export function buildUpload(file: Blob): {
  body: { file: string };
  bodySerializer: () => FormData;
} {
  const form = new FormData();
  form.append("file", file);

  // The generated types describe a binary part as a string; the serializer supplies the real body.
  return { body: { file: "" }, bodySerializer: () => form };
}

/** Returns the body of a call on the typed client, which has one whenever the call resolves. */
export async function readData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new ApiError("internal_error");

  return data;
}
