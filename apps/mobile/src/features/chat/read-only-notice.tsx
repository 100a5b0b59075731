import { createReadOnlyError } from "@doorstep/contract/chat";
import type { ReadOnlyReason } from "@doorstep/domain/chat";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { useDraft, useOutbox } from "./chat-provider";

/** Replaces the composer. A thread can end while the user is typing, so the draft stays here to be copied. */
export function ReadOnlyNotice({
  channelUrl,
  reason,
}: {
  channelUrl: string;
  reason: ReadOnlyReason;
}): ReactNode {
  const outbox = useOutbox();
  const draft = useDraft(channelUrl).trim();

  return (
    <>
      <Notice tone="muted" title={createReadOnlyError(reason).message} />
      {draft !== "" && (
        <>
          <Text variant="label" color="muted">
            Your unsent draft
          </Text>
          <Text selectable numberOfLines={6}>
            {draft}
          </Text>
          <Button
            label="Discard draft"
            variant="danger"
            onPress={() => outbox.setDraft(channelUrl, "")}
          />
        </>
      )}
    </>
  );
}
