import { DELETION_DEADLINE_DAYS } from "@doorstep/domain/deletion";
import Eraser from "lucide-react-native/icons/eraser";
import Receipt from "lucide-react-native/icons/receipt";
import type { ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { useAccount, useIsOwner } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { DeleteDataButton } from "./delete-data-button";
import { DownloadDataButton } from "./download-data-button";
import { ImmediateEffects } from "./immediate-effects";

export function DeleteDataScreen(): ReactNode {
  const { user, business } = useAccount();
  const ownedBusiness = useIsOwner() ? business : null;
  const previewQuery = useApi().useQuery(
    "get",
    "/v1/me/deletion-preview",
    undefined,
    // Counts from an earlier visit could understate what is lost.
    { gcTime: 0 },
  );

  return (
    <Screen title="Delete my data" subtitle={user.email}>
      <Section title="Right away">
        <QueryView query={previewQuery} skeletonCardCount={1}>
          {(preview) => <ImmediateEffects preview={preview} />}
        </QueryView>
      </Section>
      <Section title={`Within ${DELETION_DEADLINE_DAYS} days`}>
        <ListGroup>
          <ListRow
            icon={Eraser}
            title="Your personal data is erased"
            subtitle={
              ownedBusiness
                ? "Your details, hours, messages, photos, prices and client list."
                : "Your details, hours, messages and photos."
            }
          />
          <ListRow
            icon={Receipt}
            title="Payment records are kept"
            subtitle="Amounts, tax, dates and invoice numbers, as the law requires."
          />
        </ListGroup>
      </Section>
      <Column gap="sm">
        <DownloadDataButton />
        <DeleteDataButton ownedBusinessName={ownedBusiness?.name} />
      </Column>
    </Screen>
  );
}
