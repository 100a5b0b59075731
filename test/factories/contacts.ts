import { generateEmail } from "./accounts";

/** Adds a client to the owner's list. `fields` override the defaults. */
export function createContact(owner, fields = {}) {
  return owner.post("/v1/contacts", {
    name: "Dana Whitfield",
    email: generateEmail("contact"),
    phone: "(212) 555-0134",
    addressText: "88 Linden Avenue, New York, NY",
    postcode: "10001",
    ...fields,
  });
}

export async function listContacts(owner, search = "") {
  const { items } = await owner.get(
    `/v1/contacts?${new URLSearchParams({ search, limit: 200 })}`,
  );

  return items;
}
