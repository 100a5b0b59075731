import { omit } from "es-toolkit/object";
import { describe, expect, test } from "vitest";
import { createOwner, LEAK_REPAIR_PRICES } from "../factories/accounts";
import { createContact, listContacts } from "../factories/contacts";
import { exportCsv, importCsv, listExportedRows } from "../factories/csv";
import { createPaidJob } from "../factories/jobs";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function omitIds(records) {
  return records.map((record) => omit(record, ["id", "businessId"]));
}

/** Imports the owner's export into a new business, and returns that business's owner. */
async function copyToNewBusiness(owner, kind) {
  const newOwner = await createOwner(system, { prices: [] });
  await importCsv(newOwner, kind, await exportCsv(owner, kind));

  return newOwner;
}

describe("prices", () => {
  test("an export imports back to the same items", async () => {
    const prices = [
      { name: 'Spüle, 1/2" €', minCents: 8950, maxCents: 125000 },
      { name: null, unit: "hour", active: false },
      { name: "=1+1", trade: "flooring", jobType: "tiling", unit: "sqm" },
      { name: "Labor" },
      { name: "Labor", jobType: "water_heater" },
    ].map((fields) => ({ ...LEAK_REPAIR_PRICES[0], ...fields }));
    const owner = await createOwner(system, {
      prices,
      trades: ["plumbing", "flooring"],
    });

    const newOwner = await copyToNewBusiness(owner, "prices");

    expect(omitIds((await newOwner.get("/v1/price-items")).items)).toEqual(
      omitIds((await owner.get("/v1/price-items")).items),
    );
  });

  test("amounts have the decimals of the currency", async () => {
    const owner = await createOwner(system);
    await system.query("update businesses set currency = 'JPY'");

    expect((await listExportedRows(owner, "prices"))[0]).toMatchObject({
      "Lowest price": "8000",
      Currency: "JPY",
    });
  });
});

describe("clients", () => {
  test("an export imports back to the same clients", async () => {
    const owner = await createOwner(system);
    await createContact(owner, {
      name: "=SUM(A1)",
      phone: "+1 617 555 0110",
      postcode: "02109",
      notes: '- Gate code "42"\n- Dog; friendly',
    });
    await createContact(owner, { name: "'=Zoë", email: null, notes: "'98" });

    const newOwner = await copyToNewBusiness(owner, "clients");

    expect(omitIds(await listContacts(newOwner))).toEqual(
      omitIds(await listContacts(owner)),
    );
  });

  test("formulas and leading zeros are marked as text", async () => {
    const owner = await createOwner(system);
    await createContact(owner, {
      name: "=SUM(A1)",
      addressText: "-2+3",
      postcode: "02109",
      notes: "@SUM(A1)\nsecond line",
    });

    expect(await listExportedRows(owner, "clients")).toMatchObject([
      {
        Name: "'=SUM(A1)",
        Address: "'-2+3",
        "Postal code": "'02109",
        Notes: "'@SUM(A1)\nsecond line",
      },
    ]);
  });

  test("a business without clients gets a byte order mark and the header only", async () => {
    await createContact(await createOwner(system));

    expect(
      (await exportCsv(await createOwner(system), "clients")).toString(),
    ).toBe("\ufeffName,E-mail,Phone,Address,Postal code,Notes\r\n");
  });
});

describe("payments", () => {
  test("a payment is dated in the business's time zone", async () => {
    await system.setClock("2027-01-08T23:30:00-05:00");
    const { owner } = await createPaidJob(system);

    expect(await listExportedRows(owner, "payments")).toMatchObject([
      {
        Client: "Maya",
        Status: "Paid",
        Method: "Card",
        "Date paid": "2027-01-08",
        Total: "180.00",
      },
    ]);
  });

  test("a refund is a negative number", async () => {
    const { owner, job } = await createPaidJob(system);
    await owner.post(`/v1/jobs/${job.id}/payment/refund`);
    await system.waitForTasks();

    expect(await listExportedRows(owner, "payments")).toMatchObject([
      { Status: "Refunded", Received: "180.00", Refund: "-180.00" },
    ]);
  });
});
