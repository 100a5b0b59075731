import { expect, test, vi } from "vitest";
import { createOwner, signInUser } from "../factories/accounts";
import {
  acceptInvitation,
  createMember,
  sendInvitation,
} from "../factories/members";
import { retryFailedTasks } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem({ logLevel: "silent" });

async function createInvitedUser() {
  const owner = await createOwner(system);
  const invitation = await sendInvitation(system, owner);

  return {
    owner,
    invitation,
    user: await signInUser(system, invitation.email),
  };
}

test("an invitation is e-mailed to the normalized address", async () => {
  const owner = await createOwner(system);

  await sendInvitation(system, owner, { email: " Sam@Example.com " });

  expect(system.ports.mailer.listMessages("sam@example.com")).toMatchObject([
    { subject: "Join Rivera Plumbing on Doorstep", replyTo: owner.email },
  ]);
});

test("accepting makes the user a member with the invitation's trades", async () => {
  const { owner, invitation, user } = await createInvitedUser();

  await acceptInvitation(user, invitation, "Sam Okafor");

  expect(await owner.get("/v1/team")).toEqual({
    members: [
      {
        id: user.id,
        email: user.email,
        displayName: "Sam Okafor",
        trades: ["plumbing"],
      },
    ],
    invitations: [],
  });
});

test("one address gets at most three invitation e-mails a day", async () => {
  const owner = await createOwner(system);
  const invitation = await sendInvitation(system, owner);
  const resendPath = `/v1/team/invitations/${invitation.id}/resend`;
  for (let resendCount = 0; resendCount < 2; resendCount++) {
    await owner.post(resendPath);
    await system.waitForTasks();
  }

  await expect(owner.post(resendPath)).rejects.toMatchObject({
    code: "rate_limited",
  });
  expect(system.ports.mailer.listMessages(invitation.email)).toHaveLength(3);
});

test("a withdrawn invitation cannot be accepted", async () => {
  const { owner, invitation, user } = await createInvitedUser();

  await owner.delete(`/v1/team/invitations/${invitation.id}`);

  await expect(acceptInvitation(user, invitation)).rejects.toMatchObject({
    code: "not_found",
  });
});

test("a declined invitation is gone for both sides", async () => {
  const { owner, invitation, user } = await createInvitedUser();

  await user.post(`/v1/me/invitations/${invitation.id}/decline`);

  expect((await user.get("/v1/me/invitations")).items).toEqual([]);
  expect((await owner.get("/v1/team")).invitations).toEqual([]);
});

test("another address cannot accept the invitation", async () => {
  const { invitation } = await createInvitedUser();

  await expect(
    acceptInvitation(await signInUser(system), invitation),
  ).rejects.toMatchObject({ code: "not_found" });
});

test("a current member cannot be invited again", async () => {
  const owner = await createOwner(system);
  const { email } = await createMember(system, owner);

  await expect(sendInvitation(system, owner, { email })).rejects.toMatchObject({
    code: "already_in_team",
    field: "email",
  });
});

test("the owner of an onboarded business cannot join another", async () => {
  const otherOwner = await createOwner(system, { hasPayouts: false });
  const invitation = await sendInvitation(system, await createOwner(system), {
    email: otherOwner.email,
  });

  await expect(acceptInvitation(otherOwner, invitation)).rejects.toMatchObject({
    code: "already_in_business",
  });
});

test("a user who began Onboarding can still join", async () => {
  const { owner, invitation, user } = await createInvitedUser();
  await user.post("/v1/business", { name: "Okafor Plumbing" });

  const account = await acceptInvitation(user, invitation);

  expect(account).toMatchObject({
    user: { role: "member" },
    business: { id: owner.business.id },
  });
});

test("of two invitations accepted at once, one succeeds", async () => {
  const { invitation, user } = await createInvitedUser();
  const otherInvitation = await sendInvitation(
    system,
    await createOwner(system),
    { email: user.email },
  );

  const results = await Promise.allSettled([
    acceptInvitation(user, invitation),
    acceptInvitation(user, otherInvitation),
  ]);

  expect(results.map(({ reason }) => reason?.code ?? "joined").sort()).toEqual([
    "already_in_business",
    "joined",
  ]);
});

test("a retried invitation e-mail keeps its message id", async () => {
  const owner = await createOwner(system);
  const sendMail = vi
    .spyOn(system.ports.mailer, "sendMail")
    .mockRejectedValueOnce(new Error("SMTP timed out"));

  await owner.post("/v1/team/invitations", {
    email: "sam@example.com",
    trades: ["plumbing"],
  });
  await retryFailedTasks(system);

  const [firstId, secondId] = sendMail.mock.calls.map(([mail]) => mail.id);
  expect(firstId).toBeDefined();
  expect(secondId).toBe(firstId);
});
