import type { InvoiceLine, InvoiceText } from "./invoice-text";
import {
  MARGIN,
  RULE_COLOR,
  drawRow,
  drawRule,
  getRightEdge,
  hasSpaceFor,
  measureRow,
  type Cell,
  type Pdf,
} from "./pdf-document";

const COLUMN_TITLES: InvoiceLine = {
  label: "Description",
  qty: "Quantity",
  unitPrice: "Price",
  amount: "Amount",
};

const ROW_PADDING = 8;
const TOTALS_WIDTH = 230;
const TOTAL_BOX_HEIGHT = 42;
/** The subtotal, tax, total and note, which stay on one page. */
const TOTALS_HEIGHT = 150;

function buildCells(pdf: Pdf, line: InvoiceLine, style: Cell["style"]): Cell[] {
  const right = getRightEdge(pdf);

  return [
    { text: line.label, style, x: MARGIN, width: right - MARGIN - 252 },
    { text: line.qty, style, x: right - 244, width: 56, align: "right" },
    { text: line.unitPrice, style, x: right - 184, width: 84, align: "right" },
    { text: line.amount, style, x: right - 96, width: 96, align: "right" },
  ];
}

function drawColumnTitles(pdf: Pdf, brandColor: string): void {
  drawRow(pdf, buildCells(pdf, COLUMN_TITLES, "caption"));
  pdf.y += 6;
  drawRule(pdf, brandColor, 1.25);
}

/** Draws the table, and repeats its column titles on each further page. */
export function drawLineItems(
  pdf: Pdf,
  lines: InvoiceLine[],
  brandColor: string,
): void {
  drawColumnTitles(pdf, brandColor);

  for (const line of lines) {
    const cells = buildCells(pdf, line, "body");
    // The last line moves with the totals, so that they never stand alone on a page.
    const reservedHeight = line === lines.at(-1) ? TOTALS_HEIGHT : 0;
    if (
      !hasSpaceFor(
        pdf,
        measureRow(pdf, cells) + 2 * ROW_PADDING + reservedHeight,
      )
    ) {
      pdf.addPage();
      drawColumnTitles(pdf, brandColor);
    }

    pdf.y += ROW_PADDING;
    drawRow(pdf, cells);
    pdf.y += ROW_PADDING;
    drawRule(pdf, RULE_COLOR, 0.75);
  }
}

export function drawTotals(
  pdf: Pdf,
  { subtotals, total, note }: InvoiceText,
  brandColor: string,
): void {
  const column = { x: getRightEdge(pdf) - TOTALS_WIDTH, width: TOTALS_WIDTH };

  pdf.y += 14;
  for (const { label, value } of subtotals) {
    drawRow(pdf, [
      { ...column, text: label, style: "muted" },
      { ...column, text: value, style: "body", align: "right" },
    ]);
    pdf.y += ROW_PADDING;
  }

  // The brand color is a tint behind dark text, because it may be too light for text itself.
  const boxTop = pdf.y;
  pdf
    .save()
    .roundedRect(column.x - 12, boxTop, column.width + 24, TOTAL_BOX_HEIGHT, 6)
    .fillOpacity(0.12)
    .fill(brandColor)
    .restore();
  pdf.y = boxTop + 14;
  drawRow(pdf, [{ ...column, text: total.label, style: "strong" }]);
  pdf.y = boxTop + 10.25;
  drawRow(pdf, [
    { ...column, text: total.value, style: "heading", align: "right" },
  ]);

  pdf.y = boxTop + TOTAL_BOX_HEIGHT + 28;
  drawRow(pdf, [
    {
      text: note,
      style: "muted",
      x: MARGIN,
      width: getRightEdge(pdf) - MARGIN,
    },
  ]);
}
