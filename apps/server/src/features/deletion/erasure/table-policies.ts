import { sql } from "kysely";
import type { Row } from "../../../platform/database/rows";
import type { DB } from "../../../platform/database/tables.generated";
import {
  buildGridCoordinate,
  buildJobTypeLabel,
} from "./replacement-expressions";
import type { TablePolicy } from "./table-policy";

const ERASED_WITH_ACCOUNT = {
  treatment: "erased",
  match: { accountId: "accountIds" },
} as const;

const ERASED_WITH_USER = {
  treatment: "erased",
  match: { userId: "accountIds" },
} as const;

const ERASED_WITH_BUSINESS = {
  treatment: "erased",
  match: { businessId: "ownedBusinessIds" },
} as const;

const NOT_PERSONAL = {
  treatment: "kept",
  reason: "Holds only ids, times, states and amounts.",
} as const;

/** What erasure does to each table. Policies are applied in this order, which follows the lock order. */
export const TABLE_POLICIES: { [Table in keyof DB]: TablePolicy<Row<Table>> } =
  {
    businesses: {
      treatment: "anonymized",
      match: { id: "ownedBusinessIds" },
      replacements: {
        name: "Closed business",
        slug: sql`id::text`,
        bio: "",
        logoPhotoId: null,
        coverPhotoId: null,
        brandColor: sql`default`,
        trades: [],
        centerLat: null,
        centerLng: null,
        placeName: null,
        payoutAccountId: null,
        payoutsEnabled: false,
      },
    },
    jobRequests: {
      treatment: "anonymized",
      match: { clientId: "accountIds" },
      replacements: {
        description: "",
        aiIssue: buildJobTypeLabel(sql`coalesce(job_types[1], 'general_work')`),
        photoIds: [],
        addressText: "",
        addressLat: buildGridCoordinate("addressLat"),
        addressLng: buildGridCoordinate("addressLng"),
        hasExactLocation: false,
        cardToken: null,
      },
    },

    // `email` stays in these two tables until `completeDeletions`, so that sign-in is refused until then.
    users: {
      treatment: "anonymized",
      match: { id: "accountIds" },
      replacements: {
        displayName: "Former team member",
        businessId: null,
        trades: [],
      },
    },
    clients: {
      treatment: "anonymized",
      match: { id: "accountIds" },
      replacements: { firstName: "Former client" },
    },

    offers: {
      treatment: "anonymized",
      match: { id: "offerIds", businessId: "ownedBusinessIds" },
      replacements: { declineReason: null },
    },
    jobSeries: {
      treatment: "erased",
      match: { contactClientId: "accountIds", businessId: "ownedBusinessIds" },
    },
    contacts: {
      treatment: "erased",
      match: { clientId: "accountIds", businessId: "ownedBusinessIds" },
    },
    jobs: {
      treatment: "anonymized",
      match: { id: "anonymizedJobIds" },
      replacements: {
        title: buildJobTypeLabel(sql.ref("jobType")),
        description: "",
        photoIds: [],
        clientName: "Former client",
        distanceKm: null,
        addressText: "",
        addressLat: null,
        addressLng: null,
      },
    },
    lineItems: {
      treatment: "anonymized",
      match: { jobId: "jobIds" },
      replacements: {
        label: sql`case when unit_cents < 0 then 'Discount' else 'Work and materials' end`,
      },
    },
    payments: {
      treatment: "anonymized",
      match: { jobId: "jobIds" },
      replacements: {
        cardToken: null,
        clientActionUrl: null,
        failureReason: null,
      },
    },
    jobCards: { treatment: "erased", match: { jobId: "jobIds" } },

    // Stars stay, so that the other party's average does not change.
    ratings: {
      treatment: "anonymized",
      match: { id: "givenRatingIds", jobId: "jobIds" },
      replacements: { comment: null },
    },
    ratingTotals: { treatment: "erased", match: { subjectId: "ratedIds" } },

    messages: { treatment: "erased", match: { senderId: "accountIds" } },
    // Other people's notifications quote names, job titles and messages.
    notifications: {
      treatment: "erased",
      match: {
        accountId: "accountIds",
        jobId: "jobIds",
        sourceId: "notificationSourceIds",
      },
    },
    invitations: {
      treatment: "erased",
      match: { email: "userEmails", businessId: "ownedBusinessIds" },
    },
    interpretations: { treatment: "erased", match: { clientId: "accountIds" } },

    chatReadStates: ERASED_WITH_ACCOUNT,
    devices: ERASED_WITH_ACCOUNT,
    mutedNotificationKinds: ERASED_WITH_ACCOUNT,
    photos: ERASED_WITH_ACCOUNT,
    sessions: ERASED_WITH_ACCOUNT,

    calendarFeeds: ERASED_WITH_USER,
    timeOff: ERASED_WITH_USER,
    weeklyHours: ERASED_WITH_USER,

    emailQuotas: ERASED_WITH_BUSINESS,
    emailRecipients: ERASED_WITH_BUSINESS,
    priceItems: ERASED_WITH_BUSINESS,
    serviceAreas: ERASED_WITH_BUSINESS,

    approvals: NOT_PERSONAL,
    chatThreads: NOT_PERSONAL,
    clientEmails: NOT_PERSONAL,
    deletionRequests: NOT_PERSONAL,
    invoiceCounters: NOT_PERSONAL,
    jobEvents: NOT_PERSONAL,
    paymentAttempts: NOT_PERSONAL,
    reservations: NOT_PERSONAL,
    supportFlags: NOT_PERSONAL,
    unreservedVisits: NOT_PERSONAL,

    discardedPhotos: {
      treatment: "kept",
      reason: "A row is deleted together with its photo's files.",
    },
    rateLimits: {
      treatment: "kept",
      reason: "Keys are keyed hashes, and a row expires within a day.",
    },
    signInCodes: {
      treatment: "kept",
      reason: "A row expires within minutes.",
    },
  };
