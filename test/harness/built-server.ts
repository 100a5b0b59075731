import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { createTemporaryDatabase } from "../../dev/database";
import { MailInbox } from "../../dev/fakes/mail-inbox";
import { startSmtpServer } from "../../dev/fakes/smtp-server";
import { createApiClient } from "./api-client";

const runProcess = promisify(execFile);

/** The production build in a process of its own. Account factories accept it in place of a TestSystem. */
export class BuiltServer {
  /** All that the server has written to stdout and stderr. */
  output = "";
  ports = { mailer: new MailInbox() };

  async prepare() {
    // Inside the project, so that the bundle finds node_modules.
    await mkdir("dist", { recursive: true });
    this.directory = await mkdtemp(resolve("dist/test-"));
    await runProcess(process.execPath, [
      "--import",
      "tsx",
      "apps/server/build.ts",
      this.directory,
    ]);

    this.database = await createTemporaryDatabase();
    this.smtpServer = await startSmtpServer((mail) =>
      this.ports.mailer.sendMail(mail),
    );
  }

  writeFile(fileName, content) {
    return writeFile(join(this.directory, fileName), content);
  }

  #buildEnvironment(variables) {
    const { HOME, USER, PGUSER, PGPASSWORD } = process.env;

    return {
      HOME,
      USER,
      PGUSER,
      PGPASSWORD,
      DATABASE_URL: this.database.url,
      PORT: "0",
      PUBLIC_URL: "https://api.doorstep.example",
      SESSION_SECRET: crypto.randomUUID(),
      SMTP_URL: this.smtpServer.url,
      MAIL_FROM: "hello@doorstep.example",
      SUPPORT_EMAIL: "support@doorstep.example",
      FILE_DIRECTORY: "files",
      ...variables,
    };
  }

  /** Rejects with the exit code and the output when the server exits instead of starting. */
  async start(variables) {
    this.output = "";
    this.child = spawn(process.execPath, ["main.js"], {
      cwd: this.directory,
      env: this.#buildEnvironment(variables),
    });
    this.exit = once(this.child, "close");

    this.url = await new Promise((resolveUrl, reject) => {
      this.child.stderr.on("data", (data) => (this.output += data));
      this.child.stdout.on("data", (data) => {
        this.output += data;
        const match = /"url":"([^"]+)","msg":"Server started"/.exec(
          this.output,
        );
        if (match) resolveUrl(match[1]);
      });
      this.exit.then(([exitCode]) =>
        reject(new Error(`Exit code ${exitCode}: ${this.output}`)),
      );
    });
    this.anonymous = createApiClient(this.url);
  }

  /** Sends SIGTERM and resolves to the exit code. */
  async terminate() {
    this.child.kill("SIGTERM");
    const [exitCode] = await this.exit;

    return exitCode;
  }

  async cleanUp() {
    this.child?.kill("SIGKILL");
    await this.exit;
    await this.smtpServer.stop();
    await this.database.drop();
    await rm(this.directory, { recursive: true });
  }
}
