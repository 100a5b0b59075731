import Square from "lucide-react-native/icons/square";
import SquareCheckBig from "lucide-react-native/icons/square-check-big";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormNumberField } from "../../components/forms/form-number-field";
import { useNumberFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Stepper } from "../../ui/stepper";
import { useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { getPriceItemName } from "./price-labels";
import type { PricePreview } from "./use-price-preview";

const HOURS_STEP = 0.5;
const MAX_HOURS = 100;

export function PreviewCheckbox({
  item,
  preview,
}: {
  item: Schemas["PriceItem"];
  preview: PricePreview;
}): ReactNode {
  const isSelected = preview.selectedItems.includes(item);

  return (
    <Touchable
      role="checkbox"
      aria-label={`Preview ${getPriceItemName(item)}`}
      aria-checked={isSelected}
      disabled={!item.active}
      onPress={() => preview.setSelected(item, !isSelected)}
      style={[
        styles.checkbox,
        { borderColor: useColors().divider },
        !item.active && styles.disabled,
      ]}
    >
      <Icon
        glyph={isSelected ? SquareCheckBig : Square}
        color={isSelected ? "primary" : "muted"}
        size={24}
      />
    </Touchable>
  );
}

/** Shows a field for each measure that the selected items are charged by. */
export function JobSizeFields({
  preview: { selectedItems, jobSizeControl: control },
}: {
  preview: PricePreview;
}): ReactNode {
  const { formatNumber } = useNumberFormat();
  const { field: hoursField } = useController({ control, name: "estHours" });
  const needsHours = selectedItems.some((item) => item.unit === "hour");
  const needsArea = selectedItems.some((item) => item.unit === "sqm");
  if (!needsHours && !needsArea) return null;

  return (
    <Row gap="md" align="flex-start">
      {needsHours && (
        <Column fill>
          <Stepper
            label="Hours"
            value={hoursField.value}
            min={HOURS_STEP}
            max={MAX_HOURS}
            step={HOURS_STEP}
            formatValue={formatNumber}
            onChange={hoursField.onChange}
          />
        </Column>
      )}
      {needsArea && (
        <Column fill>
          <FormNumberField
            control={control}
            name="areaSqm"
            label="Area in m²"
            scale={2}
            unitValue={1}
            emptyValue={null}
          />
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRightWidth: 1,
  },
  disabled: { opacity: 0.35 },
});
