import { invitationInputSchema } from "@doorstep/contract/teams";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { useBusiness } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { TradesField } from "./trades-field";

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const sendInvitation = useApi().useMutation("post", "/v1/team/invitations");
  const form = useForm({
    resolver: zodResolver(invitationInputSchema),
    defaultValues: { email: "", trades: useBusiness().trades },
  });

  return (
    <FormSheet
      title="Invite a member"
      submitLabel="Send invitation"
      form={form}
      save={(body) => sendInvitation.mutateAsync({ body })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail"
        hint="They join by signing in with this address."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TradesField control={form.control} name="trades" />
    </FormSheet>
  );
}
