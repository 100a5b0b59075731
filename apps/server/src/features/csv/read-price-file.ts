import { ApiError } from "@doorstep/contract/api-error";
import type { ColumnMapping, PriceImportQuery } from "@doorstep/contract/csv";
import type { PriceItemInput } from "@doorstep/contract/prices";
import { isJobTypeOfTrade } from "@doorstep/domain/catalog";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { getBusinessRow } from "../businesses/businesses";
import type { MappedRow } from "./mapped-row";
import { PRICE_COLUMNS } from "./price-columns";
import { detectAmountFormat } from "./read-amount";
import { readPriceRow } from "./read-price-row";
import {
  readMappedTable,
  readRecords,
  type ImportFile,
  type MappedTable,
} from "./read-records";

const AMOUNT_FIELDS: ColumnMapping = ["price", "maxPrice", "calloutFee"];

const TEXT_COLUMN_HEADER = /note|comment|description|detail|memo|category/i;
const AMOUNT_WITH_COMMA = /^\D*(\d{1,3},\d{3}(\.\d+)?|\d+,\d{1,2})$/;

/** Detects an unquoted "1,250.00" whose second half filled a text column, so that the cell count is right. */
function assertPriceNotSplit(
  { delimiter, headers, mapping }: MappedTable,
  row: MappedRow,
): void {
  const priceIndex = mapping.indexOf("price");
  const joinedText = row.cells
    .slice(priceIndex, priceIndex + 2)
    .join(delimiter);

  if (
    !row.getText("price").includes(",") &&
    TEXT_COLUMN_HEADER.test(headers[priceIndex + 1] ?? "") &&
    AMOUNT_WITH_COMMA.test(joinedText)
  ) {
    throw row.createError(
      "price",
      `This may be ${joinedText} split at its comma. Write it without the comma, or add decimals if it's right.`,
    );
  }
}

export async function readPriceFile(
  { db, settings }: Context,
  actor: ProfessionalActor,
  content: Buffer,
  { columns, ...defaults }: PriceImportQuery,
): Promise<ImportFile<PriceItemInput>> {
  if (!isJobTypeOfTrade(defaults.jobType, defaults.trade)) {
    throw new ApiError("invalid_input", {
      field: "jobType",
      message: "Choose a job type of this trade.",
    });
  }

  const { currency } = await getBusinessRow(db, actor.businessId);
  const table = readMappedTable(content, PRICE_COLUMNS, columns);
  const amountCells = table.rows.flatMap(({ cells }) =>
    cells.filter((_cell, index) =>
      AMOUNT_FIELDS.includes(table.mapping[index] ?? null),
    ),
  );
  const format = detectAmountFormat(amountCells, {
    currency,
    locale: settings.locale,
  });

  return readRecords(table, (row) => {
    assertPriceNotSplit(table, row);

    return readPriceRow(row, defaults, format);
  });
}
