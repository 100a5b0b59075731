import { updateUserSchema } from "@doorstep/contract/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { useAccount } from "../../platform/account";
import { useApi } from "../../platform/runtime";

export function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { displayName } = useAccount().user;
  const updateUser = useApi().useMutation("patch", "/v1/me");
  const form = useForm({
    resolver: zodResolver(updateUserSchema),
    defaultValues: { displayName },
  });

  return (
    <FormSheet
      title="Change your name"
      form={form}
      save={(body) => updateUser.mutateAsync({ body })}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your clients and your team see it."
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormSheet>
  );
}
