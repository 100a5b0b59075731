import { createDiskFileStore } from "@doorstep/server/adapters/disk-file-store";
import type { Ports } from "@doorstep/server/ports/index";
import { AdjustableClock } from "./adjustable-clock";
import { FakePaymentProvider } from "./fake-payment-provider";
import { KeywordInterpreter } from "./keyword-interpreter";
import { MailInbox } from "./mail-inbox";
import { PushOutbox } from "./push-outbox";

export interface FakePorts extends Ports {
  clock: AdjustableClock;
  mailer: MailInbox;
  pushSender: PushOutbox;
  paymentProvider: FakePaymentProvider;
}

/** Without `maxMessageCount`, the inbox and the push outbox keep every message. */
export function createFakePorts(
  fileDirectory: string,
  maxMessageCount?: number,
): FakePorts {
  return {
    clock: new AdjustableClock(),
    mailer: new MailInbox(maxMessageCount),
    pushSender: new PushOutbox(maxMessageCount),
    paymentProvider: new FakePaymentProvider(),
    imageInterpreter: new KeywordInterpreter(),
    fileStore: createDiskFileStore(fileDirectory),
  };
}
