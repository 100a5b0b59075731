/** Each function lists `{ label, request, isInvalid }`, where `request` is the valid one with one change. */
import { once } from "es-toolkit";
import { get, has, set } from "es-toolkit/compat";
import { crc32 } from "node:zlib";
import { createImage } from "../factories/photos";
import {
  describeValue,
  listBadJsonValues,
  listBadUrlValues,
} from "./bad-values";
import { isUploadRoute, listRouteFields } from "./openapi-routes";
import { replaceField } from "./send-request";

const MEBIBYTE = 1024 * 1024;
const CENTURY = ["2000-01-01T00:00:00Z", "2099-12-31T00:00:00Z"];

/** Uses the request's `alternativeBody` for a field that only it has. */
function selectBodyVariant(request, path) {
  const alternative = { ...request, body: request.alternativeBody };

  return !has(request, path) && has(alternative, path) ? alternative : request;
}

function listFieldChanges(route, validRequest) {
  return listRouteFields(route).flatMap(({ path, schema }) => {
    const request = selectBodyVariant(validRequest, path);
    const listValues = path.startsWith("body")
      ? listBadJsonValues
      : listBadUrlValues;

    return listValues(schema, get(request, path)).map(
      ({ value, isInvalid }) => ({
        label: `${path} = ${describeValue(value)}`,
        request: replaceField(request, path, value),
        isInvalid,
      }),
    );
  });
}

function listRangeChanges(route, request) {
  const [start, end] = listRouteFields(route).filter(
    ({ schema }) => schema.format === "date-time",
  );
  if (!end) return [];

  const [validStart, validEnd] = [
    get(request, start.path),
    get(request, end.path),
  ];
  const ranges = {
    reversed: [validEnd, validStart],
    empty: [validStart, validStart],
    "century-long": CENTURY,
  };

  return Object.entries(ranges).map(([kind, [startTime, endTime]]) => ({
    label: `${kind} range`,
    request: set(
      replaceField(request, start.path, startTime),
      end.path,
      endTime,
    ),
    isInvalid: true,
  }));
}

function applyOverrides(request, overridesByLabel, isInvalid) {
  return Object.entries(overridesByLabel).map(([label, overrides]) => ({
    label,
    request: { ...request, ...overrides },
    isInvalid,
  }));
}

function buildRawBody(contentType, rawBody) {
  return { headers: { "content-type": contentType }, rawBody };
}

function buildJsonBody(rawBody) {
  return buildRawBody("application/json", rawBody);
}

function listBodyChanges(route, request) {
  if (route.method === "GET") return [];

  const validJson = JSON.stringify(request.body ?? {});
  const unreadableBodies = {
    "truncated JSON": buildJsonBody(validJson.slice(0, -1)),
    "oversized JSON": buildJsonBody(validJson + " ".repeat(110 * 1024)),
  };
  // A route that takes no body may ignore it.
  if (!route.operation.requestBody)
    return applyOverrides(request, unreadableBodies, false);

  const bodies = {
    ...unreadableBodies,
    "empty body": buildJsonBody(""),
    "deeply nested JSON": buildJsonBody(
      "[".repeat(20_000) + "]".repeat(20_000),
    ),
    "JSON with __proto__": buildJsonBody('{"__proto__":{"role":"owner"}}'),
    "body that is not UTF-8": buildJsonBody(
      Buffer.from([0x22, 0xff, 0xfe, 0x22]),
    ),
    "JSON sent as text": buildRawBody("text/plain", validJson),
    "URL-encoded form": buildRawBody(
      "application/x-www-form-urlencoded",
      "a=1",
    ),
    "malformed content type": buildRawBody(";;", validJson),
    "multipart without a boundary": buildRawBody("multipart/form-data", "x"),
    "truncated multipart": buildRawBody(
      "multipart/form-data; boundary=x",
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nName,Price\nTap,1',
    ),
  };

  return applyOverrides(request, bodies, true);
}

/** Builds a PNG of a few hundred bytes whose header declares 2.5 gigapixels. */
async function buildHugeImage() {
  const png = await createImage().png().toBuffer();
  png.writeUInt32BE(50_000, 16);
  png.writeUInt32BE(50_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  return png;
}

const getBadFiles = once(async () => ({
  "empty file": { file: "" },
  "file of NUL bytes": { file: Buffer.alloc(1000) },
  "oversized file": { file: Buffer.alloc(16 * MEBIBYTE, "x") },
  "truncated image": {
    file: (await createImage().jpeg().toBuffer()).subarray(0, -30),
  },
  "tiny file of a huge image": { file: await buildHugeImage() },
  "form without a file": { rawBody: new FormData() },
}));

export async function listBadRequests(route, request) {
  return [
    ...listFieldChanges(route, request),
    ...listRangeChanges(route, request),
    ...listBodyChanges(route, request),
    ...(isUploadRoute(route)
      ? applyOverrides(request, await getBadFiles(), true)
      : []),
  ];
}

function inferSchema(value) {
  if (typeof value !== "string") return { type: typeof value };

  return {
    type: "string",
    format: /^\d{4}-\d\d-\d\dT/.test(value) ? "date-time" : undefined,
  };
}

function listForgedKeys(sortKey) {
  if (typeof sortKey !== "object")
    return listBadJsonValues(inferSchema(sortKey), sortKey).map(
      ({ value }) => value ?? null,
    );

  return Object.entries(sortKey).flatMap(([name, part]) =>
    listForgedKeys(part).map((forgedPart) =>
      replaceField(sortKey, name, forgedPart),
    ),
  );
}

/** Forges cursors by changing one part of the sort key that a real cursor encodes. */
export function listForgedCursorRequests(request, sortKey) {
  return listForgedKeys(sortKey).map((forgedKey) => ({
    label: `cursor of ${describeValue(forgedKey)}`,
    request: replaceField(
      request,
      "query.cursor",
      Buffer.from(JSON.stringify(forgedKey)).toString("base64url"),
    ),
    isInvalid: false,
  }));
}
