import type { Page } from "@doorstep/contract/pagination";
import type { PublicProfile, Review } from "@doorstep/contract/profiles";

export interface ProfilePageData {
  profile: PublicProfile;
  reviews: Page<Review>;
  isFirstPage: boolean;
  /** BCP 47 tag for amounts and dates. */
  locale: string;
  timeZone: string;
}
