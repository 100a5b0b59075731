import { getHttpStatus } from "@doorstep/contract/api-error";
import { readFileSync } from "node:fs";
import { format } from "node:util";
import { expect, test } from "vitest";
import { WebSocket } from "ws";
import { createOwner } from "../factories/accounts";
import { addLineItem, performJobAction } from "../factories/jobs";
import { createImage } from "../factories/photos";
import { rateClient } from "../factories/ratings";
import { getJanuaryTime, listOffers } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { connectSocket } from "../harness/socket-client";

const system = setUpSystem();
const markdown = readDocument("client-api.md");

function readDocument(filename) {
  return readFileSync(
    new URL(`../../docs/${filename}`, import.meta.url),
    "utf8",
  );
}

function joinCodeBlocks(language) {
  return [...markdown.matchAll(/^```(\w+)\n(.*?)^```$/gms)]
    .filter(([, blockLanguage]) => blockLanguage === language)
    .map(([, , content]) => content)
    .join("");
}

/** Runs the page's `js` blocks as one program, and returns what it prints. */
async function runExample() {
  let output = "";
  const inputs = {
    apiUrl: system.url,
    photoBlob: new Blob([await createImage().jpeg().toBuffer()]),
    askForCode: (email) => system.ports.mailer.getSignInCode(email),
    console: { log: (...values) => (output += `${format(...values)}\n`) },
    // Node 20 has no global WebSocket.
    WebSocket,
  };
  const runProgram = new Function(
    ...Object.keys(inputs),
    `"use strict"; return (async () => { ${joinCodeBlocks("js")} })();`,
  );

  await runProgram(...Object.values(inputs));

  return output;
}

/** Takes each of the plumber's steps once the example's preceding step shows on `socket`. */
async function runOwnerSteps(owner, socket) {
  await socket.waitForFrame(({ changes }) =>
    changes?.some(({ topic }) => topic === "request"),
  );
  const [offer] = await listOffers(owner);
  const job = await owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
  });

  await socket.waitForFrame(
    ({ message }) => message?.sender?.side === "client",
  );
  await performJobAction(owner, job, "start");
  await addLineItem(owner, job, { unitCents: 32000 });
  await owner.post(`/v1/jobs/${job.id}/complete`);

  await socket.waitForFrame(
    ({ message }) => message?.jobEvent?.type === "paid",
  );
  await rateClient(owner, job, { stars: 4 });
}

test("the worked example prints the output that the page shows", async () => {
  const owner = await createOwner(system);
  const socket = await connectSocket(system, owner);

  const [output] = await Promise.all([
    runExample(),
    runOwnerSteps(owner, socket),
  ]);

  expect(output).toBe(joinCodeBlocks("text"));
});

test("each route that the page names is in the OpenAPI document", () => {
  const { paths } = JSON.parse(readDocument("openapi.json"));

  expect.hasAssertions();
  for (const [, method, path] of markdown.matchAll(/`([A-Z]+) (\/v1\/\S+?)`/g))
    expect(
      paths[path]?.[method.toLowerCase()],
      `${method} ${path}`,
    ).toBeDefined();
});

test("each error code has the status that the page gives", () => {
  expect.hasAssertions();
  for (const [, status, cell] of markdown.matchAll(
    /^\| (\d{3}) +\|(.*?)\|/gm,
  )) {
    for (const code of cell.match(/\w+/g))
      expect(getHttpStatus(code), code).toBe(Number(status));
  }
});
