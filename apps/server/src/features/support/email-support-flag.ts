import type { Context } from "../../platform/context";
import { applyPortTimeout } from "../../platform/port-timeout";
import { REASON_LABELS } from "./support-flags";

export async function emailSupportFlag(
  context: Context,
  supportFlagId: string,
): Promise<void> {
  const { db, ports, settings } = context;
  const flag = await db
    .selectFrom("supportFlags")
    .selectAll()
    .where("id", "=", supportFlagId)
    .executeTakeFirstOrThrow();
  if (flag.emailedAt) return;

  const subject = REASON_LABELS[flag.reason];
  const text = `${subject}.\n\nJob: ${flag.jobId}\nFlag: ${flag.id}`;
  await applyPortTimeout(
    context,
    ports.mailer.sendMail({
      id: flag.id,
      to: settings.supportEmail,
      subject,
      text,
    }),
  );

  await db
    .updateTable("supportFlags")
    .set({ emailedAt: ports.clock.getNow() })
    .where("id", "=", flag.id)
    .execute();
}
