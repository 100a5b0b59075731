import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";
import { createBookedJob, getJob, performJobAction } from "../factories/jobs";
import { getJanuaryTime } from "../factories/requests";
import { getProgramPath } from "../harness/bundle-test-programs";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function runSupportCommand(...args) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [getProgramPath("support-command"), ...args],
    { env: { ...process.env, DATABASE_URL: system.database.url } },
  );

  return stdout;
}

async function createDispute() {
  const scenario = await createBookedJob(system);
  await system.setClock(getJanuaryTime("10:30"));
  await scenario.client.post(
    `/v1/client/jobs/${scenario.job.id}/dispute-no-show`,
  );
  const [flag] = await system.query("select id from support_flags");

  return { ...scenario, flag };
}

test("list shows an open flag with both sides' addresses", async () => {
  const { owner, client, job, flag } = await createDispute();

  expect(await runSupportCommand("list")).toBe(
    `${flag.id}  ${getJanuaryTime("10:30")}
  A client disputes a no-show
  Job:    ${job.id}
  Owner:  ${owner.email}
  Client: ${client.email}

Open flags: 1
`,
  );
});

test("a closed flag leaves the list", async () => {
  const { flag } = await createDispute();

  await runSupportCommand("close", flag.id);

  expect(await runSupportCommand("list")).toBe("Open flags: 0\n");
});

test("closing an unknown flag fails", async () => {
  await expect(
    runSupportCommand("close", crypto.randomUUID()),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("No open flag has the id"),
  });
});

test("an upheld no-show counts again, also after a second dispute", async () => {
  const { owner, client, job, flag } = await createDispute();

  await runSupportCommand("uphold", flag.id);
  await client.post(`/v1/client/jobs/${job.id}/dispute-no-show`);

  expect(await getJob(owner, job)).toMatchObject({ noShowMark: "counted" });
});

test("upholding a no-show that the professional has withdrawn adds no mark", async () => {
  const { owner, job, flag } = await createDispute();
  await performJobAction(owner, job, "correct_to_absent");

  await runSupportCommand("uphold", flag.id);

  expect(await getJob(owner, job)).toMatchObject({ noShowMark: null });
});
