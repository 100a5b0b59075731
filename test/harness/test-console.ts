import { startConsole } from "../../dev/console/console-server";

/** Starts the homeowner console on the system's present ports, and lets its page call the API. */
export async function startTestConsole(system) {
  const homeownerConsole = await startConsole(
    {
      url: system.url,
      context: system.server.context,
      fakes: system.ports,
      advanceClock: (durationMs) =>
        system.setClock(system.ports.clock.getNow().getTime() + durationMs),
    },
    0,
  );
  system.settings.corsOrigins.push(homeownerConsole.url);

  return homeownerConsole;
}
