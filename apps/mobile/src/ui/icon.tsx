import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { TextColor } from "./text";
import { useColors, type Tone } from "./tokens";

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: TextColor;
  size?: number;
}

/** Icons are decorative: the control or text beside one carries its name. */
export function Icon({
  glyph: GlyphComponent,
  color = "muted",
  size = 20,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <GlyphComponent color={useColors()[color]} size={size} />
    </View>
  );
}

/** An icon in the app's door-shaped arch. */
export function DoorIcon({
  glyph,
  tone = "primary",
  width = 44,
}: {
  glyph: Glyph;
  tone?: Tone;
  width?: number;
}): ReactNode {
  return (
    <View
      style={{
        width,
        height: width * 1.2,
        paddingTop: width * 0.12,
        alignItems: "center",
        justifyContent: "center",
        backgroundColor: useColors().tint[tone],
        borderRadius: width / 11,
        borderTopLeftRadius: width / 2,
        borderTopRightRadius: width / 2,
      }}
    >
      <Icon glyph={glyph} color={tone} size={width / 2} />
    </View>
  );
}
