import { getButton } from "../../harness/browser";

/** Sets the time field named `label` inside `container` to a whole hour, such as "9 AM". */
export async function chooseHour(container, label, hour) {
  await getButton(container, new RegExp(`^${label}:`)).click();

  const sheet = container.page().getByRole("dialog", { name: label });
  await sheet.getByRole("radio", { name: hour, exact: true }).click();
  await getButton(sheet, /^Use /).click();
}
