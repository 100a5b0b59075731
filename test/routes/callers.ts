/** Groups of callers, by their names in `getCallers`. A valid request is sent by a group's first caller. */
export const OWNER = ["owner"];
export const OWNER_AND_ASSIGNEE = ["owner", "assignee"];
export const CLIENT = ["client"];
export const INVITEE = ["invitee"];
export const JOB_PARTIES = [...CLIENT, ...OWNER_AND_ASSIGNEE];

export const ANY_CLIENT = ["client", "otherClient"];
export const ANY_OWNER = ["owner", "otherOwner"];
export const ANY_PROFESSIONAL = [...ANY_OWNER, "assignee", "unassignedMember"];
export const ANY_USER = [...ANY_PROFESSIONAL, ...INVITEE];
export const ANY_ACCOUNT = [...ANY_USER, ...ANY_CLIENT];
export const SIGNED_OUT = ["anonymous", "removedMember"];
export const ANYONE = [...SIGNED_OUT, ...ANY_ACCOUNT];

export function getCallers(system, fixture, otherFixture) {
  return {
    ...fixture.accounts,
    anonymous: system.anonymous,
    otherOwner: otherFixture.accounts.owner,
    otherClient: otherFixture.accounts.client,
  };
}
