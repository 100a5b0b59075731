/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { renderDocument } from "./document";

const DOORSTEP_COLOR = "#0B45A8";

export function renderNotFoundPage(): string {
  return renderDocument({
    title: "Page not found · Doorstep",
    brandColor: DOORSTEP_COLOR,
    head: <meta name="robots" content="noindex" />,
    body: (
      <main class="column not-found">
        <div class="door" aria-hidden="true">
          ?
        </div>
        <h1>We couldn't find that page</h1>
        <p class="muted">
          Check that you have the whole link. The business may also have left
          Doorstep.
        </p>
      </main>
    ),
  });
}
