import { useState, type ReactNode } from "react";
import { ChipGroup, type Option } from "../../ui/chips";
import { ListRow } from "../../ui/list-row";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";

interface ChoiceRowProps<Value> {
  title: string;
  subtitle?: string;
  /** The label above the options. */
  question: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

const MAX_VALUE_WIDTH = 130;

/** A row that shows the chosen option, and opens a sheet to change it. */
export function ChoiceRow<Value extends string>({
  title,
  subtitle,
  question,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        trailing={
          <Text
            variant="label"
            color="primary"
            align="right"
            style={{ maxWidth: MAX_VALUE_WIDTH }}
          >
            {options.find((option) => option.value === value)?.label}
          </Text>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={question}
            options={options}
            value={value}
            onChange={(chosenValue) => {
              setIsOpen(false);
              onChange(chosenValue);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
