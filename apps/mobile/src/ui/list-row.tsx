import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./card";
import { Icon, type Glyph } from "./icon";
import { Column, Divider } from "./layout";
import { SwitchIndicator } from "./switch-indicator";
import { Text } from "./text";
import { MAIN_ACTION_HEIGHT, SPACING } from "./tokens";
import { Touchable } from "./touchable";

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron unless `trailing` is set. */
  onPress?: () => void;
}

function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <>
      {icon ? <Icon glyph={icon} size={22} /> : leading}
      <Column gap="none" fill>
        <Text variant="strong">{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      {trailing ? <View>{trailing}</View> : null}
    </>
  );
}

export function ListRow({ onPress, ...row }: ListRowProps): ReactNode {
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <RowContent
        {...row}
        trailing={row.trailing ?? <Icon glyph={ChevronRight} />}
      />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <RowContent {...row} />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "icon"
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      accessibilityHint={row.subtitle}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...row} trailing={<SwitchIndicator isOn={value} />} />
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card isFlush>
      {Children.toArray(children)
        .filter((row) => isValidElement(row))
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MAIN_ACTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
