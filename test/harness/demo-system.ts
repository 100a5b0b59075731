import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "@doorstep/server/start-server";
import { createTemporaryDatabase } from "../../dev/database";
import { prepareDemoData } from "../../dev/demo";
import { createFakePorts } from "../../dev/fakes";
import { AdjustableClock } from "../../dev/fakes/adjustable-clock";
import { createDevSettings } from "../../dev/settings";
import { createApiClient } from "./api-client";

/** A database that is started and restarted as `npm run dev` does it. The account factories accept it as `system`. */
export class DemoSystem {
  async create() {
    this.database = await createTemporaryDatabase();
    this.fileDirectory = await mkdtemp(join(tmpdir(), "doorstep-files-"));
  }

  async restart(time) {
    const { fileDirectory } = this;
    const databaseUrl = this.database.url;
    await this.server?.stop();
    this.server = null;

    this.report = await prepareDemoData({
      databaseUrl,
      fileDirectory,
      now: new Date(time),
    });

    this.ports = {
      ...createFakePorts(fileDirectory),
      clock: new AdjustableClock(() => Date.parse(time)),
    };
    this.server = await startServer(this.ports, createDevSettings(databaseUrl));
    this.url = this.server.url;
    this.anonymous = createApiClient(this.url);
    await this.server.processDeadlines();
  }

  async destroy() {
    await this.server?.stop();
    await this.database.drop();
    await rm(this.fileDirectory, { recursive: true, force: true });
  }
}
