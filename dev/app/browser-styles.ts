/**
 * On a phone, a covered screen keeps its layout. The web navigator removes it with `display: none`,
 * so a list there measures every row as empty, mounts them all and loses its scroll position.
 */
const COVERED_SCREEN_RULE = `
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }
`;

export function addBrowserStyles(): void {
  const style = document.createElement("style");
  style.textContent = COVERED_SCREEN_RULE;
  document.head.append(style);
}
