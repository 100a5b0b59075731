import { noop } from "es-toolkit";
import { z } from "zod";
import { upholdNoShow } from "./features/jobs/uphold-no-show";
import {
  closeSupportFlag,
  listOpenSupportFlags,
} from "./features/support/support-flags";
import {
  createDatabase,
  createPool,
  type Database,
} from "./platform/database/connection";
import { runCommand } from "./production/run-command";
import { readDatabaseUrl } from "./production/settings";

const USAGE = "Usage: npm run support -- list | close FLAG_ID | uphold FLAG_ID";

const argumentsSchema = z.union([
  z.tuple([z.literal("list")]),
  z.tuple([z.enum(["close", "uphold"]), z.uuid()]),
]);

async function printOpenFlags(db: Database): Promise<void> {
  const flags = await listOpenSupportFlags(db);

  for (const flag of flags) {
    console.log(`${flag.id}  ${flag.createdAt.toISOString()}
  ${flag.description}
  Job:    ${flag.jobId}
  Owner:  ${flag.ownerEmail ?? "none"}
  Client: ${flag.clientEmail ?? "none"}
`);
  }
  console.log(`Open flags: ${flags.length}`);
}

async function closeFlag(db: Database, flagId: string): Promise<void> {
  const wasOpen = await closeSupportFlag(db, flagId, new Date());
  if (!wasOpen) throw new Error(`No open flag has the id ${flagId}`);

  console.log(`Closed flag ${flagId}`);
}

async function upholdFlag(db: Database, flagId: string): Promise<void> {
  const wasOpen = await upholdNoShow(db, flagId, new Date());
  if (!wasOpen) throw new Error(`No open no-show dispute has the id ${flagId}`);

  console.log(`Upheld the no-show and closed flag ${flagId}`);
}

async function runSupportCommand(): Promise<void> {
  const { data: args } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!args) throw new Error(USAGE);

  const db = createDatabase(createPool(readDatabaseUrl(process.env), noop));
  try {
    if (args[0] === "list") await printOpenFlags(db);
    else if (args[0] === "close") await closeFlag(db, args[1]);
    else await upholdFlag(db, args[1]);
  } finally {
    await db.destroy();
  }
}

await runCommand(runSupportCommand);
