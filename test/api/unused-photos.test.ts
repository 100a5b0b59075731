import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { sendMessage } from "../factories/messages";
import { uploadPhoto } from "../factories/photos";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";
import { findTraces, listStoredFiles } from "../harness/stored-data";

const system = setUpSystem();

test("an unused upload stays for two days", async () => {
  const client = await createClient(system);
  const photo = await uploadPhoto(client);

  await system.advanceClock({ days: 2 });

  expect(await client.sendRequest("GET", photo.url)).toHaveProperty(
    "status",
    200,
  );
});

test("an unused upload is deleted with its files after three days", async () => {
  const photo = await uploadPhoto(await createClient(system));

  await system.advanceClock({ days: 3 });

  expect(await findTraces(system, [photo.id])).toEqual([]);
});

test("a logo is deleted within three days of its replacement", async () => {
  const owner = await createOwner(system);
  const oldLogo = await uploadPhoto(owner);
  await owner.patch("/v1/business", { logoPhotoId: oldLogo.id });
  await system.advanceClock({ days: 10 });

  await owner.patch("/v1/business", {
    logoPhotoId: (await uploadPhoto(owner)).id,
  });
  await system.advanceClock({ days: 3 });

  expect(await findTraces(system, [oldLogo.id])).toEqual([]);
});

test("the photos of requests, messages and profiles stay", async () => {
  const { owner, offer } = await createOffer(system);
  await sendMessage(system, owner, offer, "", {
    photoId: (await uploadPhoto(owner)).id,
  });
  await owner.patch("/v1/business", {
    logoPhotoId: (await uploadPhoto(owner)).id,
    coverPhotoId: (await uploadPhoto(owner)).id,
  });

  await system.advanceClock({ days: 10 });

  expect(await system.query("select id from photos")).toHaveLength(4);
  expect(listStoredFiles(system)).toHaveLength(8);
});
