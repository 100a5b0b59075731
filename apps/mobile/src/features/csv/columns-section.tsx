import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportKind,
  type ImportPreview,
} from "@doorstep/contract/csv";
import type { ReactNode } from "react";
import { ListGroup } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { ChoiceRow } from "./choice-row";

interface ColumnsSectionProps {
  kind: ImportKind;
  columns: ImportPreview["columns"];
  /** Receives the `columns` query parameter of the import routes. */
  onChange: (columns: string) => void;
}

export function ColumnsSection({
  kind,
  columns,
  onChange,
}: ColumnsSectionProps): ReactNode {
  const options = [
    ...IMPORT_FIELDS[kind].map((value) => ({
      value,
      label: IMPORT_FIELD_LABELS[value],
    })),
    { value: "", label: "Don't import" },
  ];

  function changeField(changedIndex: number, newField: string): void {
    onChange(
      columns
        .map(({ field }, index) => (index === changedIndex ? newField : field))
        .join(),
    );
  }

  return (
    <Section title="Columns" hint="Tap one to change what it's used for.">
      <ListGroup>
        {columns.map(({ header, example, field }, index) => (
          <ChoiceRow
            key={index}
            title={header}
            subtitle={example}
            question="Use this column as"
            options={options}
            value={field ?? ""}
            onChange={(newField) => changeField(index, newField)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
