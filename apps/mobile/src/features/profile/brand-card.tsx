import { getTextColorOn } from "@doorstep/domain/brand-color";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RemotePhoto } from "../../components/photos/remote-photo";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING, useColors } from "../../ui/tokens";

const LOGO_SIZE = 80;

type Brand = Pick<
  Schemas["PublicProfile"],
  "name" | "logoUrl" | "coverUrl" | "brandColor"
>;

function Logo({ name, logoUrl, brandColor }: Brand): ReactNode {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[
        styles.logo,
        { backgroundColor: brandColor, borderColor: colors.surface },
      ]}
    >
      {logoUrl ? (
        <RemotePhoto
          url={logoUrl}
          label=""
          size="thumbnail"
          style={styles.logoPhoto}
        />
      ) : (
        <Text
          variant="amount"
          allowFontScaling={false}
          style={{ color: getTextColorOn(brandColor) }}
        >
          {Array.from(name)[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

/** The top of the public page: cover, logo and name in the brand color. */
export function BrandCard({
  brand,
  children,
}: {
  brand: Brand;
  children?: ReactNode;
}): ReactNode {
  const { name, coverUrl, brandColor } = brand;

  return (
    <Card isFlush>
      <View style={[styles.cover, { backgroundColor: brandColor }]}>
        {coverUrl ? (
          <RemotePhoto
            url={coverUrl}
            label="Cover photo"
            style={styles.coverPhoto}
          />
        ) : null}
      </View>
      <Column gap="sm" style={styles.content}>
        <Logo {...brand} />
        <Text variant="title">{name}</Text>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { minHeight: 80, paddingBottom: 6 },
  coverPhoto: { width: "100%", aspectRatio: 2.5 },
  content: { padding: SPACING.lg, paddingTop: 0 },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    marginTop: -LOGO_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderRadius: LOGO_SIZE / 2,
  },
  logoPhoto: { width: "100%", height: "100%", borderRadius: LOGO_SIZE / 2 },
});
