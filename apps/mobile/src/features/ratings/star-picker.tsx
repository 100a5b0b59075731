import { STAR_VALUES } from "@doorstep/domain/ratings";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { StarIcon } from "../../components/stars";
import { formatCount } from "../../platform/format/count";
import { Field, type FieldProps } from "../../ui/field";
import { Row } from "../../ui/layout";
import { MAIN_ACTION_HEIGHT } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";

/** Indexed by the number of stars. */
const HINTS = ["Tap a star", "Poor", "Fair", "Good", "Very good", "Excellent"];

interface StarPickerProps extends Omit<FieldProps, "hint"> {
  /** 0 while nothing is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({
  value,
  onChange,
  ...field
}: StarPickerProps): ReactNode {
  return (
    <Field {...field} hint={HINTS[value]}>
      <Row role="radiogroup" aria-label={field.label} gap="none">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, "star")}
            aria-checked={stars === value}
            onPress={() => onChange(stars)}
            style={styles.star}
          >
            <StarIcon isFilled={stars <= value} size={44} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  star: {
    flex: 1,
    height: MAIN_ACTION_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
