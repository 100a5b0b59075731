import { fork } from "node:child_process";
import { once } from "node:events";
import { getProgramPath } from "./bundle-test-programs";

/**
 * Starts a further server process on the system's database, with the system's fakes
 * and with its clock fixed at the current test time. `kill()` ends it with SIGKILL.
 */
export async function startServerProcess(system) {
  const child = fork(getProgramPath("server-process-entry"), {
    serialization: "advanced",
  });
  const exit = once(child, "exit");
  // The callback swallows the error of sending to a process that has been killed.
  const sendMessage = (message) => child.send(message, () => {});

  function forwardCall({ callId, portName, methodName, args }) {
    system.ports[portName][methodName](...args).then(
      (result) => sendMessage({ callId, result }),
      (error) => sendMessage({ callId, error }),
    );
  }

  const url = await new Promise((resolve, reject) => {
    child.on("message", (message) =>
      message.url ? resolve(message.url) : forwardCall(message),
    );
    exit.then(([exitCode]) =>
      reject(new Error(`Server process exited with code ${exitCode}`)),
    );
    sendMessage({
      settings: system.settings,
      fileDirectory: system.fileDirectory,
      now: system.ports.clock.getNow(),
    });
  });

  return {
    url,
    async kill() {
      child.kill("SIGKILL");
      await exit;
    },
  };
}
