import { expect, test } from "vitest";
import { selectInitialPreviewItems } from "./price-preview";

function buildItem(jobType, fields) {
  return { trade: "plumbing", jobType, active: true, ...fields };
}

test("up to three items all start selected", () => {
  const items = ["leak_repair", "sump_pump", "other"].map((jobType) =>
    buildItem(jobType),
  );

  expect(selectInitialPreviewItems(items)).toEqual(items);
});

test("of four items, those of the first job type start selected", () => {
  const items = ["leak_repair", "sump_pump", "leak_repair", "water_heater"].map(
    (jobType) => buildItem(jobType),
  );

  expect(selectInitialPreviewItems(items)).toEqual([items[0], items[2]]);
});

test("general work of two trades is not added together", () => {
  const items = ["plumbing", "roofing", "painting", "masonry"].map((trade) =>
    buildItem("general_work", { trade }),
  );

  expect(selectInitialPreviewItems(items)).toEqual([items[0]]);
});

test("an inactive item does not start selected", () => {
  const items = [buildItem("leak_repair", { active: false })];

  expect(selectInitialPreviewItems(items)).toEqual([]);
});

test("a long list of Other items is not added up", () => {
  const items = Array.from({ length: 50 }, () => buildItem("other"));

  expect(selectInitialPreviewItems(items)).toEqual([]);
});
