import type { Database } from "@doorstep/server/platform/database/connection";
import { matchAny } from "@doorstep/server/platform/database/expressions";
import type { FakePorts } from "../fakes";
import type { InboxMail, SentPush, ToolState } from "./tool-contract";

const MAX_BUSINESS_COUNT = 200;

function listBusinesses(db: Database): Promise<ToolState["businesses"]> {
  return db
    .selectFrom("businesses")
    .select(["id", "name"])
    .where("closedAt", "is", null)
    .orderBy("createdAt", "desc")
    .orderBy("name")
    .limit(MAX_BUSINESS_COUNT)
    .execute();
}

function listMails({ mailer }: FakePorts): InboxMail[] {
  return mailer
    .listNewestFirst()
    .map(({ sequence, to, subject, text, attachments = [] }) => ({
      sequence,
      to,
      subject,
      text,
      attachments: attachments.map(({ filename }, index) => ({
        filename,
        url: `/dev/mails/${sequence}/attachments/${index}`,
      })),
    }));
}

async function listPushes(
  db: Database,
  { pushSender }: FakePorts,
): Promise<SentPush[]> {
  const pushes = pushSender.listNewestFirst();
  const devices = await db
    .selectFrom("devices")
    .leftJoin("users", "users.id", "devices.accountId")
    .leftJoin("clients", "clients.id", "devices.accountId")
    .select("token")
    .select((eb) => eb.fn.coalesce("users.email", "clients.email").as("email"))
    .where("token", "=", matchAny(pushes.map((push) => push.deviceToken)))
    .execute();

  return pushes.map(({ sequence, deviceToken, title, body }) => ({
    sequence,
    title,
    body,
    recipientEmail:
      devices.find(({ token }) => token === deviceToken)?.email ?? null,
  }));
}

export async function getToolState(
  db: Database,
  fakes: FakePorts,
): Promise<ToolState> {
  const { clock, paymentProvider } = fakes;

  return {
    now: clock.getNow().toISOString(),
    businesses: await listBusinesses(db),
    nextPaymentOutcome: paymentProvider.nextOutcome,
    hasChargeAwaitingBank: paymentProvider.listPendingAttemptIds().length > 0,
    mails: listMails(fakes),
    pushes: await listPushes(db, fakes),
  };
}
