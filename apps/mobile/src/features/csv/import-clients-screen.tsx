import { formatAddress } from "@doorstep/domain/addresses";
import type { ReactNode } from "react";
import { useRuntime, type Schemas } from "../../platform/runtime";
import { ListRow } from "../../ui/list-row";
import { ImportScreen } from "./import-screen";
import { useCsvImport, type ImportQuery } from "./use-csv-import";

export function ImportClientsScreen(): ReactNode {
  const { http } = useRuntime();
  const csvImport = useCsvImport<ImportQuery, Schemas["ClientImportPreview"]>({
    initialQuery: {},
    postPreview: (request) => http.POST("/v1/imports/clients/preview", request),
    postImport: (request) => http.POST("/v1/imports/clients", request),
  });

  return (
    <ImportScreen
      kind="clients"
      csvImport={csvImport}
      exampleRows={csvImport.draft?.preview.examples.map((contact, index) => (
        <ListRow
          key={index}
          title={contact.name}
          subtitle={[formatAddress(contact), contact.phone, contact.email]
            .filter(Boolean)
            .join("\n")}
        />
      ))}
    />
  );
}
