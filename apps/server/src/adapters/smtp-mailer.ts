import { createTransport } from "nodemailer";
import parseAddresses from "nodemailer/lib/addressparser";
import type { Mailer } from "../ports/mailer";

export function createSmtpMailer({
  smtpUrl,
  from,
}: {
  smtpUrl: string;
  /** "mail@example.com" or "Doorstep <mail@example.com>" */
  from: string;
}): Mailer {
  const transport = createTransport(smtpUrl);
  const [sender] = parseAddresses(from, { flatten: true });
  const senderDomain = sender?.address.split("@")[1];
  if (!sender || !senderDomain)
    throw new Error(`from must contain an e-mail address, but is "${from}"`);

  return {
    async sendMail({ id, fromName, ...mail }) {
      await transport.sendMail({
        ...mail,
        from: { name: fromName ?? sender.name, address: sender.address },
        messageId: id && `<${id}@${senderDomain}>`,
      });
    },
  };
}
