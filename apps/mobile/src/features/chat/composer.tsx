import { MAX_MESSAGE_LENGTH } from "@doorstep/contract/chat";
import { PHOTO_EDGE_PIXELS } from "@doorstep/contract/media";
import Camera from "lucide-react-native/icons/camera";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PhotoPickerSheet } from "../../components/photos/photo-picker-sheet";
import { formatCount } from "../../platform/format/count";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { Input } from "../../ui/text-field";
import {
  MAIN_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  useColors,
} from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { useDraft, useOutbox, useOutboxState } from "./chat-provider";
import { QuickReplies } from "./quick-replies";

function SendButton({
  isDisabled,
  onPress,
}: {
  isDisabled: boolean;
  onPress: () => void;
}): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      aria-label="Send"
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.sendButton,
        { backgroundColor: isDisabled ? colors.tint.muted : colors.primary },
      ]}
    >
      <Icon
        glyph={SendHorizontal}
        color={isDisabled ? "muted" : "onFill"}
        size={24}
      />
    </Touchable>
  );
}

function AddPhotoButton({
  onPick,
}: {
  onPick: (uri: string) => void;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <IconButton
        label="Send a photo"
        icon={Camera}
        color="primary"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PhotoPickerSheet
          title="Send a photo"
          maxEdgePixels={PHOTO_EDGE_PIXELS.full}
          onPick={onPick}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function Composer({
  channelUrl,
  hasJob,
}: {
  channelUrl: string;
  hasJob: boolean;
}): ReactNode {
  const outbox = useOutbox();
  const draft = useDraft(channelUrl);
  const isRestored = useOutboxState((state) => state.isRestored);
  const hasStorageFailed = useOutboxState((state) => state.hasStorageFailed);
  if (!isRestored) return null;

  const excessLength = draft.trim().length - MAX_MESSAGE_LENGTH;
  const setDraft = (text: string): void => outbox.setDraft(channelUrl, text);

  return (
    <>
      {hasStorageFailed && (
        <Notice
          tone="danger"
          title="That couldn't be saved on this phone"
          message="Free up some storage, and keep Doorstep open until your messages are sent."
        />
      )}
      {excessLength > 0 && (
        <Text role="alert" variant="secondary" color="danger">
          Too long to send. Remove {formatCount(excessLength, "character")}.
        </Text>
      )}
      {draft === "" && <QuickReplies hasJob={hasJob} onChoose={setDraft} />}
      <Row style={{ marginLeft: -SPACING.sm }}>
        <AddPhotoButton
          onPick={(uri) => void outbox.enqueuePhoto(channelUrl, uri)}
        />
        <Input
          aria-label="Message"
          placeholder="Message"
          multiline
          value={draft}
          onChangeText={setDraft}
          isInvalid={excessLength > 0}
          style={styles.input}
        />
        <SendButton
          isDisabled={draft.trim() === "" || excessLength > 0}
          onPress={() => outbox.enqueueDraft(channelUrl)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: 132 },
  sendButton: {
    width: MAIN_ACTION_HEIGHT,
    height: MAIN_ACTION_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
});
