import { buffer } from "node:stream/consumers";
import { drawLineItems, drawTotals } from "./draw-line-items";
import type { InvoiceText } from "./invoice-text";
import {
  MARGIN,
  createPdf,
  drawRow,
  getRightEdge,
  type Pdf,
} from "./pdf-document";

interface Brand {
  color: string;
  /** A JPEG image. */
  logo: Buffer | null;
}

const LOGO_SIZE = 52;
const TITLE_WIDTH = 130;
const DETAILS_WIDTH = 230;
const SECTION_GAP = 32;

function drawHeader(pdf: Pdf, text: InvoiceText, logo: Buffer | null): void {
  if (logo) {
    pdf
      .save()
      .roundedRect(MARGIN, MARGIN, LOGO_SIZE, LOGO_SIZE, 8)
      .clip()
      .image(logo, MARGIN, MARGIN, {
        fit: [LOGO_SIZE, LOGO_SIZE],
        align: "center",
        valign: "center",
      })
      .restore();
  }

  const titleColumn = {
    x: getRightEdge(pdf) - TITLE_WIDTH,
    width: TITLE_WIDTH,
  };
  pdf.y = MARGIN - 3;
  drawRow(pdf, [
    { ...titleColumn, text: text.title, style: "title", align: "right" },
  ]);
  drawRow(pdf, [
    { ...titleColumn, text: text.number, style: "muted", align: "right" },
  ]);

  const nameX = logo ? MARGIN + LOGO_SIZE + 14 : MARGIN;
  const nameColumn = { x: nameX, width: titleColumn.x - nameX };
  pdf.y = MARGIN + 8;
  drawRow(pdf, [{ ...nameColumn, text: text.businessName, style: "heading" }]);
  drawRow(pdf, [{ ...nameColumn, text: text.businessPlace, style: "muted" }]);

  pdf.y = Math.max(pdf.y, MARGIN + LOGO_SIZE) + SECTION_GAP;
}

function drawClientAndDetails(pdf: Pdf, text: InvoiceText): void {
  const top = pdf.y;
  const detailsColumn = {
    x: getRightEdge(pdf) - DETAILS_WIDTH,
    width: DETAILS_WIDTH,
  };
  for (const { label, value } of text.details) {
    drawRow(pdf, [
      { ...detailsColumn, text: label, style: "muted" },
      { ...detailsColumn, text: value, style: "body", align: "right" },
    ]);
    pdf.y += 3;
  }
  const detailsBottom = pdf.y;

  const clientColumn = {
    x: MARGIN,
    width: detailsColumn.x - MARGIN - SECTION_GAP,
  };
  pdf.y = top;
  drawRow(pdf, [{ ...clientColumn, text: "Billed to", style: "muted" }]);
  pdf.y += 2;
  drawRow(pdf, [{ ...clientColumn, text: text.clientName, style: "strong" }]);
  drawRow(pdf, [{ ...clientColumn, text: text.clientAddress, style: "body" }]);

  pdf.y = Math.max(pdf.y, detailsBottom) + SECTION_GAP;
}

/** Adds the color band and the footer to every page, once the page count is known. */
function drawPageFrames(
  pdf: Pdf,
  documentName: string,
  brandColor: string,
): void {
  const pageCount = pdf.bufferedPageRange().count;

  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    pdf.rect(0, 0, pdf.page.width, 12).fill(brandColor);

    // Text inside the bottom margin would start a new page.
    pdf.page.margins.bottom = 0;
    pdf.y = pdf.page.height - MARGIN;
    const pageNumberX = getRightEdge(pdf) - 80;
    drawRow(pdf, [
      {
        text: documentName,
        style: "caption",
        x: MARGIN,
        width: pageNumberX - MARGIN,
      },
      {
        text: `Page ${pageIndex + 1} of ${pageCount}`,
        style: "caption",
        x: pageNumberX,
        width: 80,
        align: "right",
      },
    ]);
  }
}

export function drawInvoice(
  text: InvoiceText,
  brand: Brand,
  locale: string,
): Promise<Buffer> {
  const documentName = `${text.businessName} · ${text.title} ${text.number}`;
  const pdf = createPdf(
    { Title: documentName, Author: text.businessName },
    locale,
  );

  drawHeader(pdf, text, brand.logo);
  drawClientAndDetails(pdf, text);
  drawRow(pdf, [
    {
      text: text.jobTitle,
      style: "heading",
      x: MARGIN,
      width: getRightEdge(pdf) - MARGIN,
    },
  ]);
  pdf.y += 12;
  drawLineItems(pdf, text.lines, brand.color);
  drawTotals(pdf, text, brand.color);
  drawPageFrames(pdf, documentName, brand.color);
  pdf.end();

  return buffer(pdf);
}
