import { describe, expect, test, vi } from "vitest";
import { createClient, createOwner, signInUser } from "../factories/accounts";
import { deleteClient, deleteUser } from "../factories/deletion";
import { createMember } from "../factories/members";
import {
  createOffer,
  getJanuaryTime,
  listOffers,
  postRequest,
} from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { blockWrites } from "../harness/table-lock";

const system = setUpSystem();

/** Suspends `sendFirst` at its write to `tableName` until `sendSecond` waits too. Returns both outcomes. */
async function overlapRequests(tableName, sendFirst, sendSecond) {
  await system.waitForTasks();
  const lock = await blockWrites(system, tableName);
  const firstResponse = sendFirst();
  await lock.waitForBlockedTransactions(1);
  const outcomes = Promise.allSettled([firstResponse, sendSecond()]);
  await lock.waitForBlockedTransactions(2);
  await lock.release();

  return outcomes;
}

function acceptOffer({ owner, offer }) {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
  });
}

describe.each([
  ["owner", ({ owner }) => deleteUser(owner)],
  ["client", ({ client }) => deleteClient(client)],
])("the %s's deletion", (_role, deleteAccount) => {
  test("cancels the job of an Accept that began first", async () => {
    const scenario = await createOffer(system);

    await overlapRequests(
      "reservations",
      () => acceptOffer(scenario),
      () => deleteAccount(scenario),
    );

    expect(await system.query("select status from jobs")).toEqual([
      { status: "cancelled" },
    ]);
  });

  test("refuses an Accept that began second", async () => {
    const scenario = await createOffer(system);

    const [, accept] = await overlapRequests(
      "sessions",
      () => deleteAccount(scenario),
      () => acceptOffer(scenario),
    );

    expect(accept.reason.code).toMatch(/^(access_denied|offer_expired)$/);
    expect(await system.query("select from jobs")).toEqual([]);
  });
});

test("a member's deletion succeeds during their removal", async () => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);

  const [, deletion] = await overlapRequests(
    "sessions",
    () => owner.delete(`/v1/team/members/${member.id}`),
    () => deleteUser(member),
  );

  expect(deletion.value).toMatchObject({ status: "open" });
});

test("two simultaneous deletions return one request", async () => {
  const user = await signInUser(system);

  const [first, second] = await overlapRequests(
    "sessions",
    () => deleteUser(user),
    () => deleteUser(user),
  );

  expect(second.value.id).toBe(first.value.id);
});

test("a request that is posted during its client's deletion is withdrawn a minute later", async () => {
  const owner = await createOwner(system);
  const client = await createClient(system);
  const interpreter = system.ports.imageInterpreter;
  vi.spyOn(interpreter, "interpretJob").mockImplementationOnce(
    async (input) => {
      await deleteClient(client);

      return interpreter.interpretJob(input);
    },
  );
  await postRequest(system, client);

  await system.advanceClock({ minutes: 1 });

  expect(await listOffers(owner)).toEqual([]);
});
