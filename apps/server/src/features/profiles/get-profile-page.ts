import { ApiError, getHttpStatus } from "@doorstep/contract/api-error";
import type { Context } from "../../platform/context";
import type { WebPage } from "../../platform/http/file-routes";
import { listReviews } from "./list-reviews";
import { renderNotFoundPage } from "./page/not-found-page";
import { renderProfilePage } from "./page/profile-page";
import { getPublicBusiness, getPublicProfile } from "./public-profile";

const REVIEWS_PER_PAGE = 10;

/** A browser shows the response, so an unknown `slug` or a malformed `cursor` yields a page and not JSON. */
export async function getProfilePage(
  context: Context,
  slug: string,
  cursor: string | undefined,
): Promise<WebPage> {
  try {
    const business = await getPublicBusiness(context.db, slug);
    const html = renderProfilePage({
      profile: await getPublicProfile(context, business),
      reviews: await listReviews(context.db, business.id, {
        cursor,
        limit: REVIEWS_PER_PAGE,
      }),
      isFirstPage: !cursor,
      locale: context.settings.locale,
      timeZone: business.timeZone,
    });

    return { status: 200, html };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;

    return { status: getHttpStatus(error.code), html: renderNotFoundPage() };
  }
}
