import { getButton } from "../../harness/browser";

export async function requestCode(page, email) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await getButton(page, "Send code").click();
}

export async function signIn(page, system, email) {
  await requestCode(page, email);

  const codeInput = page.getByRole("textbox", { name: "Code" });
  await codeInput.waitFor();
  await codeInput.fill(system.ports.mailer.getSignInCode(email));
}
