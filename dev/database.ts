import pg from "pg";
import { loadEnvironmentFile } from "./environment";
import { SetupError } from "./setup-error";

const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/doorstep_dev";
const URL_ADVICE =
  "set DATABASE_URL (in the environment or in .env) to postgres://USER:PASSWORD@HOST:PORT/doorstep_dev";
const CONNECTION_TIMEOUT_MS = 10_000;
const INSUFFICIENT_PRIVILEGE = "42501";

export function getDevDatabaseUrl(): string {
  loadEnvironmentFile();

  const databaseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
  if (!/^postgres(ql)?:\/\//.test(databaseUrl))
    throw new SetupError(
      `DATABASE_URL is not a PostgreSQL URL: ${URL_ADVICE}.`,
    );

  return databaseUrl;
}

/** Returns the URL of `databaseName` on the same server. Socket URLs have no host, so `URL` cannot parse them. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function describeConnectionFailure(
  { host, port, user = "" }: pg.Client,
  error: unknown,
): string {
  const isLoginRefused =
    error instanceof pg.DatabaseError || /password/i.test(String(error));

  return isLoginRefused
    ? `PostgreSQL at ${host}:${port} refused the login of user "${user}". To use a role that may create databases, ${URL_ADVICE}.`
    : `PostgreSQL is not reachable at ${host}:${port}. Start it, or ${URL_ADVICE}.`;
}

/** Runs `work` on a connection to the server's maintenance database. */
export async function runAsMaintenance<Result>(
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(getDevDatabaseUrl(), "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  try {
    await client.connect().catch((error: unknown) => {
      throw new SetupError(describeConnectionFailure(client, error), {
        cause: error,
      });
    });

    return await work(client);
  } finally {
    await client.end();
  }
}

async function createDatabase(
  client: pg.Client,
  name: string,
  templateName = "template0",
): Promise<void> {
  try {
    await client.query(
      `create database ${client.escapeIdentifier(name)} template ${templateName} encoding 'UTF8'`,
    );
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== INSUFFICIENT_PRIVILEGE
    )
      throw error;

    const role = client.escapeIdentifier(client.user ?? "");
    throw new SetupError(
      `PostgreSQL role ${role} may not create databases. As a superuser, run: ALTER ROLE ${role} CREATEDB;`,
    );
  }
}

/** Creates the development database if it is missing, and returns its object id. */
export function ensureDevDatabase(): Promise<number> {
  const name = new pg.Client(getDevDatabaseUrl()).database ?? "";

  return runAsMaintenance(async (client) => {
    const findDatabase = () =>
      client.query<{ oid: number }>(
        "select oid from pg_database where datname = $1",
        [name],
      );
    if ((await findDatabase()).rowCount === 0)
      await createDatabase(client, name);

    return Number((await findDatabase()).rows[0]?.oid);
  });
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates a database beside the development one, which it leaves alone. It is empty, or a copy of `templateName`. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<TemporaryDatabase> {
  const name = `doorstep_tmp_${crypto.randomUUID().replaceAll("-", "")}`;
  await runAsMaintenance((client) =>
    createDatabase(client, name, templateName),
  );

  return {
    name,
    url: replaceDatabaseName(getDevDatabaseUrl(), name),
    async drop() {
      await runAsMaintenance((client) =>
        client.query(`drop database ${name} with (force)`),
      );
    },
  };
}
