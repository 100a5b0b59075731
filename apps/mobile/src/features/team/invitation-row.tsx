import Mail from "lucide-react-native/icons/mail";
import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { formatTrades } from "../../components/trades";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { ListRow } from "../../ui/list-row";
import { ErrorNotice, Notice } from "../../ui/notice";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";

interface InvitationProps {
  invitation: Schemas["Invitation"];
}

function InvitationSheet({
  invitation,
  onClose,
}: InvitationProps & { onClose: () => void }): ReactNode {
  const api = useApi();
  const resend = api.useMutation("post", "/v1/team/invitations/{id}/resend");
  const withdraw = api.useMutation("delete", "/v1/team/invitations/{id}", {
    onSuccess: onClose,
  });
  const request = { params: { path: { id: invitation.id } } };

  return (
    <Sheet
      title="Invitation"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={resend.error} />
          {resend.isSuccess && (
            <Notice tone="success" title="Invitation sent again" />
          )}
          <Button
            label="Resend invitation"
            isBusy={resend.isPending}
            onPress={() => resend.mutate(request)}
          />
          <MutationButton
            label="Withdraw invitation"
            variant="danger"
            mutation={withdraw}
            confirmation={{
              title: "Withdraw this invitation?",
              message: `${invitation.email} won't be able to join unless you invite them again.`,
              confirmLabel: "Yes, withdraw it",
            }}
            onPress={() => withdraw.mutate(request)}
          />
        </>
      }
    >
      <Text color="muted">
        {invitation.email} hasn't joined yet. They join by signing in to
        Doorstep with that address.
      </Text>
    </Sheet>
  );
}

export function InvitationRow({ invitation }: InvitationProps): ReactNode {
  const { formatDate } = useDateFormat();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Mail}
        title={invitation.email}
        subtitle={`${formatTrades(invitation.trades)} · Sent ${formatDate(invitation.sentAt)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InvitationSheet
          invitation={invitation}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
