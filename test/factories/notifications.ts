/** Registers a device for a professional or, with `prefix` "/v1/client", for a client. */
export async function registerDevice(
  system,
  account,
  { prefix = "/v1", token = crypto.randomUUID() } = {},
) {
  // Pushes that are still queued must not reach the new device.
  await system.waitForTasks();
  await account.put(`${prefix}/device`, { platform: "android", token });

  async function listPushes() {
    await system.waitForTasks();

    return system.ports.pushSender.listMessages(token);
  }

  return {
    token,
    listPushes,
    listTitles: async () => (await listPushes()).map((push) => push.title),
  };
}

export function registerClientDevice(system, client) {
  return registerDevice(system, client, { prefix: "/v1/client" });
}

/** Adds a device for each side, which receives only what happens afterwards. */
export async function addDevices(system, scenario) {
  return {
    ...scenario,
    ownerDevice: await registerDevice(system, scenario.owner),
    clientDevice: await registerClientDevice(system, scenario.client),
  };
}

export async function listNotifications(system, professional) {
  await system.waitForTasks();
  const { items } = await professional.get("/v1/notifications?limit=200");

  return items;
}
