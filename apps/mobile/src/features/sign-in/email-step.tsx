import { requestCodeSchema } from "@doorstep/contract/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useStore } from "zustand";
import { FormTextField } from "../../components/forms/form-text-field";
import { SubmitButton } from "../../components/forms/submit-button";
import { useSubmit } from "../../components/forms/use-submit";
import { Screen } from "../../components/screen";
import { useRuntime } from "../../platform/runtime";
import { BrandMark } from "../../ui/brand-mark";
import { Column } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { rethrowSignInError } from "./sign-in-error";

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  onCodeSent,
}: EmailStepProps): ReactNode {
  const { http, sessionStore } = useRuntime();
  const hasSessionExpired = useStore(
    sessionStore,
    (state) => state.expiredUserId !== null,
  );
  const form = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { email: initialEmail },
  });
  const submission = useSubmit(form, async (body) => {
    await http
      .POST("/v1/auth/request-code", { body })
      .catch(rethrowSignInError);
    onCodeSent(body.email);
  });

  return (
    <Screen footer={<SubmitButton label="Send code" submission={submission} />}>
      <Column gap="xxl" justify="center" fill>
        <Column align="center">
          <BrandMark size={96} />
          <Text variant="amount" role="heading">
            Doorstep
          </Text>
          <Text variant="heading" color="muted" align="center">
            Paying work near you.{"\n"}No fee per lead.
          </Text>
        </Column>
        {hasSessionExpired && (
          <Notice
            tone="primary"
            title="Your session has ended. Sign in again."
          />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail"
          hint="We'll send you a code to sign in. New here? The same code starts your account."
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submission.submit}
        />
      </Column>
    </Screen>
  );
}
