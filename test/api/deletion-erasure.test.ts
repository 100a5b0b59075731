import { getChannelUrl } from "@doorstep/contract/channel-url";
import { TABLE_POLICIES } from "@doorstep/server/features/deletion/erasure/table-policies";
import { describe, expect, test, vi } from "vitest";
import { createOwner, signInUser } from "../factories/accounts";
import {
  deleteClient,
  deleteUser,
  getDeletionStatus,
} from "../factories/deletion";
import { listExportedRows } from "../factories/csv";
import { createFullHistory } from "../factories/full-history";
import { createPaidJob, getJob } from "../factories/jobs";
import { listMessageTexts } from "../factories/messages";
import { createOwnJob } from "../factories/own-jobs";
import { createBilledJob } from "../factories/payments";
import { uploadPhoto } from "../factories/photos";
import { readPdfPages } from "../harness/pdf-text";
import { setUpSystem } from "../harness/set-up-system";
import {
  findTraces,
  listStoredFiles,
  listTablesContaining,
} from "../harness/stored-data";

const system = setUpSystem({ logLevel: "silent" });

function convertToCamelCase(name) {
  return name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase());
}

async function eraseAccount(scenario, role) {
  await (role === "client" ? deleteClient : deleteUser)(scenario[role]);
  await system.advanceClock({ days: 30 });
}

async function readInvoiceText(account, path) {
  const response = await account.sendRequest("GET", path);

  return readPdfPages(Buffer.from(await response.arrayBuffer()))
    .flat()
    .join("\n");
}

test("every table is classed as erased, anonymized or kept", async () => {
  const tables = await system.query(
    "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
  );

  expect(Object.keys(TABLE_POLICIES).sort()).toEqual(
    tables.map(({ tablename }) => convertToCamelCase(tablename)).sort(),
  );
});

test.each(["owner", "member", "client"])(
  "no table, queued task or file has a trace of the %s after day 30",
  async (role) => {
    const history = await createFullHistory(system);
    const markers = history.markers[role];
    for (const marker of markers)
      expect(await findTraces(system, [marker]), marker).not.toEqual([]);

    await eraseAccount(history, role);

    expect(await findTraces(system, markers)).toEqual([]);
    expect(await getDeletionStatus(system, history[role])).toBe("done");
  },
);

test("an owner's hours, time off and settings go, and the payments stay", async () => {
  const history = await createFullHistory(system);
  const listPayments = () =>
    system.query(
      `select amount_cents, tax_cents, currency, requested_at, paid_at, invoice_number, provider_payment_id
       from payments order by invoice_number`,
    );
  const expectedPayments = await listPayments();

  await eraseAccount(history, "owner");

  expect(await listTablesContaining(system, history.owner.id)).toEqual([
    "deletion_requests",
    "job_events",
    "jobs",
    "users",
  ]);
  expect(expectedPayments).toHaveLength(3);
  expect(await listPayments()).toEqual(expectedPayments);
});

test("a client's details go from the jobs and series of a contact that was edited and then deleted", async () => {
  const { owner, client, job } = await createPaidJob(system);
  const contact = await owner.put(`/v1/contacts/${job.contactId}`, {
    name: "Maya Lindqvist",
    addressText: "9 Juniper Row",
  });
  const description = "The key is under the mat.";
  await createOwnJob(system, { owner, contact, description, intervalWeeks: 4 });
  await deleteClient(client);
  await owner.delete(`/v1/contacts/${contact.id}`);

  await system.advanceClock({ days: 30 });

  expect(
    await findTraces(system, [contact.name, contact.addressText, description]),
  ).toEqual([]);
});

test("the address starts afresh once the request is done", async () => {
  const owner = await createOwner(system);
  await eraseAccount({ owner }, "owner");

  const newUser = await signInUser(system, owner.email);

  expect(newUser.id).not.toBe(owner.id);
  expect(await newUser.get("/v1/me")).toMatchObject({ business: null });
});

describe("the other party", () => {
  test("a business's records read sensibly without the client", async () => {
    const history = await createFullHistory(system);
    const { owner, job, offer } = history;

    await eraseAccount(history, "client");

    expect(await getJob(owner, job)).toMatchObject({
      title: "Leak repair",
      clientName: "Former client",
      assigneeName: "Mortimer Quill",
      photoUrls: [],
    });
    expect(await owner.get(`/v1/offers/${offer.id}`)).toMatchObject({
      jobRequest: { clientFirstName: "Former client" },
    });
    expect(
      await owner.get(`/v1/chats/${getChannelUrl(offer.id)}`),
    ).toMatchObject({
      title: "Leak repair",
      readOnlyReason: "account_closed",
      unreadCount: 2,
    });
    expect(
      await owner.get(`/v1/public/profiles/${owner.business.slug}/reviews`),
    ).toMatchObject({
      items: [{ stars: 4, comment: null, clientFirstName: "Former client" }],
    });
    expect(await listExportedRows(owner, "payments")).toHaveLength(3);
    expect(
      await readInvoiceText(owner, `/v1/jobs/${job.id}/invoice`),
    ).toContain("Former client");
  });

  test("a business's Insights do not change when a client is erased", async () => {
    const scenario = await createPaidJob(system);
    const getInsights = () =>
      scenario.owner.get("/v1/insights?endDate=2027-01-31");
    await system.advanceClock({ days: 7 });
    const expectedInsights = await getInsights();

    await eraseAccount(scenario, "client");

    expect(await getInsights()).toEqual(expectedInsights);
  });

  test("a client's records read sensibly without the business", async () => {
    const history = await createFullHistory(system);
    const { client, job, offer } = history;

    await eraseAccount(history, "owner");

    expect(await client.get(`/v1/client/jobs/${job.id}`)).toMatchObject({
      businessName: "Closed business",
      addressText: job.addressText,
      photoUrls: job.photoUrls,
    });
    expect(await listMessageTexts(client, offer)).toEqual([
      "",
      "This is Mortimer.",
      "",
      "This is Clementine.",
    ]);
    expect(
      await readInvoiceText(client, `/v1/client/jobs/${job.id}/invoice`),
    ).toContain("Closed business");
  });

  test("a client is no longer asked to pay an erased business", async () => {
    const scenario = await createBilledJob(system, { outcome: "fail" });

    await eraseAccount(scenario, "owner");

    expect(
      await scenario.client.get(`/v1/client/jobs/${scenario.job.id}/bill`),
    ).toMatchObject({ payment: null });
  });
});

describe("while the file store fails", () => {
  async function eraseDuringOutage() {
    const owner = await createOwner(system);
    await uploadPhoto(owner);
    const outage = vi
      .spyOn(system.ports.fileStore, "deleteFile")
      .mockRejectedValue(new Error("File store is unavailable"));
    await eraseAccount({ owner }, "owner");

    return { owner, outage };
  }

  test("rows are erased and the request stays open", async () => {
    const { owner } = await eraseDuringOutage();

    expect(await findTraces(system, ["Rivera"])).toEqual([]);
    expect(await getDeletionStatus(system, owner)).toBe("open");
  });

  test("the next run after the outage deletes the files", async () => {
    const { owner, outage } = await eraseDuringOutage();

    outage.mockRestore();
    await system.advanceClock({ minutes: 1 });

    expect(listStoredFiles(system)).toEqual([]);
    expect(await getDeletionStatus(system, owner)).toBe("done");
  });
});
