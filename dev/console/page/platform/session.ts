/** A change of session reloads the page, which leaves no cache or socket of the previous homeowner. */
const TOKEN_KEY = "doorstep.homeownerToken";

export const ACCOUNT_CLOSED_PATH = "/account-closed";

export const sessionToken = localStorage.getItem(TOKEN_KEY);

let isReloading = false;

/** Only the first call counts, because requests that fail before the reload also end the session. */
function reloadPage(path: string): void {
  if (isReloading) return;

  isReloading = true;
  history.replaceState(null, "", `#${path}`);
  location.reload();
}

export function startSession(token: string, path = "/"): void {
  localStorage.setItem(TOKEN_KEY, token);
  reloadPage(path);
}

export function endSession(path = "/"): void {
  localStorage.removeItem(TOKEN_KEY);
  reloadPage(path);
}
