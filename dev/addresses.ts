import { once } from "node:events";
import { createServer } from "node:net";
import { SetupError } from "./setup-error";

export interface Address {
  host: string;
  port: number;
  url: string;
}

export type DevAddresses = Record<"api" | "app" | "console", Address>;

export const LOOPBACK_HOST = "127.0.0.1";

async function readFreeAddress(
  host: string,
  portVariable: string,
  defaultPort: number,
): Promise<Address> {
  const port = Number(process.env[portVariable] ?? defaultPort);
  const probe = createServer();

  try {
    await once(probe.listen(port, host), "listening");
    await once(probe.close(), "close");
  } catch (error) {
    const isTaken =
      error instanceof Error && "code" in error && error.code === "EADDRINUSE";
    throw new SetupError(
      isTaken
        ? `Port ${port} is in use. Stop the program that uses it, or set ${portVariable} (in the environment or in .env) to a free port.`
        : `Cannot listen on ${host}:${port}. Check that ${portVariable} is a port number and that DEV_HOST, if set, is an address of this computer.`,
    );
  }

  return {
    host,
    port,
    url: `http://${host === LOOPBACK_HOST ? "localhost" : host}:${port}`,
  };
}

/** Reads the addresses from the environment and checks that each is free. DEV_HOST opens API and app to a phone. */
export async function readDevAddresses(): Promise<DevAddresses> {
  const host = process.env.DEV_HOST ?? LOOPBACK_HOST;

  return {
    api: await readFreeAddress(host, "PORT", 4000),
    app: await readFreeAddress(host, "APP_PORT", 8081),
    console: await readFreeAddress(LOOPBACK_HOST, "CONSOLE_PORT", 4001),
  };
}
