import { CENTER, LEAK_REPAIR_PRICES } from "../../factories/accounts";
import { buildClientCsv, buildPriceCsv } from "../../factories/csv";
import { getJanuaryTime } from "../../factories/requests";
import {
  ANY_OWNER,
  ANY_PROFESSIONAL,
  INVITEE,
  OWNER,
  OWNER_AND_ASSIGNEE,
} from "../callers";

function buildSettingsRequests() {
  const profile = { name: "Rivera and Daughters", bio: "Since 1998." };

  return {
    "POST /v1/business": {
      allowed: [...INVITEE, ...ANY_OWNER],
      refusalCode: "already_in_business",
      body: profile,
    },
    "PATCH /v1/business": {
      allowed: ANY_OWNER,
      body: {
        ...profile,
        trades: ["plumbing"],
        centerLat: CENTER.lat,
        centerLng: CENTER.lng,
      },
    },
    "POST /v1/business/complete-onboarding": { allowed: ANY_OWNER },
    "POST /v1/business/payout-account": { allowed: ANY_OWNER },
    "GET /v1/time-zones": { allowed: ANY_OWNER },
    "GET /v1/insights": { allowed: ANY_OWNER },
    "GET /v1/insights/missed-work": { allowed: ANY_OWNER },
  };
}

function buildPriceRequests({ priceItem }) {
  const [body] = LEAK_REPAIR_PRICES;
  const item = { allowed: OWNER, params: { id: priceItem.id } };

  return {
    "GET /v1/price-items": { allowed: ANY_PROFESSIONAL },
    "POST /v1/price-items": { allowed: ANY_OWNER, body },
    "PUT /v1/price-items/{id}": { ...item, body },
    "DELETE /v1/price-items/{id}": item,
  };
}

function buildCalendarRequests({ accounts, timeOff }) {
  const person = {
    allowed: OWNER_AND_ASSIGNEE,
    params: { id: accounts.assignee.id },
  };
  const monday = {
    start: getJanuaryTime("00:00"),
    end: getJanuaryTime("24:00"),
  };

  return {
    "GET /v1/users/{id}/availability": person,
    "PUT /v1/users/{id}/availability": {
      ...person,
      body: {
        bufferMinutes: 15,
        availability: [{ weekday: 1, startMinute: 480, endMinute: 1020 }],
      },
    },
    "GET /v1/users/{id}/time-off": person,
    "POST /v1/users/{id}/time-off": { ...person, body: monday },
    "DELETE /v1/time-off/{id}": {
      allowed: OWNER_AND_ASSIGNEE,
      params: { id: timeOff.id },
    },
    "GET /v1/calendar": { allowed: ANY_PROFESSIONAL, query: monday },
    "GET /v1/me/calendar-feed": { allowed: ANY_PROFESSIONAL },
    "POST /v1/me/calendar-feed": { allowed: ANY_PROFESSIONAL },
    "DELETE /v1/me/calendar-feed": { allowed: ANY_PROFESSIONAL },
  };
}

function buildTeamRequests(fixture) {
  const trades = ["plumbing"];
  const invitation = { allowed: OWNER, params: { id: fixture.invitation.id } };
  const member = {
    allowed: OWNER,
    params: { id: fixture.accounts.assignee.id },
  };

  return {
    "GET /v1/team": { allowed: ANY_OWNER },
    "POST /v1/team/invitations": {
      allowed: ANY_OWNER,
      body: { email: "apprentice@example.com", trades },
    },
    "POST /v1/team/invitations/{id}/resend": invitation,
    "DELETE /v1/team/invitations/{id}": invitation,
    "PATCH /v1/team/members/{id}": { ...member, body: { trades } },
    "DELETE /v1/team/members/{id}": member,
  };
}

function buildContactRequests(fixture) {
  const body = { name: "Noor Haddad", email: "noor@example.com" };
  const contact = { allowed: OWNER, params: { id: fixture.contact.id } };

  return {
    "GET /v1/contacts": { allowed: ANY_OWNER },
    "POST /v1/contacts": { allowed: ANY_OWNER, body },
    "GET /v1/contacts/{id}": contact,
    "PUT /v1/contacts/{id}": { ...contact, body },
    "GET /v1/contacts/{id}/jobs": contact,
    "DELETE /v1/contacts/{id}": {
      allowed: OWNER,
      params: { id: fixture.contactWithoutJobs.id },
    },
  };
}

function buildCsvRequests() {
  const prices = {
    allowed: ANY_OWNER,
    query: { trade: "plumbing" },
    file: buildPriceCsv(2),
  };
  const clients = { allowed: ANY_OWNER, file: buildClientCsv(2) };

  return {
    "POST /v1/imports/prices/preview": prices,
    "POST /v1/imports/prices": prices,
    "POST /v1/imports/clients/preview": clients,
    "POST /v1/imports/clients": clients,
    "GET /v1/exports/prices": { allowed: ANY_OWNER },
    "GET /v1/exports/clients": { allowed: ANY_OWNER },
    "GET /v1/exports/payments": { allowed: ANY_OWNER },
  };
}

export function buildBusinessRequests(fixture) {
  return {
    ...buildSettingsRequests(),
    ...buildPriceRequests(fixture),
    ...buildCalendarRequests(fixture),
    ...buildTeamRequests(fixture),
    ...buildContactRequests(fixture),
    ...buildCsvRequests(),
  };
}
