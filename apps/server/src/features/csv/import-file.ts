import { ApiError } from "@doorstep/contract/api-error";
import type { ImportPreview } from "@doorstep/contract/csv";
import { partition, sortBy } from "es-toolkit/array";
import type { ImportFile } from "./read-records";

const EXAMPLE_COUNT = 5;

export function buildPreview<Item extends { name: string | null }>(
  { records, ...file }: ImportFile<Item>,
  findDuplicates: (items: Item[]) => ReadonlySet<Item>,
): ImportPreview & { examples: Item[] } {
  const duplicates = findDuplicates(records.map(({ item }) => item));
  const [duplicateRecords, newRecords] = partition(records, ({ item }) =>
    duplicates.has(item),
  );
  const duplicateRows = duplicateRecords.map(({ line, item }) => ({
    line,
    message: `${item.name === null ? "This one" : `“${item.name}”`} is already listed.`,
  }));

  return {
    ...file,
    newCount: newRecords.length,
    duplicateCount: duplicateRecords.length,
    skippedRows: sortBy([...file.skippedRows, ...duplicateRows], ["line"]),
    examples: newRecords.slice(0, EXAMPLE_COUNT).map(({ item }) => item),
  };
}

/** Returns the item of every row, or throws `import_invalid` if any row could not be read. */
export function requireAllItems<Item>({
  mappingError,
  invalidRows,
  records,
}: ImportFile<Item>): Item[] {
  if (mappingError)
    throw new ApiError("import_invalid", {
      field: "columns",
      message: mappingError,
    });

  const [firstRow] = invalidRows;
  if (firstRow) {
    const remainder =
      invalidRows.length > 1
        ? ` The preview lists all ${invalidRows.length} rows to fix.`
        : "";

    throw new ApiError("import_invalid", {
      field: "file",
      message: `Nothing was imported. Line ${firstRow.line}: ${firstRow.message}${remainder}`,
    });
  }

  return records.map(({ item }) => item);
}
