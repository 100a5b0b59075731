import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { applyPortTimeout } from "../../platform/port-timeout";
import type { Mail } from "../../ports/mailer";
import type { JobOverview } from "../jobs/job-overview";
import type { EmailContent } from "./email-content";
import { claimEmail, setEmailStatus } from "./email-log";
import { findRecipient, type Recipient } from "./email-recipients";

function buildMail(
  { businessName, clientName }: JobOverview,
  { email, replyTo, unsubscribeId }: Recipient,
  { paragraphs, ...content }: EmailContent,
  publicUrl: string,
): Mail {
  const text = [`Hello ${clientName},`, ...paragraphs].join("\n\n");
  const mail = { ...content, to: email, fromName: businessName, replyTo, text };
  if (!unsubscribeId) return mail;

  const unsubscribeUrl = `${publicUrl}/v1/public/unsubscribe/${unsubscribeId}`;
  const replyHint = replyTo ? "Questions? Reply to this e-mail.\n" : "";

  return {
    ...mail,
    text: `${text}\n\n${replyHint}Stop e-mails from ${businessName}: ${unsubscribeUrl}`,
    // One-click unsubscription, RFC 8058.
    headers: {
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
}

/** E-mails the job's client once per `deduplicationKey`. A mailer failure rejects, so that the task is retried. */
export async function sendClientEmail(
  context: Context,
  job: JobOverview,
  content: EmailContent,
  {
    eventId,
    deduplicationKey = eventId,
  }: { eventId: string; deduplicationKey?: string },
): Promise<void> {
  const recipient = await findRecipient(context.db, job);
  if (!recipient) return;

  const key = { eventId, deduplicationKey };
  const isUnsent = await runTransaction(context, (tx) =>
    claimEmail(tx, job, key),
  );
  if (!isUnsent) return;

  const mail = buildMail(job, recipient, content, context.settings.publicUrl);
  await applyPortTimeout(
    context,
    context.ports.mailer.sendMail({ ...mail, id: eventId }),
  );
  await setEmailStatus(context.db, key, "sent");
}
