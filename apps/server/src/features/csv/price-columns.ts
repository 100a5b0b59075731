import type { ColumnRules } from "./recognize-columns";

export const PRICE_COLUMNS: ColumnRules = {
  requiredGroups: [["name", "jobType"], ["price"]],
  fields: [
    {
      field: "name",
      headers: [
        "name",
        "item name",
        "service name",
        "product name",
        "product/service name",
        "product/service full name",
        "product/service",
        "task name",
        "item",
        "service",
        "product",
        "task",
        "job",
        "title",
        "description",
      ],
    },
    {
      // "Cost" is absent on purpose: in other products' exports it is what the business pays.
      field: "price",
      headers: [
        "lowest price",
        "min price",
        "minimum price",
        "price min",
        "price from",
        "price",
        "unit price",
        "sales price/rate",
        "sales price",
        "sale price",
        "selling price",
        "retail price",
        "list price",
        "flat rate",
        "rate",
        "amount",
        "charge",
      ],
    },
    {
      field: "maxPrice",
      headers: [
        "highest price",
        "max price",
        "maximum price",
        "price max",
        "price to",
      ],
    },
    {
      field: "calloutFee",
      headers: ["callout fee", "callout", "trip charge", "trip fee"],
    },
    { field: "currency", headers: ["currency", "currency code"] },
    { field: "unit", headers: ["unit", "unit of measure", "uom", "per"] },
    { field: "trade", headers: ["trade"] },
    { field: "jobType", headers: ["job type"] },
    { field: "active", headers: ["active", "is active", "active status"] },
  ],
};
