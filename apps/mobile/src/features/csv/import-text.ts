import type { ImportKind, ImportPreview } from "@doorstep/contract/csv";
import { formatCount } from "../../platform/format/count";
import type { NoticeProps } from "../../ui/notice";

export const IMPORT_TEXT = {
  prices: {
    noun: "price",
    introduction: "Each row needs a name and a price.",
    duplicateEffect: "Prices you already have stay as they are.",
  },
  clients: {
    noun: "client",
    introduction: "Each row needs a name. Importing e-mails nobody.",
    duplicateEffect: "Clients you already have only gain missing details.",
  },
} satisfies Record<ImportKind, object>;

/** Returns the notice above a preview and, if it cannot be imported, the reason for the button. */
export function summarizePreview(
  kind: ImportKind,
  {
    mappingError,
    invalidRows,
    skippedRows,
    newCount,
    duplicateCount,
  }: ImportPreview,
): { notice: NoticeProps; blockedBy?: string } {
  const { noun, duplicateEffect } = IMPORT_TEXT[kind];

  if (mappingError) {
    return {
      notice: {
        tone: "warning",
        title: "Check the columns",
        message: mappingError,
      },
      blockedBy: "Check the columns first",
    };
  }

  if (invalidRows.length > 0) {
    return {
      notice: {
        tone: "danger",
        title: `${formatCount(invalidRows.length, "row needs", "rows need")} fixing`,
        message:
          "Nothing is imported until every row can be read. Fix the file, then choose it again.",
      },
      blockedBy: "Fix the file first",
    };
  }

  const sentences = [
    skippedRows.length > 0 &&
      `${formatCount(skippedRows.length, "row is", "rows are")} skipped.`,
    duplicateCount > 0 && duplicateEffect,
    "Nothing is saved yet.",
  ];

  return {
    notice: {
      tone: "primary",
      title: `${formatCount(newCount, `new ${noun}`)} found`,
      message: sentences.filter(Boolean).join(" "),
    },
  };
}
