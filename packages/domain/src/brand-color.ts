/** Contrast rules for a business's own color, by the WCAG 2 definitions. Colors are "#RRGGBB". */

export const BRAND_COLOR_PRESETS = [
  { name: "Blue", color: "#0B45A8" },
  { name: "Sky blue", color: "#0284C7" },
  { name: "Teal", color: "#0F766E" },
  { name: "Green", color: "#2F7D32" },
  { name: "Yellow", color: "#F5B700" },
  { name: "Orange", color: "#E8590C" },
  { name: "Red", color: "#B91C1C" },
  { name: "Purple", color: "#6B2FA3" },
  { name: "Brown", color: "#7A4A21" },
  { name: "Charcoal", color: "#303846" },
];

const BLACK = "#000000";
const WHITE = "#FFFFFF";

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP_COUNT = 20;

/** `channelIndex` is 0 for red, 1 for green and 2 for blue. */
function getChannel(color: string, channelIndex: number): number {
  return parseInt(color.slice(1 + 2 * channelIndex, 3 + 2 * channelIndex), 16);
}

function getLinearChannel(color: string, channelIndex: number): number {
  const value = getChannel(color, channelIndex) / 255;

  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 0) +
    0.7152 * getLinearChannel(color, 1) +
    0.0722 * getLinearChannel(color, 2)
  );
}

export function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];

  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns black or white. The better of the two has a contrast above 4.5 on any `background`. */
export function getTextColorOn(background: string): string {
  return getContrastRatio(WHITE, background) >=
    getContrastRatio(BLACK, background)
    ? WHITE
    : BLACK;
}

function mixColors(color: string, target: string, targetShare: number): string {
  const channels = [0, 1, 2].map((channelIndex) =>
    Math.round(
      getChannel(color, channelIndex) * (1 - targetShare) +
        getChannel(target, channelIndex) * targetShare,
    ),
  );

  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`.toUpperCase();
}

/** Darkens or lightens `color` just until it is readable as text on `background`. */
export function adjustForContrast(color: string, background: string): string {
  const target = getTextColorOn(background);

  for (let step = 0; step < MIX_STEP_COUNT; step++) {
    const mixedColor = mixColors(color, target, step / MIX_STEP_COUNT);
    if (getContrastRatio(mixedColor, background) >= MIN_TEXT_CONTRAST)
      return mixedColor;
  }

  return target;
}
