import { beforeEach, expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { createContact, listContacts } from "../factories/contacts";
import { buildClientCsv, importCsv, previewImport } from "../factories/csv";
import { createOwnJob } from "../factories/own-jobs";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const FULL_NAMES_FILE = [
  "\ufeffname;email address;mobile;address;postal code",
  "Renée Dubois;renee@example.com;+1 617 555 0110;7 Birch St, Boston, MA;02109",
  "Tom O'Hara;;6175550111;3 Pier Rd, Unit 5, Salem, MA;01970",
].join("\r\n");

const SPLIT_NAMES_FILE = [
  "First Name,Last Name,E-mail,Phone,Street,City,State,Zip",
  "Renée,Dubois,RENEE@example.com,(617) 555-0110,7 Birch St,Boston,MA,2109",
  'Tom,O\'Hara,n/a,617.555.0111,"3 Pier Rd, Unit 5",Salem,MA,01970-1234',
].join("\n");

const EXPECTED_CONTACTS = [
  {
    name: "Renée Dubois",
    email: "renee@example.com",
    addressText: "7 Birch St, Boston, MA",
    postcode: "02109",
  },
  {
    name: "Tom O'Hara",
    email: null,
    addressText: "3 Pier Rd, Unit 5, Salem, MA",
    postcode: "01970",
  },
];

let owner;
beforeEach(async () => {
  owner = await createOwner(system, { prices: [] });
});

const previewClients = (content) => previewImport(owner, "clients", content);
const importClients = (content) => importCsv(owner, "clients", content);

test.each([
  ["full names and semicolons", FULL_NAMES_FILE],
  ["split names and a ZIP code without its zero", SPLIT_NAMES_FILE],
])("a file with %s gives both clients", async (_layout, content) => {
  await importClients(content);

  expect(await listContacts(owner)).toMatchObject(EXPECTED_CONTACTS);
});

test("concurrent imports of two spellings double nobody", async () => {
  await Promise.all(
    [FULL_NAMES_FILE, SPLIT_NAMES_FILE, FULL_NAMES_FILE].map(importClients),
  );

  expect(await listContacts(owner)).toMatchObject(EXPECTED_CONTACTS);
});

test("the preview names each skipped row", async () => {
  await importClients(FULL_NAMES_FILE);

  expect(
    (await previewClients(`My customers\n${SPLIT_NAMES_FILE}`)).skippedRows,
  ).toEqual([
    {
      line: 1,
      message: "“My customers” looks like a heading, a note or a total.",
    },
    { line: 3, message: "“Renée Dubois” is already listed." },
    { line: 4, message: "“Tom O'Hara” is already listed." },
  ]);
});

test("an import fills a listed client's blanks and keeps the owner's text", async () => {
  await createContact(owner, {
    name: "Renee Dubois",
    email: null,
    phone: "6175550110",
    notes: "Dog in the yard",
  });
  await importClients(FULL_NAMES_FILE);

  expect(await listContacts(owner, "dubois")).toMatchObject([
    {
      name: "Renee Dubois",
      email: "renee@example.com",
      phone: "6175550110",
      notes: "Dog in the yard",
    },
  ]);
});

test("values without a field of their own are kept", async () => {
  const { examples } = await previewClients(
    "Name,Surname,Company,E-mails,Mobile,Home phone\nAl,Roy,Roy Rentals,Al <al@example.com>; office@example.com,617 555 0110,617 555 0111",
  );

  expect(examples).toMatchObject([
    {
      name: "Al Roy",
      email: "al@example.com",
      phone: "617 555 0110, 617 555 0111",
      notes: "Roy Rentals\noffice@example.com",
    },
  ]);
});

test("the service address outranks the billing address", async () => {
  const { examples } = await previewClients(
    "Name,Billing Street 1,Billing Street 2,Billing City,Service Street 1,Service City\nAl,1 Bank St,Floor 9,Boston,3 Pier Rd,Salem",
  );

  expect(examples).toMatchObject([{ addressText: "3 Pier Rd, Salem" }]);
});

test("a single column of names is not split at commas", async () => {
  const { examples } = await previewClients(
    "My clients\nName\nRoy, Al\n3 Oaks Inn",
  );

  expect(examples).toMatchObject([{ name: "Roy, Al" }, { name: "3 Oaks Inn" }]);
});

test("a leading zero is restored only where it gives a known ZIP code", async () => {
  const { examples } = await previewClients(
    'Name,ZIP\nA,2109.0\nB,21091234\nC,"=""02109"""\nD,0000\nE,SW1A 1AA',
  );

  expect(examples.map(({ postcode }) => postcode)).toEqual([
    "02109",
    "02109",
    "02109",
    "0000",
    "SW1A 1AA",
  ]);
});

test("each bad row is named with its line and cause", async () => {
  const { invalidRows } = await previewClients(
    'Name,Email,Phone\nAl,"al@example,com",\n,bo@example.com,\nCy,,6.17556E+09',
  );

  expect(invalidRows).toEqual([
    {
      line: 2,
      message:
        "E-mail “al@example,com”: Enter an e-mail address like name@example.com.",
    },
    { line: 3, message: "Name is empty. Enter the client's name." },
    {
      line: 4,
      message: expect.stringContaining("A spreadsheet shortened this number"),
    },
  ]);
});

test("one bad row saves nothing", async () => {
  await expect(
    importClients(`${FULL_NAMES_FILE}\r\nAl;not an address`),
  ).rejects.toMatchObject({ code: "import_invalid" });

  expect(await listContacts(owner)).toEqual([]);
});

test("a list that spans several insert statements is saved to its last row", async () => {
  await importClients(buildClientCsv(1001));

  expect(await listContacts(owner, "client1000@")).toHaveLength(1);
});

test("an imported address reaches the open job of a client who had none", async () => {
  const contact = await createContact(owner, { addressText: "", postcode: "" });
  const { job } = await createOwnJob(system, { owner, contact });

  await importClients(
    `Name,Email,Address\n${contact.name},${contact.email},7 Birch St`,
  );

  expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
    addressText: "7 Birch St",
  });
});
