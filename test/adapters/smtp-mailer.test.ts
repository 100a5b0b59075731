import { createSmtpMailer } from "@doorstep/server/adapters/smtp-mailer";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";

/** Sends a mail to a loopback server and returns it parsed, with all its headers. */
async function deliverMail(fields) {
  let receivedMail;
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, _session, finish) {
      receivedMail = await simpleParser(stream);
      finish();
    },
  });
  const server = smtpServer.listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => smtpServer.close());

  const mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${server.address().port}`,
    from: "Doorstep <hello@doorstep.example>",
  });
  await mailer.sendMail({
    to: "dana@example.com",
    subject: "Booked",
    text: "Hello",
    ...fields,
  });

  return receivedMail;
}

test("fromName changes the sender's name and never its address", async () => {
  const fromName = 'Müller, "Pipes" <boss@example.com>';
  const mail = await deliverMail({ fromName });

  expect(mail.from.value).toEqual([
    { name: fromName, address: "hello@doorstep.example" },
  ]);
});

test("a line break in a name or subject adds no header", async () => {
  const text = "Pipes\r\nCc: other@example.com";
  const mail = await deliverMail({ fromName: text, subject: text });

  expect(mail.headers.has("cc")).toBe(false);
});

test("the id becomes the Message-ID", async () => {
  const mail = await deliverMail({ id: "4271" });

  expect(mail.messageId).toBe("<4271@doorstep.example>");
});

test("the unsubscribe header arrives intact", async () => {
  const url = `https://doorstep.example/v1/public/unsubscribe/${crypto.randomUUID()}`;
  const mail = await deliverMail({
    headers: { "List-Unsubscribe": `<${url}>` },
  });

  expect(mail.headers.get("list").unsubscribe.url).toBe(url);
});
