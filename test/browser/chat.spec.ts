import { insertMessages, sendMessage } from "../factories/messages";
import { createOffer } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { connectSocket } from "../harness/socket-client";
import { getChatPath, readMessages } from "./steps/chat";

test("a question on an offer reaches the client and shows when they have read it", async ({
  system,
  openApp,
}) => {
  const { owner, client, offer } = await createOffer(system);
  const clientSocket = await connectSocket(system, client);
  const page = await openApp(owner, `/offers/${offer.id}`);

  await getButton(page, "Ask a question").click();
  await getButton(page, "Closer photo?").click();
  await getButton(page, "Send").click();

  const { message } = await clientSocket.waitForFrame("message");
  expect(message.text).toBe("Could you send a closer photo?");
  await expect(getText(page, "sent")).toBeVisible();

  await clientSocket.markRead(message.channelUrl, message.sequence);

  await expect(getText(page, "read")).toBeVisible();
});

test("a new message counts as unread until its chat is opened", async ({
  system,
  openApp,
}) => {
  const { owner, client, offer } = await createOffer(system);
  const page = await openApp(owner, "/chats");
  await expect(getText(page, "No chats yet")).toBeVisible();

  await sendMessage(system, client, offer, "The gate code is 4711");
  await expect(
    page.getByRole("tab", { name: "Chats, 1 unread" }),
  ).toBeVisible();

  await getButton(page, /The gate code is 4711/).click();
  await expect
    .poll(() => owner.get("/v1/chats/unread-count"))
    .toEqual({ unreadCount: 0 });
  await getButton(page, "Back").click();

  await expect(
    page.getByRole("tab", { name: "Chats", exact: true }),
  ).toBeVisible();
});

test("a chat of 5,000 messages pages back with a bounded number of rows mounted", async ({
  system,
  openApp,
}) => {
  const { owner, client, offer } = await createOffer(system);
  await insertMessages(system, client, offer, 5000);
  const page = await openApp(owner, getChatPath(offer));
  await expect(getText(page, "Message 5000")).toBeInViewport();
  await getText(page, "Message 5000").hover();

  async function scrollUp() {
    await page.mouse.wheel(0, -1000);
    const [topText] = await readMessages(page);

    return Number(topText.replace("Message ", ""));
  }
  await expect
    .poll(scrollUp, { intervals: [50], timeout: 60_000 })
    .toBeLessThan(4800);

  expect(await page.getByRole("article").count()).toBeLessThan(60);
});

test("the newest message stays in view through a burst of long messages", async ({
  system,
  openApp,
}) => {
  const { owner, client, offer } = await createOffer(system);
  await insertMessages(system, client, offer, 30);
  const page = await openApp(owner, getChatPath(offer));
  await expect(getText(page, "Message 30")).toBeInViewport();
  const longText = "The pipe drips. ".repeat(40);

  for (const text of [longText, longText, longText, "Newest"])
    await sendMessage(system, client, offer, text);

  await expect(getText(page, "Newest")).toBeInViewport({ ratio: 1 });
});
