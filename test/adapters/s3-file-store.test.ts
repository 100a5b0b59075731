import { createS3FileStore } from "@doorstep/server/adapters/s3-file-store";
import { expect, onTestFinished, test } from "vitest";
import { startRecordingServer } from "../harness/recording-server";

const CONTENT = Buffer.from([0xff, 0xd8, 0x00, 0x80]);

async function setUpStore(status, body = "") {
  const s3 = await startRecordingServer();
  onTestFinished(() => s3.stop());
  s3.response = { status, body };
  const settings = {
    bucketUrl: `http://${s3.host}/doorstep`,
    region: "eu-west-1",
    accessKeyId: "test-key",
    secretAccessKey: "test-secret",
  };

  return { s3, store: createS3FileStore(settings, 10_000) };
}

function buildErrorBody(code) {
  return `<Error><Code>${code}</Code></Error>`;
}

test("a write is a signed PUT of the unchanged bytes", async () => {
  const { s3, store } = await setUpStore(200);

  await store.writeFile("photos/a b.jpg", CONTENT);

  expect(s3.requests).toMatchObject([
    { method: "PUT", url: "/doorstep/photos/a%20b.jpg", body: CONTENT },
  ]);
  expect(s3.requests[0].headers.authorization).toMatch(
    /^AWS4-HMAC-SHA256 Credential=test-key\/\d{8}\/eu-west-1\/s3\//,
  );
});

test("a read returns the unchanged bytes", async () => {
  const { store } = await setUpStore(200, CONTENT);

  expect(await store.readFile("a.jpg")).toEqual(CONTENT);
});

test("a missing key reads as null", async () => {
  const { store } = await setUpStore(404, buildErrorBody("NoSuchKey"));

  expect(await store.readFile("a.jpg")).toBeNull();
});

test("a missing bucket is a failure and not a missing file", async () => {
  const { store } = await setUpStore(404, buildErrorBody("NoSuchBucket"));

  await expect(store.readFile("a.jpg")).rejects.toThrow("404: NoSuchBucket");
});

test("a denied deletion rejects", async () => {
  const { store } = await setUpStore(403, buildErrorBody("AccessDenied"));

  await expect(store.deleteFile("a.jpg")).rejects.toThrow(
    "S3 DELETE failed with status 403: AccessDenied",
  );
});
