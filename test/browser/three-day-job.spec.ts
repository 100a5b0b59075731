import { createOwner } from "../factories/accounts";
import { createBookedJob } from "../factories/jobs";
import { getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { addLineItem, requestPayment } from "./steps/bill";
import { chooseSlot } from "./steps/slots";

const trade = "general_contracting";

async function bookRemodel(system) {
  const owner = await createOwner(system, {
    name: "Rivera Remodeling",
    trades: [trade],
    prices: [
      {
        trade,
        jobType: "bathroom_remodel",
        unit: "job",
        minCents: 300000,
        maxCents: 420000,
        calloutFeeCents: 0,
      },
    ],
  });

  return createBookedJob(system, {
    owner,
    slotStart: getJanuaryTime("08:00"),
    description: "Replace the tub with a tiled shower.",
    interpretation: { trade, issue: "bathroom remodel", estHours: 27 },
  });
}

async function addFullDayVisit(page, day) {
  await getButton(page, "Add a visit").click();
  await chooseSlot(page, {
    day,
    time: "8:00 AM",
    confirmLabel: /^Add .*5:00\sPM$/,
  });
}

test("a contractor runs a three-day job to one invoice", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await bookRemodel(system);

  await system.setClock(getJanuaryTime("08:00"));
  const page = await openApp(owner, `/jobs/${job.id}`);
  await getButton(page, "Start").click();
  await addFullDayVisit(page, "Tomorrow");
  await addFullDayVisit(page, "Wed, Jan 13");
  await addLineItem(page, { label: "Tile and fittings", price: "1400" });

  await system.setClock(getJanuaryTime("17:00", 12));
  await page.goto("/");
  await page.getByRole("tab", { name: "In progress" }).click();
  await getButton(
    page,
    /Bathroom remodel.*Next visit: Tomorrow 8:00\sAM/,
  ).click();

  await system.setClock(getJanuaryTime("16:00", 13));
  await addLineItem(page, {
    label: "Day of labor",
    price: "800",
    quantity: "3",
  });
  await requestPayment(page);

  await expect(getText(page, /^(Invoice|Receipt) No\. 0*1$/)).toBeVisible();
  expect(await owner.get("/v1/payments")).toMatchObject({
    items: [{ amountCents: 380000 }],
  });
});
