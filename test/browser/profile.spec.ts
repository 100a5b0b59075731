import AxeBuilder from "@axe-core/playwright";
import { createClient, createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import { createImage } from "../factories/photos";
import { createReview } from "../factories/ratings";
import { expect, getButton, getText, test } from "../harness/browser";

test("the shared page has the cover and brand color that the owner chose", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/profile");
  await page.getByRole("tab", { name: "Edit" }).click();

  await getButton(page, "Add cover photo").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from library").click();
  const buffer = await createImage().jpeg().toBuffer();
  await (
    await fileChooser
  ).setFiles({ name: "van.jpg", mimeType: "image/jpeg", buffer });
  await expect(getButton(page, "Change cover photo")).toBeVisible();

  await getButton(page, "Brand color").click();
  await page.getByRole("radio", { name: "Teal" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByRole("dialog")).toBeHidden();

  const newPage = page.context().waitForEvent("page");
  await getButton(page, "Share link").click();
  const publicPage = await newPage;

  await expect(publicPage).toHaveURL(`${system.url}/pros/rivera-plumbing`);
  await expect(publicPage.locator("img.cover")).toHaveJSProperty(
    "naturalWidth",
    120,
  );
  await expect(getText(publicPage, "Plumbing")).toHaveCSS(
    "color",
    "rgb(15, 118, 110)",
  );
});

test("a member reads the reviews and cannot edit the profile", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await createReview(system, {
    owner,
    client: await createClient(system),
    comment: "Fast and tidy.",
  });
  const page = await openApp(await createMember(system, owner), "/profile");

  await page.getByRole("tab", { name: "Reviews" }).click();

  await expect(getText(page, "Fast and tidy.")).toBeVisible();
  await expect(page.getByRole("tab", { name: "Edit" })).toBeHidden();
});

test("the public page pages its reviews with scripts disabled", async ({
  system,
  openApp,
}) => {
  const parties = {
    owner: await createOwner(system),
    client: await createClient(system),
  };
  await Promise.all(
    Array.from({ length: 11 }, () => createReview(system, parties)),
  );
  const page = await openApp(null, `${system.url}/pros/rivera-plumbing`, {
    javaScriptEnabled: false,
  });
  await expect(page.getByRole("article")).toHaveCount(10);

  await page.getByRole("link", { name: "Older reviews" }).click();

  await expect(page.getByRole("article")).toHaveCount(1);
});

for (const [colorScheme, brandColor] of [
  ["light", "#FFFF00"],
  ["dark", "#101060"],
]) {
  test(`the ${colorScheme} public page is accessible with the brand color ${brandColor}`, async ({
    system,
    openApp,
  }) => {
    const parties = {
      owner: await createOwner(system, { brandColor }),
      client: await createClient(system),
    };
    await Promise.all(
      Array.from({ length: 5 }, () => createReview(system, parties)),
    );
    const page = await openApp(null, `${system.url}/pros/rivera-plumbing`, {
      colorScheme,
    });

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}
