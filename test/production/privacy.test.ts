/** The built server handles personal data while its database, mail server and interpreter echo that data in errors. */
import { DAY_MS } from "@doorstep/domain/time";
import pg from "pg";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createContact, listContacts } from "../factories/contacts";
import { sendMessage } from "../factories/messages";
import { buildRequest } from "../factories/requests";
import { BuiltServer } from "../harness/built-server";
import { startRecordingServer } from "../harness/recording-server";
import { waitUntil } from "../harness/wait-until";

const MESSAGE_TEXT = "The key is under the mat";
const UNSUBSCRIBE_ID = crypto.randomUUID();

const INTERPRETER_MODULE = `export default () => ({
  interpretJob: async ({ description }) => { throw new Error(description); },
});`;

const PROVIDER_MODULE = `export default () => ({
  linkAccount: async ({ businessId }) =>
    ({ businessId, accountId: "1", payoutsEnabled: true, changedAt: new Date(), onboardingUrl: null }),
  verifyEvent(rawBody) { setImmediate(() => { throw new RangeError(rawBody); }); },
  createPayment() {}, getStatus() {}, refundPayment() {},
});`;

const server = new BuiltServer();
const personalValues = [
  "@example.com",
  "Rivera",
  "Maya",
  "Whitfield",
  "Alder Street",
  "Linden Avenue",
  "kitchen sink",
  "tok_visa",
  MESSAGE_TEXT,
  UNSUBSCRIBE_ID,
];
let collector;
let reports;

async function failInterpreter(client) {
  const request = await buildRequest(server, client, {
    windowStart: new Date(Date.now() + DAY_MS).toISOString(),
    windowEnd: new Date(Date.now() + 6 * DAY_MS).toISOString(),
  });
  await client.post("/v1/client/requests", request);
}

async function failInserts(owner) {
  const connection = new pg.Client(server.database.url);
  await connection.connect();
  await connection.query(`
    create function echo_row() returns trigger language plpgsql as
      $$ begin raise exception E'Rejected\\n    at %', new using detail = new::text; end $$;
    create trigger echo_row before insert on contacts for each row execute function echo_row();
    create trigger echo_row before insert on messages for each row execute function echo_row();
  `);
  await connection.end();

  const { items: offers } = await owner.get("/v1/offers");
  await Promise.allSettled([
    createContact(owner),
    sendMessage(server, owner, offers[0], MESSAGE_TEXT),
  ]);
}

async function failMail(owner) {
  vi.spyOn(server.ports.mailer, "sendMail").mockImplementation((mail) =>
    Promise.reject(new Error(`Rejected "${mail.subject}" for ${mail.to}`)),
  );

  await owner.sendRequest("POST", "/v1/auth/request-code", {
    email: owner.email,
  });
  await owner.post("/v1/team/invitations", {
    email: "sam@example.com",
    trades: ["plumbing"],
  });
  await waitUntil(() => server.output.includes("Task email_invitation failed"));
}

async function requestSensitiveUrls(owner) {
  const feedUrl = new URL((await owner.post("/v1/me/calendar-feed")).url);
  personalValues.push(feedUrl.searchParams.get("token"));

  await fetch(server.url + feedUrl.pathname + feedUrl.search);
  await fetch(`${server.url}/v1/public/unsubscribe/${UNSUBSCRIBE_ID}`);
  await fetch(`${server.url}/unknown/${owner.email}`);
  await listContacts(owner, "Whitfield");
}

async function crashServer(owner) {
  await Promise.allSettled([
    owner.post("/v1/payment-events", { email: owner.email }),
  ]);
  await server.exit;
}

/** Matches whole words, because a six-digit code can occur inside a timestamp. */
function findPersonalValues(text) {
  return personalValues.filter((value) =>
    /^\d+$/.test(value)
      ? new RegExp(`(?<![\\w.])${value}\\b`).test(text)
      : text.includes(value),
  );
}

beforeAll(async () => {
  collector = await startRecordingServer();
  await server.prepare();
  await server.writeFile("interpreter.mjs", INTERPRETER_MODULE);
  await server.writeFile("provider.mjs", PROVIDER_MODULE);
  await server.start({
    IMAGE_INTERPRETER_MODULE: "interpreter.mjs",
    PAYMENT_PROVIDER_MODULE: "provider.mjs",
    LOG_LEVEL: "debug",
    SENTRY_DSN: `http://key@${collector.host}/1`,
    SENTRY_TRACES_SAMPLE_RATE: "1",
  });

  const owner = await createOwner(server);
  const client = await createClient(server);
  for (const { token, email } of [owner, client])
    personalValues.push(token, server.ports.mailer.getSignInCode(email));

  await failInterpreter(client);
  await failInserts(owner);
  await failMail(owner);
  await requestSensitiveUrls(owner);
  await crashServer(owner);
  reports = collector.requests.map(({ body }) => body).join("\n");
});

afterAll(async () => {
  await server.cleanUp();
  collector.stop();
});

test("the log holds no personal data or token", () => {
  expect(findPersonalValues(server.output)).toEqual([]);
});

test.each([
  '"code":"P0001"',
  '"code":"EMESSAGE"',
  "Image interpreter failed",
  "GET /v1/public/unsubscribe/:id",
])("the log holds %s", (expectedText) => {
  expect(server.output).toContain(expectedText);
});

test("Sentry receives no personal data or token", () => {
  expect(findPersonalValues(reports)).toEqual([]);
});

test("Sentry receives the unexpected errors and no others", () => {
  expect(new Set(reports.match(/(?<="summary":")[^"]+/g))).toEqual(
    new Set([
      "POST /v1/contacts failed",
      "Frame failed",
      "Task email_invitation failed",
      "Uncaught exception",
    ]),
  );
});

test.each(["GET /v1/public/unsubscribe/:id", "email_invitation"])(
  "Sentry receives a span named %s",
  (spanName) => {
    expect(reports).toContain(`"name":"${spanName}"`);
  },
);
