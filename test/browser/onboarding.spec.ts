import sharp from "sharp";
import { createOwner, signInUser } from "../factories/accounts";
import { createImage } from "../factories/photos";
import { expect, getButton, getText, test } from "../harness/browser";
import {
  chooseTrade,
  enterBusinessDetails,
  enterPostcode,
} from "./steps/onboarding";

test("onboarding resumes after a restart, and Back shows what was saved", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await signInUser(system));
  await enterBusinessDetails(page);
  await chooseTrade(page, { trade: "Roofing" });

  await page.reload();
  await expect(getText(page, "Step 3 of 4")).toBeVisible();
  await getButton(page, "Back").click();

  await expect(page.getByRole("checkbox", { name: "Roofing" })).toBeChecked();
});

test("a logo is resized on the device and saved with the business", async ({
  system,
  openApp,
}) => {
  const user = await signInUser(system);
  const page = await openApp(user);
  const buffer = await createImage({ width: 1024, height: 768 })
    .png()
    .toBuffer();

  await getButton(page, "Add logo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  await (
    await fileChooser
  ).setFiles({ name: "logo.png", mimeType: "image/png", buffer });
  await getButton(page, "Change logo").waitFor();
  await enterBusinessDetails(page);

  const { business } = await user.get("/v1/me");
  const response = await user.sendRequest("GET", business.logoUrl);
  expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
    width: 512,
    height: 384,
  });
});

test("with location denied, the typed postcode is used", async ({
  system,
  openApp,
}) => {
  const user = await signInUser(system);
  const page = await openApp(user, "/", { permissions: [] });
  await enterBusinessDetails(page);
  await chooseTrade(page);

  await getButton(page, "Use my location").click();
  await expect(getText(page, "Location access is off")).toBeVisible();
  await enterPostcode(page, { postcode: "60614" });

  const { business } = await user.get("/v1/me");
  expect(business).toMatchObject({
    placeName: "Chicago, IL",
    timeZone: "America/Chicago",
  });
});

test("the service area moves to the device's location and takes a chosen time zone", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(owner, "/business/service-area", {
    permissions: ["geolocation"],
    geolocation: { latitude: 39.74, longitude: -104.99 },
  });

  await getButton(page, "Use my location").click();
  await expect(getText(page, "Denver, CO")).toBeVisible();
  await getButton(page, "Increase radius").click();
  await getButton(page, "Denver time").click();
  await page.getByRole("textbox", { name: "City or time zone" }).fill("phoe");
  await getButton(page, /^Phoenix/).click();
  await expect(
    getText(page, "Working hours move to Phoenix time"),
  ).toBeVisible();
  await getButton(page, "Save").click();
  await page.getByRole("heading", { name: "Jobs" }).waitFor();

  const { business } = await owner.get("/v1/me");
  expect(business).toMatchObject({
    centerLat: 39.74,
    radiusKm: 25,
    timeZone: "America/Phoenix",
  });
});

test("signing out works in the middle of a step", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await signInUser(system));
  await page.getByRole("textbox", { name: "Business name" }).fill("Rivera");

  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), /sign out/i).click();

  await expect(getButton(page, "Send code")).toBeVisible();
});
