import { getInvoiceFilename } from "@doorstep/domain/invoice-names";
import type { Context } from "../../platform/context";
import { readSnapshot } from "../../platform/database/transaction";
import { awaitPort } from "../../platform/port-timeout";
import { getBusinessRow } from "../businesses/businesses";
import { getPhotoKey } from "../media/photos";
import { listLineItems } from "../payments/get-bill";
import { findPayment } from "../payments/payments";
import { drawInvoice } from "./draw-invoice";
import { buildInvoiceText } from "./invoice-text";

async function readLogo(
  context: Context,
  photoId: string | null,
): Promise<Buffer | null> {
  if (!photoId) return null;

  const pendingFile = context.ports.fileStore.readFile(
    getPhotoKey(photoId, "thumbnail"),
  );

  return awaitPort(context, pendingFile, "service_unavailable");
}

/** Renders the job's invoice, or its receipt once paid. Resolves to null while no payment is requested. */
export async function renderInvoice(
  context: Context,
  jobId: string,
): Promise<{ filename: string; content: Buffer } | null> {
  // One snapshot, so that a withdrawal and an edit cannot come between the total and its lines.
  const { job, payment, lineItems } = await readSnapshot(
    context,
    async (db) => ({
      job: await db
        .selectFrom("jobs")
        .selectAll()
        .where("id", "=", jobId)
        .executeTakeFirst(),
      payment: await findPayment(db, jobId),
      lineItems: await listLineItems(db, jobId),
    }),
  );
  if (!job || !payment?.invoiceNumber) return null;

  const { locale } = context.settings;
  const { invoiceNumber } = payment;
  const business = await getBusinessRow(context.db, job.businessId);
  const text = buildInvoiceText({
    business,
    job,
    payment,
    invoiceNumber,
    lineItems,
    locale,
  });
  const logo = await readLogo(context, business.logoPhotoId);

  return {
    filename: getInvoiceFilename(payment.status, invoiceNumber),
    content: await drawInvoice(
      text,
      { color: business.brandColor, logo },
      locale,
    ),
  };
}
