/** Page setup and text rows on top of pdfkit. Lengths are in points, and `pdf.y` is the cursor. */
import PDFDocument from "pdfkit";
import { BOLD_FONT, REGULAR_FONT } from "./fonts";

export type Pdf = PDFKit.PDFDocument;

export const MARGIN = 54;
export const RULE_COLOR = "#E2E5EA";

const LETTER_PAPER_REGIONS = ["US", "CA", "MX"];

const TEXT_STYLES = {
  title: { font: BOLD_FONT, size: 24, color: "#111827" },
  heading: { font: BOLD_FONT, size: 15, color: "#111827" },
  strong: { font: BOLD_FONT, size: 11.5, color: "#111827" },
  body: { font: REGULAR_FONT, size: 10, color: "#111827" },
  muted: { font: REGULAR_FONT, size: 10, color: "#535B69" },
  caption: { font: BOLD_FONT, size: 8.5, color: "#535B69" },
};

export interface Cell {
  text: string;
  style: keyof typeof TEXT_STYLES;
  x: number;
  width: number;
  align?: "right";
}

export function createPdf(info: PDFKit.DocumentInfo, locale: string): Pdf {
  const region = new Intl.Locale(locale).maximize().region ?? "";

  return new PDFDocument({
    size: LETTER_PAPER_REGIONS.includes(region) ? "LETTER" : "A4",
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 72 },
    lang: locale,
    info,
    bufferPages: true,
  });
}

export function getRightEdge(pdf: Pdf): number {
  return pdf.page.width - MARGIN;
}

/** Applies the cell's style to `pdf`, and returns its text as one paragraph. */
function prepareCell(pdf: Pdf, cell: Cell): string {
  const { font, size, color } = TEXT_STYLES[cell.style];
  pdf.font(font).fontSize(size).fillColor(color);

  return cell.text.normalize().replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, " ");
}

export function measureRow(pdf: Pdf, cells: Cell[]): number {
  return Math.max(
    ...cells.map((cell) =>
      pdf.heightOfString(prepareCell(pdf, cell), { width: cell.width }),
    ),
  );
}

/** Draws `cells` side by side at the cursor, and moves the cursor below the tallest. */
export function drawRow(pdf: Pdf, cells: Cell[]): void {
  const top = pdf.y;
  const height = measureRow(pdf, cells);

  for (const cell of cells)
    pdf.text(prepareCell(pdf, cell), cell.x, top, {
      width: cell.width,
      align: cell.align,
    });

  pdf.y = top + height;
}

export function drawRule(pdf: Pdf, color: string, lineWidth: number): void {
  pdf
    .moveTo(MARGIN, pdf.y)
    .lineTo(getRightEdge(pdf), pdf.y)
    .lineWidth(lineWidth)
    .stroke(color);
}

export function hasSpaceFor(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.maxY();
}
