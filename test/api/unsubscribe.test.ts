import { expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import {
  getUnsubscribeUrl,
  listClientEmails,
} from "../factories/client-emails";
import { createContact } from "../factories/contacts";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const URL_ENCODED_BODY = new URLSearchParams({
  "List-Unsubscribe": "One-Click",
});
const MULTIPART_BODY = new FormData();
MULTIPART_BODY.append("List-Unsubscribe", "One-Click");

async function createConfirmedJob(options) {
  const scenario = await createOwnJob(system, options);

  return {
    ...scenario,
    url: await getUnsubscribeUrl(system, scenario.contact),
  };
}

/** Books another job and returns whether `contact` was e-mailed about it. */
async function isNextJobEmailed(owner, contact) {
  const earlierMails = await listClientEmails(system, contact);
  await createOwnJob(system, {
    owner,
    contact,
    slotStart: getJanuaryTime("13:00"),
  });
  const mails = await listClientEmails(system, contact);

  return mails.length > earlierMails.length;
}

test("the one-click headers hold the e-mail's link", async () => {
  const { contact, url } = await createConfirmedJob();

  const [mail] = await listClientEmails(system, contact);
  expect(mail.headers).toEqual({
    "List-Unsubscribe": `<${url}>`,
    "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
  });
});

test("opening the link changes nothing", async () => {
  const { owner, contact, url } = await createConfirmedJob();

  expect((await fetch(url)).status).toBe(200);
  expect(await isNextJobEmailed(owner, contact)).toBe(true);
});

test.each([
  ["URL-encoded", URL_ENCODED_BODY],
  ["multipart", MULTIPART_BODY],
])("a %s one-click request stops the e-mails", async (_encoding, body) => {
  const { owner, contact, url } = await createConfirmedJob();

  expect((await fetch(url, { method: "POST", body })).status).toBe(200);
  expect(await isNextJobEmailed(owner, contact)).toBe(false);
});

test("an opt-out also holds for a new contact with the same address", async () => {
  const { owner, contact, url } = await createConfirmedJob();
  await fetch(url, { method: "POST" });
  const newContact = await createContact(owner, {
    name: "D. Whitfield",
    email: contact.email.toUpperCase(),
  });

  expect(await isNextJobEmailed(owner, newContact)).toBe(false);
});

test("an opt-out does not affect another business", async () => {
  const { contact, url } = await createConfirmedJob();
  await fetch(url, { method: "POST" });
  const otherOwner = await createOwner(system);
  const otherContact = await createContact(otherOwner, {
    email: contact.email,
  });

  expect(await isNextJobEmailed(otherOwner, otherContact)).toBe(true);
});

test("markup in the business's name stays text on the page", async () => {
  const owner = await createOwner(system, { name: "<b>Pipes</b> & Sons" });
  const { url } = await createConfirmedJob({ owner });

  const html = await (await fetch(url)).text();
  expect(html).toContain("&lt;b>Pipes&lt;/b> &amp; Sons");
  expect(html).not.toContain("<b>");
});

test("an unknown link is not found", async () => {
  const response = await system.anonymous.sendRequest(
    "POST",
    `/v1/public/unsubscribe/${crypto.randomUUID()}`,
  );

  expect(response.status).toBe(404);
});

test("the page does not upgrade its form to HTTPS", async () => {
  const { url } = await createConfirmedJob();

  const { headers } = await fetch(url);

  expect(headers.get("content-security-policy")).not.toContain(
    "upgrade-insecure-requests",
  );
});
