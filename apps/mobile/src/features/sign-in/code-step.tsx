import {
  signInCodeSchema,
  verifyCodeSchema,
} from "@doorstep/contract/accounts";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormTextField } from "../../components/forms/form-text-field";
import { SubmitButton } from "../../components/forms/submit-button";
import { useSubmit } from "../../components/forms/use-submit";
import { MutationButton } from "../../components/mutation-button";
import { Screen } from "../../components/screen";
import { readData } from "../../platform/http-client";
import { useRuntime } from "../../platform/runtime";
import { beginSession } from "../../platform/session";
import { Notice } from "../../ui/notice";
import { Text } from "../../ui/text";
import { SPACING, TYPOGRAPHY } from "../../ui/tokens";
import { rethrowSignInError } from "./sign-in-error";

export function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}): ReactNode {
  const runtime = useRuntime();
  const form = useForm({
    resolver: zodResolver(verifyCodeSchema),
    defaultValues: { email, code: "" },
  });
  const submission = useSubmit(form, async (body) => {
    const session = await readData(
      runtime.http.POST("/v1/auth/verify", { body }),
    ).catch(rethrowSignInError);
    await beginSession(runtime, session);
  });
  const resend = useMutation({
    mutationFn: () =>
      runtime.http
        .POST("/v1/auth/request-code", { body: { email } })
        .catch(rethrowSignInError),
    onSuccess() {
      form.resetField("code");
      form.setFocus("code");
    },
  });

  // A complete code, typed, pasted or autofilled, is submitted without a further tap.
  const completeCode = signInCodeSchema.safeParse(
    useWatch({ control: form.control, name: "code" }),
  ).data;
  const submitCode = useEffectEvent(submission.submit);
  useEffect(() => {
    if (completeCode) submitCode();
  }, [completeCode]);

  return (
    <Screen
      title="Check your e-mail"
      onBack={onBack}
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      <Text color="muted">
        We sent a 6-digit code to <Text variant="strong">{email}</Text>. It
        works for 10 minutes.
      </Text>
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.submit}
        style={{
          fontSize: TYPOGRAPHY.amount.fontSize,
          letterSpacing: SPACING.sm,
          textAlign: "center",
        }}
      />
      {resend.isSuccess && (
        <Notice tone="success" title="We sent a new code." />
      )}
      <MutationButton
        label="Send a new code"
        variant="quiet"
        mutation={resend}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
