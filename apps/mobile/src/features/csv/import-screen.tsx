import type {
  ImportKind,
  ImportPreview,
  ImportResult,
} from "@doorstep/contract/csv";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import type { ReactNode } from "react";
import { Screen } from "../../components/screen";
import { formatCount } from "../../platform/format/count";
import { goBack } from "../../platform/navigation";
import { Button, type ButtonProps } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ListGroup, ListRow } from "../../ui/list-row";
import { ErrorNotice, Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { ColumnsSection } from "./columns-section";
import { IMPORT_TEXT, summarizePreview } from "./import-text";
import { RowMessages } from "./row-messages";
import type { CsvImport, ImportQuery } from "./use-csv-import";

interface ImportScreenProps {
  kind: ImportKind;
  csvImport: CsvImport<ImportQuery, ImportPreview>;
  /** List rows for the options that apply to the whole file. */
  optionRows?: ReactNode;
  /** List rows for the preview's examples. */
  exampleRows: ReactNode;
}

function ImportStep({
  kind,
  csvImport,
  action,
  children,
}: ImportScreenProps & {
  action: ButtonProps;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen
      title={`Import ${kind}`}
      footer={
        <>
          <ErrorNotice error={csvImport.error} />
          <Button {...action} isBusy={csvImport.isPending} />
        </>
      }
    >
      {children}
    </Screen>
  );
}

function ChooseFileStep(props: ImportScreenProps): ReactNode {
  const { noun, introduction } = IMPORT_TEXT[props.kind];

  return (
    <ImportStep
      {...props}
      action={{ label: "Choose a file", onPress: props.csvImport.chooseFile }}
    >
      <EmptyState
        icon={FileSpreadsheet}
        title={`Bring your ${noun} list`}
        message={`Save it as CSV from a spreadsheet or the app you use now. ${introduction}`}
      />
      <Notice
        tone="muted"
        title="You check it before it's saved"
        message="A file can hold up to 10,000 rows and 5 MB. Rows you already have are skipped."
      />
    </ImportStep>
  );
}

function PreviewStep({
  fileName,
  preview,
  ...props
}: ImportScreenProps & {
  fileName: string;
  preview: ImportPreview;
}): ReactNode {
  const { kind, csvImport, optionRows, exampleRows } = props;
  const { notice, blockedBy } = summarizePreview(kind, preview);
  const label =
    blockedBy || preview.newCount === 0
      ? "Import"
      : `Import ${formatCount(preview.newCount, IMPORT_TEXT[kind].noun)}`;

  return (
    <ImportStep
      {...props}
      action={{ label, blockedBy, onPress: csvImport.saveDraft }}
    >
      <Notice {...notice} />
      <RowMessages title="Rows to fix" rows={preview.invalidRows} />
      <ListGroup>
        <ListRow
          icon={FileSpreadsheet}
          title={fileName}
          subtitle="Choose another file"
          onPress={csvImport.chooseFile}
        />
        {optionRows}
      </ListGroup>
      {preview.newCount > 0 && (
        <Section title="First rows" hint="As they will be saved.">
          <ListGroup>{exampleRows}</ListGroup>
        </Section>
      )}
      <RowMessages title="Skipped rows" rows={preview.skippedRows} />
      <ColumnsSection
        kind={kind}
        columns={preview.columns}
        onChange={(columns) => csvImport.changeQuery({ columns })}
      />
    </ImportStep>
  );
}

function ResultStep({
  result,
  ...props
}: ImportScreenProps & { result: ImportResult }): ReactNode {
  return (
    <ImportStep {...props} action={{ label: "Done", onPress: goBack }}>
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={`${formatCount(result.newCount, IMPORT_TEXT[props.kind].noun)} added`}
        message={
          result.duplicateCount > 0
            ? `${formatCount(result.duplicateCount, "was", "were")} already in your list.`
            : undefined
        }
      />
    </ImportStep>
  );
}

export function ImportScreen(props: ImportScreenProps): ReactNode {
  const { draft, result } = props.csvImport;
  if (result) return <ResultStep {...props} result={result} />;
  if (!draft) return <ChooseFileStep {...props} />;

  return (
    <PreviewStep {...props} fileName={draft.fileName} preview={draft.preview} />
  );
}
