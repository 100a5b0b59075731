import { getLabelKey } from "@doorstep/domain/text-keys";
import type { ColumnRules } from "./recognize-columns";

const STREET_HEADERS = [
  "street",
  "street address",
  "street 1",
  "street line 1",
  "address",
  "address 1",
  "address line 1",
];

const ADDRESS_FIELDS: ColumnRules["fields"] = [
  { field: "addressText", headers: STREET_HEADERS },
  {
    field: "addressLine2",
    headers: [
      "street 2",
      "street line 2",
      "address 2",
      "address line 2",
      "apartment",
      "apt",
      "suite",
      "unit",
    ],
  },
  { field: "city", headers: ["city", "town"] },
  {
    field: "state",
    headers: ["state", "province", "state/province", "region"],
  },
  {
    field: "postcode",
    headers: [
      "zip",
      "zip code",
      "postcode",
      "postal code",
      "zip/postal code",
      "zip or postcode",
    ],
  },
];

const ADDRESS_KEYS = ADDRESS_FIELDS.flatMap(({ headers }) =>
  headers.map(getLabelKey),
);

/** Label keys, preferred first: the address where the work is done outranks the one on the bill. */
const ADDRESS_PREFIXES = [
  "",
  "service",
  "home",
  "address1",
  "shipping",
  "billing",
  "mailing",
  "business",
];

const PHONE_PREFIXES = [
  "",
  "main",
  "primary",
  "mobile",
  "cell",
  "home",
  "work",
  "business",
  "contact",
  "client",
  "customer",
];

function addPrefixes(prefixes: string[], headers: string[]): string[] {
  return prefixes.flatMap((prefix) =>
    headers.map((header) => `${prefix} ${header}`),
  );
}

/** Removes the prefix of one address only, so that a billing city never joins a service street. */
function removeAddressPrefix(headerKeys: string[]): string[] {
  const prefix =
    ADDRESS_PREFIXES.find((candidate) =>
      STREET_HEADERS.some((header) =>
        headerKeys.includes(candidate + getLabelKey(header)),
      ),
    ) ?? "";

  return headerKeys.map(
    (key) =>
      ADDRESS_KEYS.find((addressKey) => prefix + addressKey === key) ?? key,
  );
}

export const CONTACT_COLUMNS: ColumnRules = {
  normalizeHeaderKeys: removeAddressPrefix,
  requiredGroups: [["name", "firstName", "lastName", "company"]],
  fields: [
    {
      field: "name",
      headers: [
        "name",
        "full name",
        "client name",
        "customer name",
        "customer full name",
        "display name",
        "contact name",
        "client",
        "customer",
        "contact",
      ],
    },
    {
      field: "firstName",
      headers: ["first name", "given name", "forename", "first"],
    },
    {
      field: "lastName",
      headers: ["last name", "family name", "surname", "last"],
    },
    {
      field: "company",
      headers: [
        "company",
        "company name",
        "business name",
        "organization",
        "organization name",
      ],
    },
    {
      field: "email",
      headers: addPrefixes(
        ["", "main", "primary", "contact", "client", "customer"],
        ["email", "email address", "emails", "email 1", "email 1 value"],
      ),
    },
    {
      field: "phone",
      headers: [
        ...addPrefixes(PHONE_PREFIXES, [
          "phone",
          "phones",
          "phone no",
          "phone number",
          "phone numbers",
        ]),
        "mobile",
        "mobile number",
        "home number",
        "work number",
        "cell",
        "telephone",
        "tel",
        "phone 1",
        "phone 2",
        "phone 1 value",
      ],
      joinWith: ", ",
    },
    ...ADDRESS_FIELDS,
    {
      field: "notes",
      headers: [
        "notes",
        "note",
        "private notes",
        "customer notes",
        "comments",
        "memo",
      ],
      joinWith: "\n",
    },
  ],
};
