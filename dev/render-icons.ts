/** Renders the app icon, the splash images and Android's icons into apps/mobile/assets. */
import sharp from "sharp";

interface IconDesign {
  door: string;
  step: string;
  background?: string;
  /** The margin around the 64-unit mark, in the same units. */
  margin: number;
  sizePixels: number;
}

const ICON_DESIGNS: Record<string, IconDesign> = {
  icon: {
    door: "#FFFFFF",
    step: "#FFC65C",
    background: "#0B45A8",
    margin: 20,
    sizePixels: 1024,
  },
  "adaptive-icon": {
    door: "#FFFFFF",
    step: "#FFC65C",
    margin: 42,
    sizePixels: 1024,
  },
  "notification-icon": {
    door: "#FFFFFF",
    step: "#FFFFFF",
    margin: 4,
    sizePixels: 96,
  },
  "splash-light": {
    door: "#0B45A8",
    step: "#F5A81C",
    margin: 16,
    sizePixels: 1024,
  },
  "splash-dark": {
    door: "#8DBBFF",
    step: "#FFC65C",
    margin: 16,
    sizePixels: 1024,
  },
};

for (const [
  name,
  { door, step, background, margin, sizePixels },
] of Object.entries(ICON_DESIGNS)) {
  const edge = 64 + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}" viewBox="${-margin} ${-margin} ${edge} ${edge}">
      <path fill="${door}" fill-rule="evenodd" d="M14 52V20a18 18 0 0 1 36 0v32z M38 33a3 3 0 1 0 6 0a3 3 0 1 0-6 0"/>
      <rect fill="${step}" x="4" y="55" width="56" height="8" rx="2"/>
    </svg>`;

  // The App Store rejects an icon with an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(`apps/mobile/assets/${name}.png`);
}
