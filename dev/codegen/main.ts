import { startServer } from "@doorstep/server/start-server";
import { writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { createTemporaryDatabase } from "../database";
import { createFakePorts } from "../fakes";
import { createDevSettings } from "../settings";
import { generateFiles } from "./generated-files";

const database = await createTemporaryDatabase();

try {
  const server = await startServer(
    createFakePorts(tmpdir()),
    createDevSettings(database.url),
  );
  const files = await generateFiles(server).finally(() => server.stop());

  for (const [path, content] of Object.entries(files))
    await writeFile(path, content);
} finally {
  await database.drop();
}
