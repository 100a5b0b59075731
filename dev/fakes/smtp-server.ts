import type { Mail } from "@doorstep/server/ports/mailer";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Readable } from "node:stream";
import { SMTPServer } from "smtp-server";

export interface LocalSmtpServer {
  url: string;
  stop(): Promise<void>;
}

async function parseMail(stream: Readable, to: string): Promise<Mail> {
  const { subject = "", text = "", attachments } = await simpleParser(stream);

  return {
    to,
    subject,
    text,
    attachments: attachments.map(
      ({ filename = "attachment", contentType, content }) => ({
        filename,
        contentType,
        content,
      }),
    ),
  };
}

/** Accepts any mail on a free loopback port, and passes it to `receiveMail`. */
export async function startSmtpServer(
  receiveMail: (mail: Mail) => Promise<void>,
): Promise<LocalSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      const to = session.envelope.rcptTo.map(({ address }) => address).join();
      parseMail(stream, to)
        .then(receiveMail)
        .then(() => finish(), finish);
    },
  });
  const server = smtpServer.listen(0, "127.0.0.1");
  await once(server, "listening");

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
