import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { createPaidJob } from "../factories/jobs";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime, listOffers, postRequest } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("an own-client job is an ordinary booked job without an offer", async () => {
  const { owner, contact, job } = await createOwnJob(system);

  expect(job).toMatchObject({
    status: "booked",
    offerId: null,
    title: "Leak repair",
    clientName: contact.name,
    assigneeId: owner.id,
    slotStart: getJanuaryTime("10:00"),
    slotEnd: getJanuaryTime("11:00"),
  });
});

test("the price becomes the quote and the first line item", async () => {
  const { owner, job } = await createOwnJob(system, {
    title: "Outside tap",
    priceCents: 9500,
  });

  const bill = await owner.get(`/v1/jobs/${job.id}/bill`);

  expect(job).toMatchObject({ quoteMinCents: 9500, quoteMaxCents: 9500 });
  expect(bill.lineItems).toMatchObject([
    { label: "Outside tap", qty: 1, unitCents: 9500 },
  ]);
});

test.each([
  ["3 Elm Road", "3 Elm Road 10001"],
  ["3 Elm Road, NY 10001", "3 Elm Road, NY 10001"],
])(
  "the address %j carries the postcode once",
  async (addressText, expected) => {
    const owner = await createOwner(system);
    const contact = await createContact(owner, {
      addressText,
      postcode: "10001",
    });

    const { job } = await createOwnJob(system, { owner, contact });

    expect(job.addressText).toBe(expected);
  },
);

test("an own-client job needs no payout account", async () => {
  const owner = await createOwner(system, { hasPayouts: false });

  const { job } = await createOwnJob(system, { owner });

  expect(job.status).toBe("booked");
});

test("an own-client job blocks its slot for matching", async () => {
  const { owner } = await createOwnJob(system);

  await postRequest(system, await createClient(system), {
    windowStart: getJanuaryTime("10:00"),
    windowEnd: getJanuaryTime("11:00"),
  });

  expect(await listOffers(owner)).toEqual([]);
});

test("of two jobs booked at once for one slot, one is refused", async () => {
  const owner = await createOwner(system);
  const contact = await createContact(owner);

  const results = await Promise.allSettled([
    createOwnJob(system, { owner, contact }),
    createOwnJob(system, { owner, contact }),
  ]);

  expect(results.filter(({ status }) => status === "rejected")).toMatchObject([
    { reason: { message: "Slot no longer free" } },
  ]);
});

test("a retry with the same id books the job once", async () => {
  const owner = await createOwner(system);
  const contact = await createContact(owner);
  const id = crypto.randomUUID();

  await Promise.all([
    createOwnJob(system, { owner, contact, id }),
    createOwnJob(system, { owner, contact, id }),
  ]);

  const { items } = await owner.get("/v1/jobs?segment=upcoming");
  expect(items).toMatchObject([{ id }]);
});

test("the id of another business's job does not reveal that job", async () => {
  const { job } = await createOwnJob(system);

  await expect(createOwnJob(system, { id: job.id })).rejects.toMatchObject({
    code: "access_denied",
  });
});

test("a marketplace client cannot open an own-client job that was booked for them", async () => {
  const { owner, client, job: paidJob } = await createPaidJob(system);
  const contact = { id: paidJob.contactId };

  const { job } = await createOwnJob(system, { owner, contact });

  await expect(client.get(`/v1/client/jobs/${job.id}`)).rejects.toMatchObject({
    code: "access_denied",
  });
});

test("another business's client cannot be booked", async () => {
  const contact = await createContact(await createOwner(system));

  await expect(createOwnJob(system, { contact })).rejects.toMatchObject({
    code: "not_found",
    field: "contactId",
  });
});

test("a member without the trade cannot be assigned", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner, { trades: ["painting"] });

  await expect(
    createOwnJob(system, { owner, assigneeId: member.id }),
  ).rejects.toMatchObject({ code: "assignee_lacks_trade" });
});

test("the free slots of a week months ahead leave out a booked one", async () => {
  const { owner } = await createOwnJob(system, {
    slotStart: "2027-06-07T12:00:00Z",
  });

  const { slots } = await owner.get(
    "/v1/slots?trade=plumbing&from=2027-06-07T04:00:00Z",
  );

  expect(slots[0].start).toBe("2027-06-07T13:00:00.000Z");
});
