import { describe, expect, test, vi } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { listNotifications, registerDevice } from "../factories/notifications";
import { createOffer } from "../factories/requests";
import { runTask } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function createOwnerWithDevice() {
  const owner = await createOwner(system);

  return { owner, device: await registerDevice(system, owner) };
}

describe("devices", () => {
  test("signing out removes the token", async () => {
    const { owner } = await createOwnerWithDevice();
    await owner.post("/v1/auth/sign-out");

    expect(await system.query("select token from devices")).toEqual([]);
  });

  test("a refreshed token replaces the session's earlier one", async () => {
    const { owner, device } = await createOwnerWithDevice();
    const refreshedDevice = await registerDevice(system, owner);
    await createOffer(system, { owner });

    expect(await device.listTitles()).toEqual([]);
    expect(await refreshedDevice.listTitles()).toEqual(["New job offer"]);
  });

  test("a shared phone gets only its latest user's pushes", async () => {
    const { owner, device } = await createOwnerWithDevice();
    const nextUser = await createOwner(system, { hasPayouts: false });
    await registerDevice(system, nextUser, { token: device.token });
    await createOffer(system, { owner });

    expect(await device.listTitles()).toEqual([]);
  });

  test.each(["", "a/b", "a\0b", "a".repeat(2001)])(
    "a malformed token is refused (%#)",
    async (token) => {
      const client = await createClient(system);

      await expect(
        client.put("/v1/client/device", { platform: "ios", token }),
      ).rejects.toMatchObject({ code: "invalid_input", field: "token" });
    },
  );
});

describe("sending", () => {
  test("a failure is logged and not retried", async () => {
    const { owner } = await createOwnerWithDevice();
    const sendPush = vi
      .spyOn(system.ports.pushSender, "sendPush")
      .mockRejectedValue(new Error("Unavailable"));
    const logWarning = vi.spyOn(system.server.context.logger, "warn");
    await createOffer(system, { owner });
    await system.waitForTasks();

    expect(sendPush).toHaveBeenCalledOnce();
    expect(logWarning).toHaveBeenCalledWith(expect.anything(), "Push failed");
  });

  test("an unregistered token is dropped", async () => {
    const { owner } = await createOwnerWithDevice();
    vi.spyOn(system.ports.pushSender, "sendPush").mockResolvedValue(
      "unregistered",
    );
    await createOffer(system, { owner });
    await system.waitForTasks();

    expect(await system.query("select token from devices")).toEqual([]);
  });

  test("retried tasks neither list nor push a notification again", async () => {
    const { owner, device } = await createOwnerWithDevice();
    const { offer } = await createOffer(system, { owner });
    const [notification] = await listNotifications(system, owner);

    await runTask(system, "notify_of_offers", { offerIds: [offer.id] });
    await runTask(system, "push_notifications", {
      notificationIds: [notification.id],
    });

    expect(await listNotifications(system, owner)).toHaveLength(1);
    expect(await device.listPushes()).toHaveLength(1);
  });

  test("2,000 offers of one request reach 2,000 devices", async () => {
    const { offer } = await createOffer(system);
    const offers = await system.query(
      `with new_businesses as (
         insert into businesses (name, slug, currency, created_at)
         select 'Competitor', 'competitor-' || number, 'USD', now() from generate_series(1, 2000) number returning id
       ), new_users as (
         insert into users (email, display_name, business_id, created_at)
         select id || '@example.com', 'Competitor', id, now() from new_businesses returning id
       ), new_sessions as (
         insert into sessions (account_id, expires_at) select id, 'infinity' from new_users returning *
       ), new_devices as (
         insert into devices select id, 'ios', account_id, id from new_sessions
       )
       insert into offers (business_id, job_request_id, trade, job_type, distance_km, tax_rate_ppm, created_at, expires_at, expiry_cause)
       select new_businesses.id, job_request_id, trade, job_type, distance_km, tax_rate_ppm, created_at, expires_at, expiry_cause
       from new_businesses, offers where offers.id = $1 returning id`,
      [offer.id],
    );

    await runTask(system, "notify_of_offers", {
      offerIds: offers.map(({ id }) => id),
    });
    await system.waitForTasks();

    expect(system.ports.pushSender.messages).toHaveLength(2000);
  });
});

describe("switches", () => {
  test("a kind that is off is listed and not pushed", async () => {
    const { owner, device } = await createOwnerWithDevice();
    await owner.put("/v1/notification-settings/offer", { enabled: false });
    await createOffer(system, { owner });

    expect(await device.listPushes()).toEqual([]);
    expect(await listNotifications(system, owner)).toHaveLength(1);
  });

  test("a kind that is on again is pushed while another stays off", async () => {
    const { owner, device } = await createOwnerWithDevice();
    await owner.put("/v1/notification-settings/offer", { enabled: false });
    await owner.put("/v1/notification-settings/message", { enabled: false });
    await owner.put("/v1/notification-settings/offer", { enabled: true });
    await createOffer(system, { owner });

    expect(await device.listTitles()).toEqual(["New job offer"]);
    expect(await owner.get("/v1/notification-settings")).toMatchObject({
      offer: true,
      message: false,
    });
  });
});

describe("the list", () => {
  async function createTwoOffers() {
    const { owner, client, offer: olderOffer } = await createOffer(system);
    await system.waitForTasks();
    const { offer: newerOffer } = await createOffer(system, { owner, client });
    await system.waitForTasks();

    return {
      owner,
      olderPath: `/offers/${olderOffer.id}`,
      newerPath: `/offers/${newerOffer.id}`,
    };
  }

  test("is paged, newest first", async () => {
    const { owner, olderPath, newerPath } = await createTwoOffers();
    const firstPage = await owner.get("/v1/notifications?limit=1");
    const lastPage = await owner.get(
      `/v1/notifications?limit=1&cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.items).toMatchObject([{ path: newerPath }]);
    expect(lastPage).toMatchObject({
      items: [{ path: olderPath }],
      nextCursor: null,
    });
  });

  test("marking one path leaves the others unread", async () => {
    const { owner, olderPath } = await createTwoOffers();

    expect(
      await owner.post("/v1/notifications/read", { path: olderPath }),
    ).toEqual({ unreadCount: 1 });
  });

  test("marking all affects no other account", async () => {
    const otherOwner = await createOwner(system);
    const { owner } = await createTwoOffers();

    expect(await owner.post("/v1/notifications/read", {})).toEqual({
      unreadCount: 0,
    });
    expect(await otherOwner.get("/v1/notifications/unread-count")).toEqual({
      unreadCount: 2,
    });
  });

  test("keeps a notification for 28 days", async () => {
    const { owner } = await createOffer(system);

    await system.advanceClock({ days: 27 });
    expect(await listNotifications(system, owner)).toHaveLength(1);

    await system.advanceClock({ days: 1 });
    expect(await listNotifications(system, owner)).toEqual([]);
  });
});
