import { createDiskFileStore } from "../adapters/disk-file-store";
import { createPushSender } from "../adapters/push-sender";
import { createS3FileStore } from "../adapters/s3-file-store";
import { createSmtpMailer } from "../adapters/smtp-mailer";
import { LoggableError } from "../platform/logging/serialize-error";
import type { Ports } from "../ports";
import type { ImageInterpreter } from "../ports/image-interpreter";
import type { PaymentProvider } from "../ports/payment-provider";
import type { PushSender } from "../ports/push-sender";
import { loadPortModule } from "./load-port-module";
import type { Settings } from "./settings";

/** The push adapters' error messages hold only statuses and reason codes, which the operator needs. */
function markErrorsLoggable(pushSender: PushSender): PushSender {
  return {
    sendPush: (message) =>
      pushSender.sendPush(message).catch((error: unknown) => {
        throw new LoggableError(String(error), { cause: error });
      }),
  };
}

export async function createPorts(settings: Settings): Promise<Ports> {
  const { files, modules } = settings;

  return {
    clock: { getNow: () => new Date() },
    mailer: createSmtpMailer(settings.smtp),
    fileStore:
      "directory" in files
        ? createDiskFileStore(files.directory)
        : createS3FileStore(files, settings.server.portTimeoutMs),
    pushSender: markErrorsLoggable(createPushSender(settings)),
    paymentProvider: await loadPortModule<PaymentProvider>(
      modules.paymentProvider,
      [
        "linkAccount",
        "createPayment",
        "getStatus",
        "refundPayment",
        "verifyEvent",
      ],
    ),
    imageInterpreter: await loadPortModule<ImageInterpreter>(
      modules.imageInterpreter,
      ["interpretJob"],
    ),
  };
}
