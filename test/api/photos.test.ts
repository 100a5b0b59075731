import sharp from "sharp";
import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createImage, uploadPhoto } from "../factories/photos";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function fetchMetadata(account, url) {
  const response = await account.sendRequest("GET", url);

  return sharp(await response.arrayBuffer()).metadata();
}

test("a photo stored sideways with EXIF orientation 6 is served upright", async () => {
  const client = await createClient(system);
  const content = await createImage({ width: 1800, height: 1200 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const photo = await client.uploadFile("/v1/photos", content);

  expect(await fetchMetadata(client, photo.url)).toMatchObject({
    width: 1067,
    height: 1600,
  });
  expect(
    await fetchMetadata(client, `${photo.url}?size=thumbnail`),
  ).toMatchObject({ width: 267, height: 400 });
});

test("an offer's photo carries no GPS tags", async () => {
  const client = await createClient(system);
  const content = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "40/1 45/1 0/1" } })
    .jpeg()
    .toBuffer();
  const photo = await client.uploadFile("/v1/photos", content);
  const { owner, offer } = await createOffer(system, {
    client,
    photoIds: [photo.id],
  });

  expect((await sharp(content).metadata()).exif).toBeDefined();
  expect(
    (await fetchMetadata(owner, offer.jobRequest.photoUrls[0])).exif,
  ).toBeUndefined();
});

test("HEIC bytes named sink.jpg are rejected with the accepted formats", async () => {
  const client = await createClient(system);
  const content = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

  await expect(
    client.uploadFile("/v1/photos", content, "sink.jpg"),
  ).rejects.toMatchObject({
    message: "HEIC photos can't be read. Use JPEG, PNG or WebP.",
  });
});

test.each([
  ["an empty file", async () => ""],
  ["text", async () => "not a photo"],
  [
    "an SVG image",
    async () =>
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  [
    "a truncated JPEG",
    async () =>
      (
        await createImage({ width: 900, height: 900 }).jpeg().toBuffer()
      ).subarray(0, 1000),
  ],
])("%s is rejected", async (_name, createContent) => {
  const client = await createClient(system);

  await expect(
    client.uploadFile("/v1/photos", await createContent(), "sink.jpg"),
  ).rejects.toMatchObject({ code: "photo_unsupported" });
});

test("a business without an offer cannot fetch the request's photo", async () => {
  const { offer } = await createOffer(system);
  const electrician = await createOwner(system, { trades: ["electrical"] });

  await expect(
    electrician.get(offer.jobRequest.photoUrls[0]),
  ).rejects.toMatchObject({ status: 403 });
});

test("a photo is public only once it is a logo", async () => {
  const owner = await createOwner(system);
  const photo = await uploadPhoto(owner);
  await expect(
    system.anonymous.get(`/v1/public/photos/${photo.id}`),
  ).rejects.toMatchObject({ status: 404 });

  const { business } = await owner.patch("/v1/business", {
    logoPhotoId: photo.id,
  });

  expect(await fetchMetadata(system.anonymous, business.logoUrl)).toMatchObject(
    { format: "jpeg" },
  );
});

test("a client's photo cannot be made a logo", async () => {
  const owner = await createOwner(system);
  const photo = await uploadPhoto(await createClient(system));

  await expect(
    owner.patch("/v1/business", { logoPhotoId: photo.id }),
  ).rejects.toMatchObject({ code: "photo_unknown" });
});
