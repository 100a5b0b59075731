/** Values to try in one field. An invalid value must be refused; an unusual one may also be accepted. */
import { partition } from "es-toolkit";

export const EMOJI = "👩🏽‍🔧🇺🇸";

const UNKNOWN_ID = "7f3c1d52-9b0e-4a6f-8c21-5e4d3b2a1908";
const LONE_SURROGATE = "\ud800";
const INT32_OVERFLOW = 2 ** 31;

/** Text that means something in SQL, LIKE, HTML, a mail header, a file path or a spreadsheet. */
export const SYNTAX_TEXT = `='"\\%_<b>&;{}$1/../\r\nX: y`;

/** Fills `maxLength` with surrogate pairs at odd offsets, which a cut at an even length would split. */
export function buildLongestText(maxLength = 100) {
  return `a${"🔧".repeat((maxLength - 1) / 2)}`;
}

const VALUES_BY_FORMAT = {
  uuid: {
    // An empty id would make the path that of the list route.
    invalid: [" ", "1", `${UNKNOWN_ID}\0`],
    unusual: [UNKNOWN_ID, "00000000-0000-0000-0000-000000000000"],
  },
  date: {
    invalid: ["", "2027-02-30", "0000-01-01", "9999-12-31"],
    unusual: ["2000-01-01", "2028-02-29", "2099-12-31"],
  },
  "date-time": {
    invalid: [
      "",
      "2027-01-11",
      "2027-02-30T10:00:00Z",
      "0000-01-01T00:00:00Z",
      "+275760-09-13T00:00:00Z",
    ],
    // Next to a valid time in 2027, the first two make a range reversed or decades long.
    unusual: [
      "2000-01-01T00:00:00+23:59",
      "2099-12-31T23:59:59-23:59",
      "2027-01-11T20:00:00.123456789Z",
    ],
  },
};

function getTextValues({ format, maxLength }) {
  return (
    VALUES_BY_FORMAT[format] ?? {
      invalid: ["a\0b", LONE_SURROGATE, "x".repeat((maxLength ?? 5000) + 1)],
      unusual: [
        "",
        " \t\n",
        SYNTAX_TEXT,
        buildLongestText(maxLength),
        "constructor",
      ],
    }
  );
}

function getNumberValues({ type, minimum, exclusiveMinimum, maximum }) {
  const fractions = [1.005, Number.MIN_VALUE];
  const outOfRange = [
    minimum - 1,
    exclusiveMinimum,
    maximum + 1,
    1e308,
    -1e308,
  ];
  const bounds = [minimum, maximum ?? INT32_OVERFLOW];

  return {
    invalid: [...outOfRange, ...(type === "integer" ? fractions : [])].filter(
      Number.isFinite,
    ),
    unusual: [...bounds, ...(type === "integer" ? [] : fractions)].filter(
      Number.isFinite,
    ),
  };
}

function getArrayValues({ maxItems }, [validItem]) {
  return {
    invalid: [Array(maxItems + 1).fill(validItem)],
    unusual: [[], Array(maxItems).fill(validItem)],
  };
}

function getValues(schema, validValue) {
  if (schema.enum) return { invalid: ["", "constructor", "a\0b", -1] };

  switch (schema.type) {
    case "string":
      return getTextValues(schema);
    case "integer":
    case "number":
      return getNumberValues(schema);
    case "array":
      return getArrayValues(schema, validValue);
    default:
      return { invalid: [] };
  }
}

const SAMPLES_BY_TYPE = {
  string: "text",
  number: 1,
  boolean: true,
  array: [1],
  object: { toString: 1 },
};

function listWrongTypeValues({ type }) {
  return Object.entries(SAMPLES_BY_TYPE)
    .filter(
      ([sampleType]) => sampleType !== (type === "integer" ? "number" : type),
    )
    .map(([, sample]) => sample);
}

/** Lists `{ value, isInvalid }` for a field of JSON. An undefined value omits the field. */
export function listBadJsonValues(schema, validValue) {
  const { invalid, unusual = [] } = getValues(schema, validValue);

  return labelValues(
    [...invalid, ...listWrongTypeValues(schema)],
    [...unusual, null, ...(validValue === undefined ? [] : [undefined])],
  );
}

/** Lists `{ value, isInvalid }` for a path or query parameter, which is text whatever its type. */
export function listBadUrlValues(schema, validValue) {
  const { invalid, unusual = [] } = getValues(schema, validValue);
  const nonNumbers = schema.type === "string" ? [] : ["text", "Infinity"];
  // A query keeps a percent sequence that it cannot decode as literal text.
  const [undecodable, decodable] = partition(
    invalid,
    (value) => value === LONE_SURROGATE,
  );

  return labelValues(
    [...decodable, ...nonNumbers, ["a", "b"]],
    [...unusual, ...undecodable, undefined],
  );
}

function labelValues(invalid, unusual) {
  return [
    ...invalid.map((value) => ({ value, isInvalid: true })),
    ...unusual.map((value) => ({ value, isInvalid: false })),
  ];
}

export function describeValue(value) {
  return String(JSON.stringify(value)).slice(0, 60);
}
