import fc from "fast-check";
import { expect, test } from "vitest";
import { mergeContacts } from "./contact-merge";

function buildContact(fields) {
  return {
    name: "Renée O'Hara",
    email: null,
    phone: null,
    addressText: "",
    postcode: null,
    notes: "",
    ...fields,
  };
}

const STORED = buildContact({
  email: "renee@example.com",
  phone: "+1 617 555 0110",
  addressText: "7 Birch St, Boston, MA",
});

test.each([
  { name: "RENEE O’HARA", email: "renee@example.com" },
  { name: "OHara, Renee", phone: "617.555.0110" },
  { addressText: "7 Birch Street", email: "new@example.com" },
  {},
])("%j is the stored person", (fields) => {
  expect(mergeContacts([STORED], [buildContact(fields)]).created).toEqual([]);
});

test.each([
  { email: "other@example.com", phone: "617 555 0199" },
  { ...STORED, name: "Tom O'Hara" },
])("%j is another person", (fields) => {
  expect(mergeContacts([STORED], [buildContact(fields)]).created).toHaveLength(
    1,
  );
});

function countPeopleAt(addressTexts) {
  const imported = addressTexts.map((addressText) =>
    buildContact({ addressText }),
  );

  return mergeContacts([], imported).created.length;
}

test.each([
  ["PO Box 12", "PO Box 987"],
  ["PO Box 12", "PO Box 123"],
  ["Unit 1, 12 Main St", "Unit 1, 40 Oak Ave"],
  ["12 North Main St", "12 North Oak St"],
  ["12 Main St, Apt 1", "12 Main St, Apt 2"],
  ["12 Main St, Boston", "12 Main St, Denver"],
])("one name at %j and at %j is two people", (...addressTexts) => {
  expect(countPeopleAt(addressTexts)).toBe(2);
});

test.each([
  ["PO Box 12", "P.O. Box 12, Boston"],
  ["12 North Oak Avenue", "12 N. Oak Ave., Boston, MA 02108"],
])("one name at %j and at %j is one person", (...addressTexts) => {
  expect(countPeopleAt(addressTexts)).toBe(1);
});

test("a duplicate fills blank fields and overwrites none", () => {
  const duplicate = { ...STORED, phone: "617 555 0199", notes: "Side door" };

  expect(mergeContacts([STORED], [duplicate]).updated).toEqual([
    { ...STORED, notes: "Side door" },
  ]);
});

test("merging the same contacts again creates none", () => {
  const contacts = fc.array(
    fc
      .record({
        name: fc.constantFrom("Al Roy", "ROY, AL", "Bo Li"),
        email: fc.constantFrom(null, "a@example.com", "b@example.com"),
        phone: fc.constantFrom(null, "6175550110", "6175550111"),
        addressText: fc.constantFrom("", "1 Elm St", "2 Oak St"),
      })
      .map(buildContact),
  );

  fc.assert(
    fc.property(contacts, (imported) => {
      const { created } = mergeContacts([], imported);

      expect(mergeContacts(created, imported).created).toEqual([]);
    }),
  );
});
