import type { Clock } from "./clock";
import type { FileStore } from "./file-store";
import type { ImageInterpreter } from "./image-interpreter";
import type { Mailer } from "./mailer";
import type { PaymentProvider } from "./payment-provider";
import type { PushSender } from "./push-sender";

/** The server's external dependencies, which an entry point passes to `startServer`. */
export interface Ports {
  clock: Clock;
  mailer: Mailer;
  fileStore: FileStore;
  pushSender: PushSender;
  /** With null, payouts cannot be linked. */
  paymentProvider: PaymentProvider | null;
  /** With null, the client's selected trade is used. */
  imageInterpreter: ImageInterpreter | null;
}
