import { difference } from "es-toolkit";
import { get } from "es-toolkit/compat";
import { describe, expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import {
  listRowsContaining,
  restoreSnapshot,
} from "../harness/database-snapshot";
import { ANYONE, JOB_PARTIES, SIGNED_OUT } from "./callers";
import { listSecrets } from "./fixture";
import { ROUTES, listRouteFields } from "./openapi-routes";
import { replaceField, sendIsolatedRequest, sendRequest } from "./send-request";
import { setUpRoutes } from "./set-up-routes";

/** The token in this route's URL is the assignee's credential, whoever sends it. */
const CALENDAR_FEED_ROUTE = "GET /v1/public/calendar-feed.ics";

const setup = setUpRoutes();
const { system } = setup;

/** A 404 counts as a refusal because the identical request succeeds for the allowed callers. */
function listRefusalCodes({ refusalCode }) {
  return ["access_denied", "not_found", ...(refusalCode ? [refusalCode] : [])];
}

function findSecrets(text, fixture) {
  return listSecrets(fixture).filter((secret) => text.includes(secret));
}

/** Lists the valid request, and a copy for each value of each enumerated input, such as a list's segment. */
function listRequestVariants(route) {
  const request = setup.requests[route.name];
  const variants = listRouteFields(route).flatMap(({ path, schema }) =>
    (schema.enum ?? []).map((value) => replaceField(request, path, value)),
  );

  return [request, ...variants];
}

/** Sends every GET request as `account`, and lists the fixture's secrets in the responses. */
async function listReadableSecrets(account) {
  const routes = ROUTES.filter(
    ({ method, name }) => method === "GET" && name !== CALENDAR_FEED_ROUTE,
  );
  const findings = [];

  for (const route of routes) {
    for (const request of listRequestVariants(route)) {
      const { text } = await sendRequest(system, account, route, request);
      for (const secret of findSecrets(text, setup.fixture))
        findings.push({ route: route.name, secret });
    }
  }

  return findings;
}

test("every route has an access expectation", () => {
  const routeNames = ROUTES.map((route) => route.name);

  expect(
    difference(routeNames, Object.keys(setup.requests)),
    "routes missing from valid-requests/",
  ).toEqual([]);
});

describe.each(ROUTES.map((route) => [route.name, route]))(
  "%s",
  (name, route) => {
    test("admits the allowed callers and refuses the others", async () => {
      const request = setup.requests[name];

      for (const callerName of ANYONE) {
        const { status, json } = await sendIsolatedRequest(
          system,
          setup.callers[callerName],
          route,
          request,
        );
        const outcome = expect.soft(
          status === 200 ? "admitted" : json?.code,
          callerName,
        );

        if (request.allowed.includes(callerName)) outcome.toBe("admitted");
        else if (SIGNED_OUT.includes(callerName))
          outcome.toBe("unauthenticated");
        else outcome.toBeOneOf(listRefusalCodes(request));
      }
    });
  },
);

test("another account's id in a valid request neither reveals nor changes that record", async () => {
  const idFields = ROUTES.flatMap((route) =>
    listRouteFields(route)
      .filter(({ schema }) => schema.format === "uuid")
      .map(({ path }) => ({
        route,
        path,
        request: setup.requests[route.name],
      })),
  ).filter(({ request, path }) => path !== "params.id" && get(request, path));
  expect(idFields).not.toEqual([]);

  for (const { route, path, request } of idFields) {
    const label = `${route.name} ${path}`;
    const otherId = get(setup.otherRequests[route.name], path);
    const expectedRows = await listRowsContaining(system, otherId);

    const { text } = await sendRequest(
      system,
      setup.callers[request.allowed[0]],
      route,
      replaceField(request, path, otherId),
    );

    expect.soft(findSecrets(text, setup.otherFixture), label).toEqual([]);
    expect.soft(await listRowsContaining(system, otherId), label).toEqual(
      // A line item's id is unique within its job only, so it may be used again.
      path === "params.lineItemId"
        ? expect.arrayContaining(expectedRows)
        : expectedRows,
    );
    await restoreSnapshot(system);
  }
});

test.each([
  ["/v1/jobs", "owner", (fixture) => fixture.jobs.seriesJob.id],
  [
    "/v1/client/requests",
    "client",
    (fixture) => fixture.pendingOffer.jobRequestId,
  ],
])(
  "POST %s does not treat another account's id as a retry",
  async (path, callerName, getId) => {
    const body = {
      ...setup.requests[`POST ${path}`].body,
      id: getId(setup.otherFixture),
    };

    await expect(
      setup.callers[callerName].post(path, body),
    ).rejects.toMatchObject({ code: expect.toBeOneOf(listRefusalCodes({})) });
  },
);

describe("the jobs, chats, clients and money of a business", () => {
  test("are readable by the parties to its jobs", async () => {
    const findings = await Promise.all(
      JOB_PARTIES.map((name) => listReadableSecrets(setup.callers[name])),
    );

    expect(new Set(findings.flat().map(({ secret }) => secret))).toEqual(
      new Set(listSecrets(setup.fixture)),
    );
  });

  test.each(difference(ANYONE, JOB_PARTIES))(
    "appear in nothing that %s can read",
    async (callerName) => {
      expect(await listReadableSecrets(setup.callers[callerName])).toEqual([]);
    },
  );
});

// Finished jobs keep the id of a removed assignee, who passes the role checks again in another business.
describe.each([
  [
    "joins another team",
    (email) => createMember(system, setup.callers.otherOwner, { email }),
  ],
  ["starts a business", (email) => createOwner(system, { email })],
])("a removed assignee who %s", (_, signInAgain) => {
  async function removeAssignee() {
    const { owner, assignee } = setup.callers;
    await owner.delete(`/v1/team/members/${assignee.id}`);

    return signInAgain(assignee.email);
  }

  test("is refused every record of the former business", async () => {
    const account = await removeAssignee();
    const routes = ROUTES.filter(({ name }) => {
      const { allowed, params } = setup.requests[name];

      return !allowed.includes("otherOwner") && params?.id !== account.id;
    });

    for (const route of routes) {
      const request = setup.requests[route.name];
      const { json } = await sendRequest(system, account, route, request);

      expect.soft(json?.code, route.name).toBeOneOf(listRefusalCodes(request));
    }
  });

  test("reads nothing of the former jobs", async () => {
    expect(await listReadableSecrets(await removeAssignee())).toEqual([]);
  });
});
