import { createSmtpMailer } from "@doorstep/server/adapters/smtp-mailer";
import { expect, onTestFinished, test } from "vitest";
import { startSmtpServer } from "../../dev/fakes/smtp-server";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("a code that was delivered over SMTP signs in", async () => {
  const inbox = system.ports.mailer;
  const smtpServer = await startSmtpServer((mail) => inbox.sendMail(mail));
  onTestFinished(() => smtpServer.stop());
  system.ports.mailer = createSmtpMailer({
    smtpUrl: smtpServer.url,
    from: "Doorstep <hello@doorstep.example>",
  });
  const email = "pat@example.com";

  await system.anonymous.post("/v1/auth/request-code", { email });

  await expect(
    system.anonymous.post("/v1/auth/verify", {
      email,
      code: inbox.getSignInCode(email),
    }),
  ).resolves.toHaveProperty("token");
});
