import { createOwner } from "../factories/accounts";
import { expect, getButton, getText, test } from "../harness/browser";
import { requestCode, signIn } from "./steps/sign-in";

test("a returning owner signs in and lands on Jobs", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(null);

  await signIn(page, system, owner.email);

  await expect(page.getByRole("heading", { name: "Jobs" })).toBeVisible();
});

test("a wrong code is reported beside the field", async ({
  system,
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, "pat@example.com");
  await getButton(page, "Sign in").waitFor();
  const wrongCode =
    system.ports.mailer.getSignInCode("pat@example.com") === "111111"
      ? "222222"
      : "111111";

  await page.getByRole("textbox", { name: "Code" }).fill(wrongCode);

  await expect(page.getByRole("alert")).toHaveText(
    /That code is wrong or has expired/,
  );
});

test("a new code can be requested", async ({ system, openApp }) => {
  const page = await openApp(null);
  await requestCode(page, "pat@example.com");

  await getButton(page, "Send a new code").click();

  await expect(getText(page, "We sent a new code.")).toBeVisible();
  expect(system.ports.mailer.listMessages("pat@example.com")).toHaveLength(2);
});

test("an unreachable server is reported, and the typed address stays", async ({
  openApp,
}) => {
  const page = await openApp(null);
  await getButton(page, "Send code").waitFor();
  await page.context().setOffline(true);

  await requestCode(page, "pat@example.com");

  await expect(
    getText(page, "Can't sign in right now, try again"),
  ).toBeVisible();
  await expect(page.getByRole("textbox", { name: "E-mail" })).toHaveValue(
    "pat@example.com",
  );
});

test("an expired session returns the user to Sign in", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await system.advanceClock({ days: 90 });

  const page = await openApp(owner);

  await expect(
    getText(page, "Your session has ended. Sign in again."),
  ).toBeVisible();
  await expect(getButton(page, "Send code")).toBeVisible();
});
