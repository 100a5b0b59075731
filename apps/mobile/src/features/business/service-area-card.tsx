import { MAX_RADIUS_KM } from "@doorstep/domain/geo";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useNumberFormat } from "../../platform/format/use-format";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, useColors } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/use-announcement";

const MIN_DIAMETER = 32;
const MAX_DIAMETER = 88;

function RadiusDiagram({ radiusKm }: { radiusKm: number }): ReactNode {
  const colors = useColors();
  const diameter =
    MIN_DIAMETER + ((MAX_DIAMETER - MIN_DIAMETER) * radiusKm) / MAX_RADIUS_KM;

  return (
    <View
      style={[
        styles.circle,
        { width: MAX_DIAMETER, borderColor: colors.divider },
      ]}
    >
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            borderColor: colors.primary,
            backgroundColor: colors.tint.primary,
          },
        ]}
      >
        <Icon glyph={MapPin} color="primary" />
      </View>
    </View>
  );
}

export function ServiceAreaCard({
  placeName,
  radiusKm,
}: {
  placeName: string | undefined;
  radiusKm: number;
}): ReactNode {
  const { formatDistance } = useNumberFormat();
  useAnnouncement(placeName);

  return (
    <Card>
      <Row gap="lg">
        <RadiusDiagram radiusKm={radiusKm} />
        <Column gap="none" fill>
          <Text variant="secondary">
            Offers within {formatDistance(radiusKm)} of
          </Text>
          <Text variant="heading" color={placeName ? "text" : "muted"}>
            {placeName ?? "your location or postcode"}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  circle: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderRadius: RADIUS.round,
  },
});
