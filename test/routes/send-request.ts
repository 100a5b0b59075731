import { attempt, cloneDeep } from "es-toolkit";
import { set } from "es-toolkit/compat";
import { restoreSnapshot } from "../harness/database-snapshot";

/** U+D800 in the form of UTF-8, which encodeURIComponent refuses to write. */
const ENCODED_LONE_SURROGATE = "%ED%A0%80";

export function replaceField(request, path, value) {
  return set(cloneDeep(request), path, value);
}

function encodeUrlValue(value) {
  const text =
    typeof value === "string" ? value : JSON.stringify(value ?? null);

  return text.isWellFormed()
    ? encodeURIComponent(text)
    : ENCODED_LONE_SURROGATE;
}

/** An array in `query` repeats its parameter. */
function buildUrl(system, route, { params, query = {} }) {
  const path = route.path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeUrlValue(params[name]),
  );
  const parameters = Object.entries(query)
    .filter(([, values]) => values !== undefined)
    .flatMap(([name, values]) =>
      [values].flat().map((value) => `${name}=${encodeUrlValue(value)}`),
    );

  return `${system.url}${path}?${parameters.join("&")}`;
}

function buildBody({ rawBody, file, body }) {
  if (rawBody !== undefined) return rawBody;
  if (file === undefined) return JSON.stringify(body);

  const form = new FormData();
  form.append("file", new Blob([file]), "upload");

  return form;
}

/** Sends `{ params, query, headers, body, file, rawBody }` to `route`. A `rawBody` replaces the body or file. */
export async function sendRequest(system, account, route, request) {
  const response = await fetch(buildUrl(system, route, request), {
    method: route.method,
    headers: {
      ...(account.token && { authorization: `Bearer ${account.token}` }),
      ...(request.body !== undefined && { "content-type": "application/json" }),
      ...request.headers,
    },
    body: buildBody(request),
  });
  const text = await response.text();
  const [, json] = attempt(() => JSON.parse(text));

  return { status: response.status, text, json };
}

/** Like `sendRequest`, then undoes the request: its writes once their tasks have run, or its count as a failed sign-in. */
export async function sendIsolatedRequest(system, account, route, request) {
  const response = await sendRequest(system, account, route, request);
  if (route.method !== "GET" && response.status === 200)
    await restoreSnapshot(system);
  else if (response.json?.code === "code_invalid")
    await system.query("delete from rate_limits");

  return response;
}
