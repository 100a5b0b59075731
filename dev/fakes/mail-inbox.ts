import type { Mail, Mailer } from "@doorstep/server/ports/mailer";
import { MessageLog } from "./message-log";

export class MailInbox extends MessageLog<Mail> implements Mailer {
  sendMail(mail: Mail): Promise<void> {
    this.addMessage(mail);

    return Promise.resolve();
  }

  listMessages(recipient: string): Mail[] {
    return this.messages.filter((mail) => mail.to === recipient);
  }

  /** Returns the latest sign-in code that was sent to `recipient`. */
  getSignInCode(recipient: string): string {
    const code = this.listMessages(recipient)
      .flatMap((mail) => /^\d{6}(?= is your)/.exec(mail.subject) ?? [])
      .at(-1);
    if (!code)
      throw new Error(`No sign-in code was sent to recipient ${recipient}`);

    return code;
  }
}
