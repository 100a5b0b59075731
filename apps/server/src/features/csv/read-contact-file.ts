import {
  contactInputSchema,
  type ContactInput,
} from "@doorstep/contract/contacts";
import type { ClientImportQuery } from "@doorstep/contract/csv";
import { listFoldedWords } from "@doorstep/domain/text-keys";
import { compact, isSubset } from "es-toolkit/array";
import type { Context } from "../../platform/context";
import { loadPlaces } from "../places/postcode-file";
import { CONTACT_COLUMNS } from "./contact-columns";
import type { MappedRow } from "./mapped-row";
import { readMappedTable, readRecords, type ImportFile } from "./read-records";

type KnownPostcodes = ReadonlyMap<string, unknown>;

const ZIP_CODE_LENGTH = 5;

/** A ZIP code that may have lost leading zeros, with an optional +4 part. */
const ZIP_CODE = /^(\d{3,5})(?:[- ]?\d{4})?$/;

const SCIENTIFIC_NOTATION = /\d[.,]?\d?e\+?\d/i;

/** Undoes a spreadsheet's number format, which turns 2108 into "2108.0" or "2,108.00". */
function removeNumberFormat(text: string): string {
  const integerPart = /^(\d+|\d{1,3}(?:,\d{3}){1,4})(?:[.,]00?)?$/.exec(
    text,
  )?.[1];

  return integerPart?.replaceAll(",", "") ?? text;
}

function readName(row: MappedRow): string {
  const name = row.getText("name");
  const lastName = row.getText("lastName");
  if (name !== "" && isSubset(listFoldedWords(name), listFoldedWords(lastName)))
    return name;

  // Beside a "Surname" column, "Name" is the first name.
  const joinedName = compact([row.getText("firstName") || name, lastName]).join(
    " ",
  );

  return joinedName || row.getText("company");
}

/** Accepts "a@example.com; b@example.com", "Al <a@example.com>" and "mailto:a@example.com". */
function listEmails(row: MappedRow): string[] {
  const entries = row
    .getText("email")
    .split(/[,;]/)
    .map((entry) => entry.trim().replace(/^[^<]*<|>$|^mailto:/gi, ""));

  // A comma typed for a dot, as in "a@example,com", must fail validation as a whole.
  return compact(entries).every((entry) => entry.includes("@"))
    ? compact(entries)
    : [row.getText("email")];
}

function readPhone(row: MappedRow): string {
  const phone = row
    .getMultilineText("phone")
    .replaceAll("\n", ", ")
    .replace(/\s+/g, " ");
  if (SCIENTIFIC_NOTATION.test(phone))
    throw row.createError(
      "phone",
      "A spreadsheet shortened this number. Format the column as text and type it again.",
    );

  return removeNumberFormat(phone);
}

function readAddress(row: MappedRow): string {
  const parts = [
    ...row.getMultilineText("addressText").split("\n"),
    row.getText("addressLine2"),
    row.getText("city"),
    row.getText("state"),
  ];

  return compact(
    parts.map((part) => part.replace(/\s+/g, " ").trim().replace(/,$/, "")),
  ).join(", ");
}

/** Restores leading zeros only if that gives a postcode of this market: 2108 is valid as it is in Australia. */
function readPostcode(row: MappedRow, knownPostcodes: KnownPostcodes): string {
  const postcode = removeNumberFormat(row.getText("postcode"));
  const zipCode = ZIP_CODE.exec(postcode)?.[1]?.padStart(ZIP_CODE_LENGTH, "0");

  return zipCode && knownPostcodes.has(zipCode) ? zipCode : postcode;
}

function readContactRow(
  row: MappedRow,
  knownPostcodes: KnownPostcodes,
): ContactInput {
  const name = readName(row);
  const company = row.getText("company");
  const [email, ...otherEmails] = listEmails(row);

  // Values that have no field of their own are kept in the notes.
  const notes = [
    row.getMultilineText("notes"),
    company === name ? "" : company,
    ...otherEmails,
  ];

  return row.validateRecord(contactInputSchema, {
    name,
    email,
    phone: readPhone(row),
    addressText: readAddress(row),
    postcode: readPostcode(row, knownPostcodes),
    notes: compact(notes).join("\n"),
  });
}

export async function readContactFile(
  { settings }: Context,
  content: Buffer,
  { columns }: ClientImportQuery,
): Promise<ImportFile<ContactInput>> {
  const table = readMappedTable(content, CONTACT_COLUMNS, columns);
  const knownPostcodes = await loadPlaces(settings.postcodeFile);

  return readRecords(table, (row) => readContactRow(row, knownPostcodes));
}
