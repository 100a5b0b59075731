import extensionsAndDomains from "./0001-extensions-and-domains";
import photos from "./0002-photos";
import businesses from "./0003-businesses";
import prices from "./0004-prices";
import accounts from "./0005-accounts";
import invitations from "./0006-invitations";
import requests from "./0007-requests";
import offers from "./0008-offers";
import contacts from "./0009-contacts";
import jobSeries from "./0010-job-series";
import jobs from "./0011-jobs";
import supportFlags from "./0012-support-flags";
import schedule from "./0013-schedule";
import calendarFeeds from "./0014-calendar-feeds";
import payments from "./0015-payments";
import ratings from "./0016-ratings";
import chat from "./0017-chat";
import notifications from "./0018-notifications";
import clientEmails from "./0019-client-emails";
import deletionRequests from "./0020-deletion-requests";

/** SQL by migration name. Migrations run in name order. */
export const MIGRATIONS: Record<string, string> = {
  "0001-extensions-and-domains": extensionsAndDomains,
  "0002-photos": photos,
  "0003-businesses": businesses,
  "0004-prices": prices,
  "0005-accounts": accounts,
  "0006-invitations": invitations,
  "0007-requests": requests,
  "0008-offers": offers,
  "0009-contacts": contacts,
  "0010-job-series": jobSeries,
  "0011-jobs": jobs,
  "0012-support-flags": supportFlags,
  "0013-schedule": schedule,
  "0014-calendar-feeds": calendarFeeds,
  "0015-payments": payments,
  "0016-ratings": ratings,
  "0017-chat": chat,
  "0018-notifications": notifications,
  "0019-client-emails": clientEmails,
  "0020-deletion-requests": deletionRequests,
};
