/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren } from "preact";
import { renderToString } from "preact-render-to-string";
import { buildStylesheet } from "./stylesheet";

interface DocumentContent {
  title: string;
  /** "#RRGGBB", as the API validates it. It is the only variable part of the stylesheet. */
  brandColor: string;
  head: ComponentChildren;
  body: ComponentChildren;
}

/** The app's door shape, filled with `color`. */
function buildIconUrl(color: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16"><path d="M2 15V7a6 6 0 0 1 12 0v8z" fill="${color}"/></svg>`;

  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function renderDocument({
  title,
  brandColor,
  head,
  body,
}: DocumentContent): string {
  const html = renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content={brandColor} />
        <title>{title}</title>
        <link rel="icon" href={buildIconUrl(brandColor)} />
        {head}
        <style
          dangerouslySetInnerHTML={{ __html: buildStylesheet(brandColor) }}
        />
      </head>
      <body>{body}</body>
    </html>,
  );

  return `<!doctype html>${html}`;
}
