/** Runs in a child process. Calls to the ports are forwarded to the parent, whose fakes outlive a kill. */
import { startServer } from "@doorstep/server/start-server";
import { once } from "node:events";
import { createFakePorts } from "../../dev/fakes";

const [{ settings, fileDirectory, now }] = await once(process, "message");
const pendingCalls = new Map();

function callParent(portName, methodName, args) {
  const callId = crypto.randomUUID();
  process.send({ callId, portName, methodName, args });

  return new Promise((resolve, reject) =>
    pendingCalls.set(callId, { resolve, reject }),
  );
}

const ports = {
  ...createFakePorts(fileDirectory),
  clock: { getNow: () => now },
};
const FORWARDED_METHODS = {
  mailer: ["sendMail"],
  pushSender: ["sendPush"],
  imageInterpreter: ["interpretJob"],
  paymentProvider: [
    "linkAccount",
    "createPayment",
    "getStatus",
    "refundPayment",
  ],
};

for (const [portName, methodNames] of Object.entries(FORWARDED_METHODS)) {
  for (const methodName of methodNames)
    ports[portName][methodName] = (...args) =>
      callParent(portName, methodName, args);
}

process.on("message", ({ callId, result, error }) => {
  const { resolve, reject } = pendingCalls.get(callId);
  if (error) reject(error);
  else resolve(result);
});
process.on("disconnect", () => process.exit(1));

const server = await startServer(ports, settings);
process.send({ url: server.url });
