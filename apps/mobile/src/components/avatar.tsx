import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../ui/text";
import { useColors } from "../ui/tokens";
import { RemotePhoto } from "./photos/remote-photo";

interface AvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** A logo, or the first letter of `name`. It is decorative, so the name must also stand beside it. */
export function Avatar({ name, photoUrl, size = 44 }: AvatarProps): ReactNode {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  if (photoUrl)
    return (
      <RemotePhoto url={photoUrl} label="" size="thumbnail" style={circle} />
    );

  return (
    <View
      aria-hidden
      style={[
        circle,
        {
          backgroundColor: colors.tint.primary,
          alignItems: "center",
          justifyContent: "center",
        },
      ]}
    >
      <Text
        variant={size > 56 ? "amount" : "heading"}
        color="primary"
        allowFontScaling={false}
      >
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}
