import { expect, onTestFinished, test } from "vitest";
import { createOffer } from "../factories/requests";
import { ChatDevice } from "../harness/chat-device";
import { startServerProcess } from "../harness/server-process";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const THREAD_COUNT = 5;
const TEXTS_PER_DEVICE = Array.from(
  { length: 100 },
  (_, index) => `Message ${index}`,
);
const DISCONNECT_INTERVAL = 17;
const KILL_AFTER_MESSAGE_COUNT = 500;

async function connectDevices(getOwnerServer) {
  const devices = [];
  for (let count = 0; count < THREAD_COUNT; count++) {
    const { owner, client, offer } = await createOffer(system);
    devices.push(
      new ChatDevice({
        offer,
        account: owner,
        chatsPath: "/v1/chats",
        getServer: getOwnerServer,
      }),
      new ChatDevice({
        offer,
        account: client,
        chatsPath: "/v1/client/chats",
        getServer: () => system,
      }),
    );
  }
  await Promise.all(devices.map((device) => device.connect()));

  return devices;
}

function getTexts(device, side) {
  return device
    .getMessages()
    .filter(({ sender }) => sender.side === side)
    .map(({ text }) => text);
}

test("1,000 messages arrive once each and in order while sockets drop and one of two processes is killed", async () => {
  const secondProcess = await startServerProcess(system);
  onTestFinished(() => secondProcess.kill());
  let ownerServer = secondProcess;
  let sentCount = 0;
  const devices = await connectDevices(() => ownerServer);

  async function sendTexts(device) {
    for (const [index, text] of TEXTS_PER_DEVICE.entries()) {
      const sending = device.sendMessage(text);
      // The frame has been written and its acknowledgement has not arrived.
      if (index % DISCONNECT_INTERVAL === 1) device.socket.disconnect();
      await sending;

      sentCount += 1;
      if (sentCount === KILL_AFTER_MESSAGE_COUNT) {
        ownerServer = system;
        await secondProcess.kill();
      }
    }
  }
  await Promise.all(devices.map(sendTexts));
  // The queue would otherwise hold the killed process's tasks for hours.
  await system.query(
    "select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))",
  );

  for (const device of devices) {
    if (device.socket.closeCode !== null) await device.connect();

    await expect
      .poll(() => device.getMessages().length, { timeout: 15_000 })
      .toBe(200);
    expect(getTexts(device, "pro")).toEqual(TEXTS_PER_DEVICE);
    expect(getTexts(device, "client")).toEqual(TEXTS_PER_DEVICE);
  }
  for (const messages of devices.flatMap((device) =>
    device.getPushedMessages(),
  )) {
    const sequences = messages.map(({ sequence }) => sequence);
    expect(sequences).toEqual(
      sequences.map((_sequence, index) => sequences[0] + index),
    );
  }
}, 240_000);
