import { beforeEach, describe, expect, test } from "vitest";
import { createOwner } from "../factories/accounts";
import { buildPriceCsv, importCsv, previewImport } from "../factories/csv";
import { createOffer } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

const CLEAN_FILE = 'Name,Price\n"Ball valve, 3/4""",38.50\nBoiler swap,2400\n';
const EXPECTED_ITEMS = [
  { name: 'Ball valve, 3/4"', minCents: 3850, maxCents: 3850 },
  { name: "Boiler swap", minCents: 240000, maxCents: 240000 },
].map((item) => ({
  ...item,
  trade: "plumbing",
  jobType: "other",
  unit: "job",
  active: true,
}));

let owner;
beforeEach(async () => {
  owner = await createOwner(system, { prices: [] });
});

const previewPrices = (content, options) =>
  previewImport(owner, "prices", content, options);
const importPrices = (content, options) =>
  importCsv(owner, "prices", content, options);
const listPrices = async () => (await owner.get("/v1/price-items")).items;

describe("reading", () => {
  test("every common layout gives the same items", async () => {
    const files = {
      "BOM, semicolons and decimal commas":
        '\ufeffNAME;PRICE\r\n"Ball valve, 3/4""";38,5\r\n\r\nBoiler swap;2.400\r\n',
      "tabs and CR line ends":
        'item\trate\rBall valve, 3/4"\t38.5\rBoiler swap\t2,400',
      "titles and a total":
        'Rivera Plumbing,,\nPrice list,,\n,,\nProduct/Service Name,Type,Sales Price / Rate\n"Ball valve, 3/4""",Service,38.50\nBoiler swap,Service,"2,400.00"\n,,\nTOTAL,,2438.50',
      "a cost column and a multiline description":
        'Name,Description,Unit Cost,Unit Price,Active\n"Ball valve, 3/4""","Brass\nFull port",9.0,38.5,true\nBoiler swap,,900.0,2400.0,TRUE',
      "currency symbols and units":
        'industry,name,price,cost,unit_of_measure\nPlumbing,"Ball valve, 3/4""",$38.50,$0.00,Each\nPlumbing,Boiler swap ,"$2,400.00",$0.00,',
      "padding and trailing delimiters":
        'Price (USD), Name\n38.50, "Ball valve, 3/4""",\n2400 , Boiler swap,',
      "a separator hint, a divider and a repeated header":
        'sep=;\nName;Price\nBall valve, 3/4";38,50\n-----\nName;Price\nBoiler swap;2 400,00',
    };

    for (const [layout, content] of Object.entries(files))
      expect(await previewPrices(content), layout).toMatchObject({
        examples: EXPECTED_ITEMS,
        invalidRows: [],
      });
  });

  test("a price cell can hold a range and a unit", async () => {
    const { examples } = await previewPrices("Name,Price\nLabor,$80 – $120/hr");

    expect(examples).toMatchObject([
      { minCents: 8000, maxCents: 12000, unit: "hour" },
    ]);
  });

  test("each bad row is named with its line and cause", async () => {
    const { invalidRows } = await previewPrices(
      [
        "Name,Price,Notes",
        'Fine,10,"two',
        'lines"',
        "Words,call us,",
        ",20,",
        "Negative,-5,",
        "Ambiguous,1.250,",
        "Unquoted,1,250.00,",
        "Foreign,€45,",
        "Formula,#REF!,",
      ].join("\n"),
    );

    expect(invalidRows).toEqual([
      {
        line: 4,
        message: "Price “call us”: Enter an amount in digits, like 125.",
      },
      { line: 5, message: "Name is empty. Say what this price is for." },
      { line: 6, message: "Price “-5”: Enter an amount of zero or more." },
      {
        line: 7,
        message: expect.stringContaining("could be thousands or decimals"),
      },
      {
        line: 8,
        message: expect.stringContaining("4 cells, but the file has 3 columns"),
      },
      { line: 9, message: "Price “€45”: Enter the amount in USD, not €." },
      { line: 10, message: expect.stringContaining("spreadsheet error") },
    ]);
  });

  test("a price whose unquoted comma spills into an empty text column is a bad row", async () => {
    const { invalidRows } = await previewPrices(
      "Name,Price,Notes\nBoiler,2,400.00\nTap,89,50\nValve,45,50 in stock",
    );

    expect(invalidRows).toEqual([
      {
        line: 2,
        message: expect.stringContaining("2,400.00 split at its comma"),
      },
      { line: 3, message: expect.stringContaining("89,50 split at its comma") },
    ]);
  });

  test("unknown column names ask for a choice", async () => {
    expect(await previewPrices("Leistung;Betrag\nVentil;38,50")).toMatchObject({
      mappingError: "No column is set to “Name”. Choose the one that holds it.",
      columns: [
        { header: "Leistung", example: "Ventil", field: null },
        { header: "Betrag", example: "38,50", field: null },
      ],
    });
  });

  test("two price columns ask for a choice", async () => {
    const { mappingError } = await previewPrices("Name,Price,Price\nValve,1,2");

    expect(mappingError).toContain("More than one column is set to “Price”");
  });

  test("a file without a header keeps its first row once columns are chosen", async () => {
    const { examples } = await previewPrices(
      '38.50,Service,"Ball valve, 3/4"""\n2400,Service,Boiler swap',
      { columns: "price,,name" },
    );

    expect(examples).toMatchObject(EXPECTED_ITEMS);
  });

  test("an unreadable file is rejected with its cause", async () => {
    const filesByMessage = [
      ["CSV UTF-8", Buffer.from("Name,Price\nSpüle,10", "latin1")],
      ["CSV UTF-8", Buffer.from(CLEAN_FILE, "utf16le")],
      ["Line 3 has a quotation mark", 'Name,Price\nA,1\n"B,2\nC,3'],
      ["no rows", "Name,Price\n"],
      ["no rows", ""],
      ["10,000 rows and 5 MB", buildPriceCsv(10_001)],
      ["10,000 rows and 5 MB", `${CLEAN_FILE}${"\n".repeat(40_000)}Last,1`],
      ["10,000 rows and 5 MB", "x".repeat(5 * 1024 * 1024 + 1)],
      ["300 columns", ",".repeat(1000)],
    ];

    for (const [message, content] of filesByMessage)
      await expect(previewPrices(content)).rejects.toThrow(message);
  });
});

describe("saving", () => {
  test("a preview saves nothing", async () => {
    await previewPrices(CLEAN_FILE);

    expect(await listPrices()).toEqual([]);
  });

  test("one bad row saves nothing", async () => {
    await expect(importPrices(`${CLEAN_FILE}Drain,free`)).rejects.toThrow(
      "Nothing was imported. Line 4",
    );

    expect(await listPrices()).toEqual([]);
  });

  test("importing twice doubles nothing", async () => {
    await importPrices(CLEAN_FILE);

    expect(await importPrices(CLEAN_FILE.toUpperCase())).toEqual({
      newCount: 0,
      duplicateCount: 2,
    });
    expect(await listPrices()).toMatchObject(EXPECTED_ITEMS);
  });

  test("concurrent imports double nothing", async () => {
    await Promise.all([1, 2, 3].map(() => importPrices(CLEAN_FILE)));

    expect(await listPrices()).toMatchObject(EXPECTED_ITEMS);
  });

  test("an import alters no quote by default", async () => {
    await importPrices(CLEAN_FILE);
    const { offer } = await createOffer(system, { owner });

    expect(offer.quoteMinCents).toBeNull();
  });

  test("a chosen job type applies to every row", async () => {
    await importPrices(CLEAN_FILE, { jobType: "leak_repair" });

    expect(await listPrices()).toMatchObject([
      { jobType: "leak_repair" },
      { jobType: "leak_repair" },
    ]);
  });

  test("10,000 rows are accepted", async () => {
    expect(await importPrices(buildPriceCsv(10_000))).toMatchObject({
      newCount: 10_000,
    });
  });
});
