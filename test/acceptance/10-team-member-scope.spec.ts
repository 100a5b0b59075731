import { createBookedJob } from "../factories/jobs";
import { createMember } from "../factories/members";
import { expect, getText, test } from "../harness/browser";

test("a member who opens a job assigned to someone else is denied access", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const member = await createMember(system, owner);

  const page = await openApp(member, `/jobs/${job.id}`);

  await expect(getText(page, "Access denied")).toBeVisible();
  await expect(page.getByText(job.addressText)).toHaveCount(0);
  await expect(member.get(`/v1/jobs/${job.id}`)).rejects.toMatchObject({
    status: 403,
  });
});
