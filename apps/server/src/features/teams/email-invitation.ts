import type { Context } from "../../platform/context";
import { applyPortTimeout } from "../../platform/port-timeout";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { selectOpenInvitations } from "./received-invitations";

/** Sends nothing if the invitation has been answered, withdrawn or already e-mailed. */
export async function emailInvitation(
  context: Context,
  { invitationId, eventId }: DomainEvent<"invitation.sent">,
): Promise<void> {
  const { db, ports } = context;
  const invitation = await selectOpenInvitations(db)
    .where("invitations.id", "=", invitationId)
    .where("invitations.emailedAt", "is", null)
    .executeTakeFirst();
  if (!invitation) return;

  const { email, businessName, ownerName, ownerEmail } = invitation;
  const mail = {
    id: eventId,
    to: email,
    replyTo: ownerEmail,
    subject: `Join ${businessName} on Doorstep`,
    text:
      `${ownerName} invited you to join ${businessName} on Doorstep, where you'll find your jobs, calendar and client chats.\n\n` +
      `To join, open the Doorstep app and sign in with ${email}.\n\n` +
      "If you weren't expecting this, you can ignore this e-mail.",
  };
  await applyPortTimeout(context, ports.mailer.sendMail(mail));

  await db
    .updateTable("invitations")
    .set({ emailedAt: ports.clock.getNow() })
    .where("id", "=", invitationId)
    .execute();
}
