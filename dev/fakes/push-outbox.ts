import type {
  PushMessage,
  PushOutcome,
  PushSender,
} from "@doorstep/server/ports/push-sender";
import { MessageLog } from "./message-log";

export class PushOutbox extends MessageLog<PushMessage> implements PushSender {
  sendPush(message: PushMessage): Promise<PushOutcome> {
    this.addMessage(message);

    return Promise.resolve("sent");
  }

  listMessages(deviceToken: string): PushMessage[] {
    return this.messages.filter(
      (message) => message.deviceToken === deviceToken,
    );
  }
}
