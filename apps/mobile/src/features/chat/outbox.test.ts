import { ApiError } from "@doorstep/contract/api-error";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { Outbox } from "./outbox";
import { createOutboxStore } from "./outbox-store";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createOutbox() {
  const storage = {
    getItem: async () => null,
    setItem: vi.fn().mockResolvedValue(),
  };
  const dependencies = {
    files: { keepFile: async (uri) => `kept:${uri}`, deleteKeptFile: vi.fn() },
    generateId: () => crypto.randomUUID(),
    isConnected: () => true,
    uploadPhoto: vi.fn().mockResolvedValue({ id: "photo-id" }),
    sendMessage: vi.fn().mockResolvedValue(),
  };
  const outbox = new Outbox(createOutboxStore(storage), dependencies);
  await vi.runAllTimersAsync();

  return { outbox, storage, ...dependencies };
}

function enqueueText(outbox, text, channelUrl = "offer-1") {
  outbox.setDraft(channelUrl, text);
  outbox.enqueueDraft(channelUrl);
}

function getSentTexts(sendMessage) {
  return sendMessage.mock.calls.map(([message]) => message.text);
}

test.each(["offline", "rate_limited", "internal_error", "unauthenticated"])(
  "after the error %s a message is sent again before later ones",
  async (code) => {
    const { outbox, sendMessage } = await createOutbox();
    sendMessage.mockRejectedValueOnce(new ApiError(code));

    enqueueText(outbox, "A");
    enqueueText(outbox, "B");
    await vi.runAllTimersAsync();

    expect(getSentTexts(sendMessage)).toEqual(["A", "A", "B"]);
  },
);

test("a refused message stays with its reason and does not block later ones", async () => {
  const { outbox, sendMessage } = await createOutbox();
  sendMessage.mockRejectedValueOnce(
    new ApiError("invalid_input", { message: "Type it again." }),
  );

  enqueueText(outbox, "A");
  enqueueText(outbox, "B");
  await vi.runAllTimersAsync();

  expect(outbox.store.getState().entries).toMatchObject([
    { text: "A", refusalReason: "Type it again." },
  ]);
});

test("a photo is uploaded once when its message is sent twice", async () => {
  const { outbox, sendMessage, uploadPhoto } = await createOutbox();
  sendMessage.mockRejectedValueOnce(new ApiError("offline"));

  await outbox.enqueuePhoto("offer-1", "sink.jpg");
  await vi.runAllTimersAsync();

  expect(sendMessage).toHaveBeenCalledTimes(2);
  expect(uploadPhoto).toHaveBeenCalledExactlyOnceWith("kept:sink.jpg");
});

test("a sent photo's kept file is deleted", async () => {
  const { outbox, files } = await createOutbox();

  await outbox.enqueuePhoto("offer-1", "sink.jpg");
  await vi.runAllTimersAsync();

  expect(files.deleteKeptFile).toHaveBeenCalledWith("kept:sink.jpg");
});

test("a stalled upload does not block another thread", async () => {
  const { outbox, sendMessage, uploadPhoto } = await createOutbox();
  uploadPhoto.mockReturnValue(new Promise(() => {}));

  await outbox.enqueuePhoto("offer-1", "sink.jpg");
  enqueueText(outbox, "Same thread", "offer-1");
  enqueueText(outbox, "Other thread", "offer-2");
  await vi.runAllTimersAsync();

  expect(getSentTexts(sendMessage)).toEqual(["Other thread"]);
});

test("a failure to save is reported", async () => {
  const { outbox, storage } = await createOutbox();
  storage.setItem.mockRejectedValue(new Error("Disk full"));

  outbox.setDraft("offer-1", "A");
  await vi.runAllTimersAsync();

  expect(outbox.store.getState().hasStorageFailed).toBe(true);
});
