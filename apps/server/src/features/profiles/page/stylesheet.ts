import {
  adjustForContrast,
  getTextColorOn,
} from "@doorstep/domain/brand-color";

const LIGHT_SURFACE = "#FFFFFF";
const DARK_SURFACE = "#1A202A";

/** The neutral colors are the app's, from LOOK.md. --brand-text is readable on --surface. */
function buildColorRules(brandColor: string): string {
  return /* css */ `
    :root {
      color-scheme: light dark;
      --canvas: #F3F4F6; --surface: ${LIGHT_SURFACE}; --divider: #E2E5EA;
      --text: #111827; --muted: #434B59; --star: #F5A81C; --star-edge: #713F00;
      --brand: ${brandColor};
      --on-brand: ${getTextColorOn(brandColor)};
      --brand-text: ${adjustForContrast(brandColor, LIGHT_SURFACE)};
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --canvas: #0E1218; --surface: ${DARK_SURFACE}; --divider: #2A3240;
        --text: #F3F5F8; --muted: #B7C0CD; --star: #FFC65C; --star-edge: #FFC65C;
        --brand-text: ${adjustForContrast(brandColor, DARK_SURFACE)};
      }
    }
  `;
}

const LAYOUT_RULES = /* css */ `
  * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
  body {
    background: var(--canvas); color: var(--text); overflow-wrap: anywhere;
    font: 1.0625rem/1.45 system-ui, sans-serif; font-variant-numeric: tabular-nums;
  }
  h1 { font-size: clamp(1.625rem, 5vw, 2.5rem); line-height: 1.15; letter-spacing: -0.02em; }
  h2 { font-size: 1.25rem; }
  h3 { font-size: 1em; }
  small { display: block; font-size: 0.9375rem; }
  ul { list-style: none; }
  a { color: var(--brand-text); font-weight: 600; text-underline-offset: 3px; }
  footer { padding-block: 8px 40px; font-size: 0.9375rem; text-align: center; }
  .muted { color: var(--muted); }
  .user-text { white-space: pre-line; }
  .column { max-width: 1000px; margin-inline: auto; padding-inline: 16px; }
  .sections, .stack, .card { display: grid; gap: 16px; align-items: start; }
  .sections { padding-block: 16px; }
  .card { padding: 16px; background: var(--surface); border: 1px solid var(--divider); border-radius: 14px; }

  header { background: var(--surface); border-bottom: 1px solid var(--divider); }
  .cover { display: block; width: 100%; height: clamp(112px, 14vw, 160px); background: var(--brand); border-bottom: 1px solid var(--divider); }
  img.cover { height: clamp(168px, 26vw, 340px); object-fit: cover; border-bottom: 6px solid var(--brand); }
  .identity { display: grid; gap: 8px; padding-bottom: 24px; }
  .logo, .door { display: grid; place-items: center; background: var(--brand); color: var(--on-brand); font-size: 44px; font-weight: 700; }
  .logo { width: 104px; height: 104px; margin-top: -52px; object-fit: cover; border: 4px solid var(--surface); border-radius: 50%; outline: 1px solid var(--divider); }
  .rating-line, .trades, nav { display: flex; flex-wrap: wrap; align-items: center; gap: 6px; }
  .trades li { padding: 4px 12px; border: 1px solid; border-radius: 10px; color: var(--brand-text); font-size: 0.9375rem; font-weight: 600; }

  .quote-record { display: flex; align-items: center; gap: 12px; padding: 12px 16px; background: var(--brand); color: var(--on-brand); border: 1px solid var(--divider); border-radius: 10px; line-height: 1.25; }
  .quote-record strong { flex: none; font-size: 2rem; }
  .prices div { display: flex; justify-content: space-between; gap: 16px; padding-block: 10px; border-bottom: 1px solid var(--divider); }
  .prices dt { flex: 1 0 35%; }
  .prices dd { text-align: right; }

  .stars { display: inline-flex; flex: none; gap: 2px; }
  .stars svg { width: 18px; height: 18px; fill: none; stroke: var(--star-edge); stroke-linejoin: round; }
  .stars .fill { fill: var(--star); stroke: none; }
  .breakdown { display: flex; align-items: center; gap: 24px; }
  .breakdown p { flex: none; text-align: center; }
  .breakdown strong { font-size: 2.75rem; line-height: 1.1; }
  .breakdown ul { flex: 1; display: grid; grid-template-columns: max-content 1fr max-content; gap: 2px 8px; font-size: 0.9375rem; }
  .breakdown li { display: grid; grid-column: 1 / -1; grid-template-columns: subgrid; align-items: center; }
  .bar, .bar span { display: block; height: 8px; background: var(--divider); border-radius: 4px; }
  .bar span { background: var(--brand-text); }
  article { padding-top: 16px; border-top: 1px solid var(--divider); }
  article p { margin-top: 8px; }
  .review-heading { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
  nav a { flex: 1 0 auto; padding: 12px 16px; border: 1px solid; border-radius: 10px; text-align: center; text-decoration: none; }

  .not-found { display: grid; justify-items: center; gap: 12px; max-width: 520px; padding-block: 20vh; text-align: center; }
  .door { width: 80px; height: 96px; padding-top: 8px; border-radius: 40px 40px 6px 6px; }

  @media (min-width: 800px) {
    .sections { grid-template-columns: 5fr 6fr; padding-block: 24px; }
    .sections, .stack { gap: 24px; }
    .card { padding: 24px; }
  }
`;

export function buildStylesheet(brandColor: string): string {
  return buildColorRules(brandColor) + LAYOUT_RULES;
}
