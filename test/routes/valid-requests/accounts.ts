import { getChannelUrl } from "@doorstep/contract/channel-url";
import { CENTER } from "../../factories/accounts";
import {
  ANY_ACCOUNT,
  ANY_CLIENT,
  ANY_PROFESSIONAL,
  ANY_USER,
  CLIENT,
  INVITEE,
  JOB_PARTIES,
  OWNER_AND_ASSIGNEE,
} from "../callers";

/** The routes that professionals have under /v1 and clients under /v1/client. */
function buildOwnAccountRequests(prefix, allowed) {
  return {
    [`GET ${prefix}/me`]: { allowed },
    [`GET ${prefix}/me/data`]: { allowed },
    [`POST ${prefix}/me/deletion-request`]: { allowed },
    [`PUT ${prefix}/device`]: {
      allowed,
      body: { platform: "android", token: "device-token" },
    },
    [`GET ${prefix}/notifications`]: { allowed, query: { limit: 200 } },
    [`GET ${prefix}/notifications/unread-count`]: { allowed },
    [`POST ${prefix}/notifications/read`]: {
      allowed,
      body: { path: "/clients" },
    },
    [`GET ${prefix}/notification-settings`]: { allowed },
    [`PUT ${prefix}/notification-settings/{kind}`]: {
      allowed,
      params: { kind: "message" },
      body: { enabled: false },
    },
  };
}

function buildChatRequests({ jobs }, prefix, listCallers, threadMembers) {
  const thread = {
    allowed: threadMembers,
    params: { channelUrl: getChannelUrl(jobs.bookedJob.offerId) },
  };

  return {
    [`GET ${prefix}/chats`]: { allowed: listCallers },
    [`GET ${prefix}/chats/unread-count`]: { allowed: listCallers },
    [`GET ${prefix}/chats/{channelUrl}`]: thread,
    [`GET ${prefix}/chats/{channelUrl}/messages`]: thread,
  };
}

export function buildAccountRequests(fixture) {
  const invitation = {
    allowed: INVITEE,
    params: { id: fixture.invitation.id },
  };

  return {
    ...buildOwnAccountRequests("/v1", ANY_USER),
    ...buildOwnAccountRequests("/v1/client", ANY_CLIENT),
    ...buildChatRequests(fixture, "/v1", ANY_PROFESSIONAL, OWNER_AND_ASSIGNEE),
    ...buildChatRequests(fixture, "/v1/client", ANY_CLIENT, CLIENT),
    "POST /v1/auth/sign-out": { allowed: ANY_ACCOUNT },
    "PATCH /v1/me": { allowed: ANY_USER, body: { displayName: "Rosa" } },
    "PATCH /v1/client/me": { allowed: ANY_CLIENT, body: { firstName: "Maya" } },
    "GET /v1/me/deletion-preview": { allowed: ANY_USER },
    "GET /v1/me/invitations": { allowed: ANY_USER },
    "POST /v1/me/invitations/{id}/accept": {
      ...invitation,
      body: { displayName: "Sam" },
    },
    "POST /v1/me/invitations/{id}/decline": invitation,
    "POST /v1/photos": { allowed: ANY_ACCOUNT, file: fixture.image },
    "GET /v1/photos/{id}": {
      allowed: JOB_PARTIES,
      params: { id: fixture.chatPhoto.id },
    },
    "POST /v1/places/lookup": {
      allowed: ANY_ACCOUNT,
      body: CENTER,
      alternativeBody: { postcode: "10001" },
    },
  };
}
