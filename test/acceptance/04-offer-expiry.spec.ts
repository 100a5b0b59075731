import { createOffer } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";

test("a pending offer becomes expired after 24 hours and leaves Offers", async ({
  system,
  openApp,
}) => {
  const { owner } = await createOffer(system);
  await system.advanceClock({ hours: 23, minutes: 59 });
  const page = await openApp(owner);
  await expect(getButton(page, /Leaking sink trap/)).toContainText(
    "Expires in 1 min",
  );

  await system.advanceClock({ minutes: 1 });
  await getButton(page, "Refresh").click();

  await expect(
    getText(page, "No offers yet — check your service area and availability."),
  ).toBeVisible();
  expect(await system.query("select status from offers")).toEqual([
    { status: "expired" },
  ]);
});
