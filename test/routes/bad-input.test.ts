import { cloneDeep } from "es-toolkit";
import { set } from "es-toolkit/compat";
import { describe, expect, test } from "vitest";
import { listRowsContaining } from "../harness/database-snapshot";
import { START_TIME } from "../harness/start-time";
import { listBadRequests, listForgedCursorRequests } from "./bad-requests";
import { EMOJI, SYNTAX_TEXT, buildLongestText } from "./bad-values";
import { ROUTES, listRouteFields } from "./openapi-routes";
import { findErrorBodyProblem, findResponseProblem } from "./refusals";
import { replaceField, sendIsolatedRequest, sendRequest } from "./send-request";
import { setUpRoutes } from "./set-up-routes";

/** Text fields that have a format which the OpenAPI document does not state. */
const FORMATTED_TEXT_PATH =
  /\.(email|code|postcode|timeZone|businessSlug|cardToken)$/;

const setup = setUpRoutes();
const { system } = setup;

function listTestCases(routes) {
  return routes.map((route) => [route.name, route]);
}

function getCaller(route) {
  return setup.callers[setup.requests[route.name].allowed[0]];
}

function listFreeTextFields(route) {
  return listRouteFields(route).filter(
    ({ path, schema }) =>
      path.startsWith("body") &&
      schema.maxLength &&
      !schema.pattern &&
      !FORMATTED_TEXT_PATH.test(path),
  );
}

async function listProblems(route, badRequests) {
  const problems = [];

  for (const { label, request, isInvalid } of badRequests) {
    const problem = await sendIsolatedRequest(
      system,
      getCaller(route),
      route,
      request,
    ).then(
      (response) => findResponseProblem(route, response, isInvalid),
      (error) => error.message,
    );
    if (problem) problems.push(`${route.name}, ${label}: ${problem}`);
  }

  return problems;
}

describe("bad input is clearly refused or harmless", () => {
  const routes = ROUTES.filter(
    (route) => route.method !== "GET" || listRouteFields(route).length > 0,
  );

  test.each(listTestCases(routes))("%s", async (name, route) => {
    const badRequests = await listBadRequests(route, setup.requests[name]);

    expect(await listProblems(route, badRequests)).toEqual([]);
  });
});

describe("a forged cursor is clearly refused or harmless", () => {
  const routes = ROUTES.filter((route) =>
    listRouteFields(route).some(
      ({ path, schema }) => path === "query.cursor" && schema.type === "string",
    ),
  );

  /** The lists that have no second page in the fixture are all sorted by time and id. */
  async function getSortKey(route, request) {
    const { json } = await sendRequest(
      system,
      getCaller(route),
      route,
      replaceField(request, "query.limit", 1),
    );

    return json?.nextCursor
      ? JSON.parse(Buffer.from(json.nextCursor, "base64url"))
      : [START_TIME, crypto.randomUUID()];
  }

  test.each(listTestCases(routes))("%s", async (name, route) => {
    const request = setup.requests[name];
    const badRequests = listForgedCursorRequests(
      request,
      await getSortKey(route, request),
    );

    expect(await listProblems(route, badRequests)).toEqual([]);
  });
});

describe("emoji are stored intact", () => {
  const routes = ROUTES.filter(
    (route) =>
      listFreeTextFields(route).length > 0 &&
      route.name !== "POST /v1/client/quotes",
  );

  test.each(listTestCases(routes))("%s", async (name, route) => {
    const request = cloneDeep(setup.requests[name]);
    const paths = listFreeTextFields(route).map(({ path }) => path);
    for (const path of paths) set(request, path, `${path} ${EMOJI}`);

    const { status, text } = await sendRequest(
      system,
      getCaller(route),
      route,
      request,
    );

    expect(status, text).toBe(200);
    const storedText = (await listRowsContaining(system, EMOJI)).join();
    for (const path of paths) expect(storedText).toContain(`${path} ${EMOJI}`);
  });
});

test.each([
  ["an unknown path", "/v1/unknown", {}],
  ["an unsupported method", "/v1/me", { method: "DELETE" }],
  ["broken percent-encoding", "/v1/jobs/%", {}],
  ["an oversized URL", `/v1/me?search=${"x".repeat(20_000)}`, {}],
  [
    "an oversized header",
    "/v1/me",
    { headers: { authorization: "x".repeat(20_000) } },
  ],
])("%s is refused in the error shape", async (_, path, options) => {
  const response = await fetch(system.url + path, options);

  expect(findErrorBodyProblem(await response.json())).toBeNull();
});

describe.each([
  ["the longest text", ({ maxLength }) => buildLongestText(maxLength)],
  ["syntax characters", () => SYNTAX_TEXT],
])("with %s in every text field", (_, buildText) => {
  async function saveTextEverywhere() {
    for (const route of ROUTES.filter(
      (candidate) => listFreeTextFields(candidate).length > 0,
    )) {
      const request = cloneDeep(setup.requests[route.name]);
      for (const { path, schema } of listFreeTextFields(route))
        set(request, path, buildText(schema));

      const { status } = await sendRequest(
        system,
        getCaller(route),
        route,
        request,
      );
      // The invitee cannot both start a business and join one.
      expect(status, route.name).toBeOneOf([200, 409]);
    }
  }

  test("every GET route still answers", async () => {
    await saveTextEverywhere();

    for (const route of ROUTES.filter(({ method }) => method === "GET")) {
      const response = await sendRequest(
        system,
        getCaller(route),
        route,
        setup.requests[route.name],
      );

      expect
        .soft(findResponseProblem(route, response, false), route.name)
        .toBeNull();
    }
  });

  test("a job is still billed, with its invoice and notifications", async () => {
    const jobPath = `/v1/jobs/${setup.fixture.jobs.startedJob.id}`;
    const { owner, client } = setup.callers;
    await saveTextEverywhere();

    await owner.post(`${jobPath}/complete`);
    await system.waitForTasks();

    expect(await owner.get(jobPath)).toMatchObject({ status: "paid" });
    expect(
      system.ports.mailer.listMessages(client.email).at(-1).attachments,
    ).toHaveLength(1);
  });
});
