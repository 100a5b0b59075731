import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import { listAllContacts } from "../contacts/import-contacts";
import { writeCsv } from "./write-csv";

export async function exportClients(
  db: Database,
  actor: ProfessionalActor,
): Promise<string> {
  return writeCsv(await listAllContacts(db, actor), {
    Name: (contact) => contact.name,
    "E-mail": (contact) => contact.email,
    Phone: (contact) => contact.phone,
    Address: (contact) => contact.addressText,
    "Postal code": (contact) => contact.postcode,
    Notes: (contact) => contact.notes,
  });
}
