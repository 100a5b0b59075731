import type { PhotoSize } from "@doorstep/contract/media";
import { Image, type ImageProps } from "expo-image";
import { useMemo, type ReactNode } from "react";
import { useRuntime } from "../../platform/runtime";
import { useSession } from "../../platform/session";
import { useColors } from "../../ui/tokens";

interface RemotePhotoProps extends Pick<ImageProps, "style" | "contentFit"> {
  /** A photo path as the API returns it. */
  url: string;
  /** Empty for a photo whose parent control already has a name. */
  label: string;
  size?: PhotoSize;
}

export function RemotePhoto({
  url,
  label,
  size = "full",
  style,
  ...props
}: RemotePhotoProps): ReactNode {
  const colors = useColors();
  const uri = `${useRuntime().services.apiUrl}${url}?size=${size}`;
  const token = useSession()?.token ?? "";
  const source = useMemo(
    () => ({ uri, headers: { authorization: `Bearer ${token}` } }),
    [uri, token],
  );

  return (
    <Image
      {...props}
      source={source}
      recyclingKey={uri}
      accessible={label !== ""}
      accessibilityLabel={label}
      style={[{ backgroundColor: colors.tint.muted }, style]}
    />
  );
}
