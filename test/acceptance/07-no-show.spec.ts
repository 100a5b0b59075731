import { createBookedJob } from "../factories/jobs";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { expect, getButton, test } from "../harness/browser";

test("a job booked at 10:00 and not started by 10:31 becomes a no-show and frees its slot", async ({
  system,
  openApp,
}) => {
  const { owner } = await createBookedJob(system, {
    interpretation: { estHours: 2 },
  });
  await system.setClock(getJanuaryTime("10:29"));
  const { offer } = await createOffer(system, { owner });
  const getFirstFreeStart = async () =>
    (await owner.get(`/v1/offers/${offer.id}/slots`)).slots[0].start;
  expect(await getFirstFreeStart()).toBe(getJanuaryTime("12:00"));

  await system.setClock(getJanuaryTime("10:31"));

  expect(await system.query("select status from jobs")).toEqual([
    { status: "no_show" },
  ]);
  expect(await getFirstFreeStart()).toBe(getJanuaryTime("11:00"));
  const page = await openApp(owner);
  await page.getByRole("tab", { name: "Done" }).click();
  await expect(getButton(page, /Leaking sink trap/)).toContainText("No-show");
});
