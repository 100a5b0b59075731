import { describe, expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { createContact, listContacts } from "../factories/contacts";
import {
  createBookedJob,
  createPaidJob,
  createStartedJob,
} from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { createBilledJob } from "../factories/payments";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function listNames(owner, search) {
  return (await listContacts(owner, search)).map(({ name }) => name);
}

async function getMarketplaceContact(owner) {
  await system.waitForTasks();
  const [contact] = await listContacts(owner);

  return contact;
}

describe("the list", () => {
  test("pages through clients by name, ignoring case and accents", async () => {
    const owner = await createOwner(system);
    for (const name of ["Zoe", "émile", "Fay", "Abe"])
      await createContact(owner, { name });

    const first = await owner.get("/v1/contacts?limit=2");
    const second = await owner.get(`/v1/contacts?cursor=${first.nextCursor}`);

    expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
      "Abe",
      "émile",
      "Fay",
      "Zoe",
    ]);
  });

  test("a search matches any spelling of the name, e-mail, phone or address", async () => {
    const owner = await createOwner(system);
    await createContact(owner);
    await createContact(owner, {
      name: "Renée O’Møller",
      email: "rom@example.org",
      phone: "617.555.0142",
      addressText: "9 Birch Lane",
      postcode: "02139-4307",
    });

    for (const search of [
      "RENEE",
      "o'moller, renée",
      "rom@",
      "(617) 555-0142",
      "+16175550142",
      "birch",
      "02139-4307",
    ])
      expect(await listNames(owner, search), search).toEqual([
        "Renée O’Møller",
      ]);
  });

  test("SQL wildcards in a search are plain text", async () => {
    const owner = await createOwner(system);
    for (const name of ["100% Pools", "snake_case", "Back\\slash", "Yes!"])
      await createContact(owner, { name });

    expect(await listNames(owner, "%")).toEqual(["100% Pools"]);
    expect(await listNames(owner, "_")).toEqual(["snake_case"]);
    expect(await listNames(owner, "\\")).toEqual(["Back\\slash"]);
    expect(await listNames(owner, "!")).toEqual(["Yes!"]);
  });
});

describe("editing", () => {
  test("a client needs only a name, and blank details are stored as null", async () => {
    const owner = await createOwner(system);

    expect(
      await owner.post("/v1/contacts", {
        name: " Abe ",
        email: " ",
        phone: "",
      }),
    ).toMatchObject({ name: "Abe", email: null, phone: null, postcode: null });
  });

  test("the same client sent twice at once is stored once", async () => {
    const owner = await createOwner(system);
    await Promise.allSettled(
      [1, 2].map(() => createContact(owner, { email: null })),
    );

    expect(await listContacts(owner)).toHaveLength(1);
  });

  test("an edited client is found by the new details", async () => {
    const owner = await createOwner(system);
    const contact = await createContact(owner);
    await owner.put(`/v1/contacts/${contact.id}`, { name: "Dana Brandt" });

    expect(await listNames(owner, "brandt")).toEqual(["Dana Brandt"]);
  });

  test("a corrected name and address reach the client's open job", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await owner.put(`/v1/contacts/${contact.id}`, {
      name: "Dana Brandt",
      addressText: "3 Pier Rd",
      postcode: "07030",
    });

    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      clientName: "Dana Brandt",
      addressText: "3 Pier Rd 07030",
    });
  });

  test("deleting a client keeps their finished job", async () => {
    const { owner, job } = await createPaidJob(system);
    await owner.delete(`/v1/contacts/${job.contactId}`);

    expect(await listContacts(owner)).toEqual([]);
    expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
      clientName: "Maya",
      contactId: null,
    });
  });

  test("a client with an open job cannot be deleted", async () => {
    const { owner } = await createBookedJob(system);
    const contact = await getMarketplaceContact(owner);

    await expect(
      owner.delete(`/v1/contacts/${contact.id}`),
    ).rejects.toMatchObject({ code: "contact_has_open_jobs" });
  });
});

describe("access", () => {
  test("a team member cannot list clients", async () => {
    const member = await createMember(system, await createOwner(system));

    await expect(listContacts(member)).rejects.toMatchObject({ status: 403 });
  });

  test("another business's client is not found on any route", async () => {
    const contact = await createContact(await createOwner(system));
    const otherOwner = await createOwner(system);
    const path = `/v1/contacts/${contact.id}`;

    const responses = await Promise.all([
      otherOwner.sendRequest("GET", path),
      otherOwner.sendRequest("GET", `${path}/jobs`),
      otherOwner.sendRequest("PUT", path, { name: "Changed" }),
      otherOwner.sendRequest("DELETE", path),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe("marketplace clients", () => {
  test("a pending offer adds nobody", async () => {
    const { owner } = await createOffer(system);

    expect(await getMarketplaceContact(owner)).toBeUndefined();
  });

  test("a booking adds the first name and address, and no e-mail address", async () => {
    const { owner, job } = await createBookedJob(system);

    expect(await getMarketplaceContact(owner)).toMatchObject({
      name: "Maya",
      addressText: job.addressText,
      email: null,
      phone: null,
      isFromMarketplace: true,
    });
  });

  test("a second booking joins the same client's jobs, latest first", async () => {
    const { owner, client, job: firstJob } = await createBookedJob(system);
    const { job: secondJob } = await createBookedJob(system, {
      owner,
      client,
      slotStart: getJanuaryTime("10:00", 12),
    });
    const path = `/v1/contacts/${(await getMarketplaceContact(owner)).id}/jobs`;

    const firstPage = await owner.get(`${path}?limit=1`);
    const secondPage = await owner.get(
      `${path}?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ id: secondJob.id }]);
    expect(secondPage.items).toMatchObject([{ id: firstJob.id }]);
  });

  test("a requested payment counts as unpaid", async () => {
    const { owner, job } = await createStartedJob(system, {
      cardToken: undefined,
    });
    await owner.post(`/v1/jobs/${job.id}/complete`);

    expect((await getMarketplaceContact(owner)).unpaidCents).toBe(18000);
  });

  test("an unpaid job is listed before a later one", async () => {
    const { owner, client, job } = await createStartedJob(system, {
      cardToken: undefined,
    });
    await owner.post(`/v1/jobs/${job.id}/complete`);
    await createBookedJob(system, {
      owner,
      client,
      slotStart: getJanuaryTime("10:00", 12),
    });
    const contact = await getMarketplaceContact(owner);

    expect(
      (await owner.get(`/v1/contacts/${contact.id}/jobs`)).items,
    ).toMatchObject([{ status: "completed" }, { status: "booked" }]);
  });

  test("a paid job leaves nothing unpaid", async () => {
    const { owner } = await createPaidJob(system);

    expect((await getMarketplaceContact(owner)).unpaidCents).toBe(0);
  });
});

test("a total that awaits approval is owed on the client as it is in Payments", async () => {
  const { owner } = await createBilledJob(system, { totalCents: 90000 });

  expect(await getMarketplaceContact(owner)).toMatchObject({
    unpaidCents: 90000,
  });
  expect(await owner.get("/v1/payments")).toMatchObject({ unpaidCents: 90000 });
});

test("a client with the longest name is not added twice", async () => {
  const owner = await createOwner(system);
  const fields = { name: "N".repeat(120), email: "n@example.com" };
  await createContact(owner, fields);

  await expect(createContact(owner, fields)).rejects.toMatchObject({
    code: "contact_exists",
  });
});
