import { updateUserSchema } from "@doorstep/contract/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Avatar } from "../../components/avatar";
import { FormTextField } from "../../components/forms/form-text-field";
import { SubmitButton } from "../../components/forms/submit-button";
import { useSubmit } from "../../components/forms/use-submit";
import { MutationButton } from "../../components/mutation-button";
import { Screen } from "../../components/screen";
import { formatTrades } from "../../components/trades";
import { useAccount, useSetAccount } from "../../platform/account";
import { useApi, type Schemas } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { SignOutButton } from "../settings/sign-out-button";

interface InvitationProps {
  invitation: Schemas["ReceivedInvitation"];
}

function DeclineButton({ invitation }: InvitationProps): ReactNode {
  const decline = useApi().useMutation(
    "post",
    "/v1/me/invitations/{id}/decline",
  );

  return (
    <MutationButton
      label="Decline"
      variant="quiet"
      mutation={decline}
      confirmation={{
        title: "Decline this invitation?",
        message: `You can set up your own business instead. To join ${invitation.businessName} later, you'll need a new invitation.`,
        confirmLabel: "Decline invitation",
      }}
      onPress={() =>
        decline.mutate({ params: { path: { id: invitation.id } } })
      }
    />
  );
}

export function JoinTeamScreen({ invitation }: InvitationProps): ReactNode {
  const { user, business: draftBusiness } = useAccount();
  const accept = useApi().useMutation(
    "post",
    "/v1/me/invitations/{id}/accept",
    { onSuccess: useSetAccount() },
  );
  const form = useForm({
    resolver: zodResolver(updateUserSchema),
    defaultValues: { displayName: user.displayName },
  });
  const submission = useSubmit(form, (body) =>
    accept.mutateAsync({ params: { path: { id: invitation.id } }, body }),
  );

  return (
    <Screen
      title="Join a team"
      onBack={null}
      actions={<SignOutButton />}
      footer={
        <>
          <SubmitButton label="Join team" submission={submission} />
          <DeclineButton invitation={invitation} />
        </>
      }
    >
      <Column align="center">
        <Avatar
          name={invitation.businessName}
          photoUrl={invitation.logoUrl}
          size={88}
        />
        <Text variant="title" align="center">
          {invitation.businessName}
        </Text>
        <Text color="muted" align="center">
          {invitation.ownerName} invited you for{" "}
          {formatTrades(invitation.trades)}. You'll see the jobs assigned to
          you, and keep your own hours.
        </Text>
      </Column>
      {draftBusiness && (
        <Notice
          tone="warning"
          title={`Joining discards your unfinished setup of ${draftBusiness.name}`}
        />
      )}
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team and clients see it."
        autoCapitalize="words"
        autoComplete="name"
      />
    </Screen>
  );
}
