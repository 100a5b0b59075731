import { MAX_MESSAGE_LENGTH } from "@doorstep/contract/chat";
import type { VNode } from "preact";
import { useState } from "preact/hooks";
import { uploadPhoto } from "../../../../api-client";
import { ErrorNotice } from "../../components/error-notice";
import { PhotoInput } from "../../components/photos";
import { api } from "../../platform/api";
import { useAction } from "../../platform/queries";
import { sendMessage } from "../../platform/socket";

/** A draft keeps its id until it is edited, so sending it again after a timeout delivers it once. */
function createDraft(text = ""): { id: string; text: string } {
  return { id: crypto.randomUUID(), text };
}

export function Composer({ channelUrl }: { channelUrl: string }): VNode {
  const [draft, setDraft] = useState(createDraft);
  const { isPending, error, runAction } = useAction();

  async function sendDraft(): Promise<void> {
    await sendMessage({ ...draft, channelUrl });
    setDraft((current) => (current === draft ? createDraft() : current));
  }

  async function sendPhotos(files: File[]): Promise<void> {
    for (const file of files) {
      const photo = await uploadPhoto(api, file);
      await sendMessage({ ...createDraft(), channelUrl, photoId: photo.id });
    }
  }

  return (
    <form
      class="row composer"
      onSubmit={(event) => {
        event.preventDefault();
        runAction(sendDraft);
      }}
    >
      <input
        type="text"
        aria-label="Message"
        placeholder="Message"
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft.text}
        onInput={(event) => setDraft(createDraft(event.currentTarget.value))}
      />
      <PhotoInput
        label="Send a photo"
        onSelect={(files) => runAction(() => sendPhotos(files))}
      />
      <button
        class="button primary"
        disabled={isPending || draft.text.trim() === ""}
      >
        Send
      </button>
      <ErrorNotice error={error} />
    </form>
  );
}
