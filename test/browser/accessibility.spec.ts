import AxeBuilder from "@axe-core/playwright";
import { getChannelUrl } from "@doorstep/contract/channel-url";
import { readdirSync } from "node:fs";
import { signInUser } from "../factories/accounts";
import { createFullHistory } from "../factories/full-history";
import { expect, test } from "../harness/browser";

const ROUTE_DIRECTORY = "apps/mobile/src/app";

/** Returns the path of every route file, such as "/jobs/[id]", so that a new screen needs no new test. */
function listRoutes() {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, "")}`);
}

/** Navigates as the browser's history buttons do, which avoids a page load for each screen. */
function openPath(page, path) {
  return page.evaluate((url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));

    return new Promise(requestAnimationFrame);
  }, path);
}

async function listSeriousViolations(page) {
  await page.getByRole("heading").first().waitFor();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(
    0,
  );

  // Legacy mode opens no second page, and differs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();

  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test("axe finds no serious violation on any screen", async ({
  system,
  openApp,
}) => {
  test.slow();
  const { owner, member, offer, job } = await createFullHistory(system);
  const { items: openOffers } = await owner.get("/v1/offers");
  const parameterByRoute = {
    "/offers/[id]": openOffers[0].id,
    "/jobs/[id]": job.id,
    "/clients/[id]": job.contactId,
    "/team/[id]": member.id,
    "/chat/[channelUrl]": getChannelUrl(offer.id),
  };
  const ownerPage = await openApp(owner);
  const pageByRoute = {
    "/sign-in": await openApp(null),
    "/onboarding": await openApp(await signInUser(system)),
  };

  for (const route of listRoutes()) {
    const page = pageByRoute[route] ?? ownerPage;
    const path = route.replace(/\[\w+\]/, parameterByRoute[route]);
    await openPath(page, path);

    expect.soft(await listSeriousViolations(page), route).toEqual([]);
    await expect(page).toHaveURL(path);
  }
});
