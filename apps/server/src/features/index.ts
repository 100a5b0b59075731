import type { Feature } from "../platform/feature";
import { accountsFeature } from "./accounts";
import { businessesFeature } from "./businesses";
import { calendarFeature } from "./calendar";
import { chatFeature } from "./chat";
import { clientEmailsFeature } from "./client-emails";
import { clientsFeature } from "./clients";
import { contactsFeature } from "./contacts";
import { csvFeature } from "./csv";
import { deletionFeature } from "./deletion";
import { healthFeature } from "./health";
import { insightsFeature } from "./insights";
import { invoicesFeature } from "./invoices";
import { jobsFeature } from "./jobs";
import { liveFeature } from "./live";
import { matchingFeature } from "./matching";
import { mediaFeature } from "./media";
import { notificationsFeature } from "./notifications";
import { offersFeature } from "./offers";
import { ownJobsFeature } from "./own-jobs";
import { paymentsFeature } from "./payments";
import { placesFeature } from "./places";
import { pricesFeature } from "./prices";
import { profilesFeature } from "./profiles";
import { ratingsFeature } from "./ratings";
import { remindersFeature } from "./reminders";
import { requestsFeature } from "./requests";
import { scheduleFeature } from "./schedule";
import { supportFeature } from "./support";
import { teamsFeature } from "./teams";
import { visitsFeature } from "./visits";

/** Deadline processors run in this order. */
export const FEATURES: readonly Feature[] = [
  accountsFeature,
  clientsFeature,
  mediaFeature,
  placesFeature,
  businessesFeature,
  requestsFeature,
  pricesFeature,
  scheduleFeature,
  matchingFeature,
  supportFeature,
  jobsFeature,
  offersFeature,
  paymentsFeature,
  ratingsFeature,
  remindersFeature,
  visitsFeature,
  contactsFeature,
  calendarFeature,
  teamsFeature,
  ownJobsFeature,
  invoicesFeature,
  chatFeature,
  profilesFeature,
  insightsFeature,
  csvFeature,
  notificationsFeature,
  clientEmailsFeature,
  liveFeature,
  deletionFeature,
  healthFeature,
];
