import { generateEmail, signInUser } from "./accounts";

/** Resolves once the invitation's e-mail has been sent. */
export async function sendInvitation(
  system,
  owner,
  { email = generateEmail("member"), trades = ["plumbing"] } = {},
) {
  const invitation = await owner.post("/v1/team/invitations", {
    email,
    trades,
  });
  await system.waitForTasks();

  return invitation;
}

export function acceptInvitation(user, invitation, displayName = "Sam Okafor") {
  return user.post(`/v1/me/invitations/${invitation.id}/accept`, {
    displayName,
  });
}

export async function createMember(
  system,
  owner,
  { email, displayName, trades } = {},
) {
  const invitation = await sendInvitation(system, owner, { email, trades });
  const member = await signInUser(system, invitation.email);
  await acceptInvitation(member, invitation, displayName);

  return member;
}
