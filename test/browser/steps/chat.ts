import { getChannelUrl } from "@doorstep/contract/channel-url";
import { createImage } from "../../factories/photos";
import { getButton } from "../../harness/browser";

export function getChatPath(offer) {
  return `/chat/${getChannelUrl(offer.id)}`;
}

export function getMessageInput(page) {
  return page.getByRole("textbox", { name: "Message" });
}

export async function submitMessage(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, "Send").click();
}

export async function submitPhoto(page, size) {
  const buffer = await createImage(size).jpeg().toBuffer();
  await getButton(page, "Send a photo").click();

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  await (
    await fileChooser
  ).setFiles({ name: "sink.jpg", mimeType: "image/jpeg", buffer });
}

/** Returns the first line of each mounted message from top to bottom. Recycled rows are not in document order. */
export function readMessages(page) {
  return page
    .getByRole("article")
    .evaluateAll((articles) =>
      articles
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map((article) => article.innerText.split("\n")[0]),
    );
}
