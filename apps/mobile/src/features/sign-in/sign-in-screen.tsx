import { useState, type ReactNode } from "react";
import { DeletionReceiptGate } from "../deletion/deletion-receipt";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";

function SignInSteps(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: "",
    isCodeSent: false,
  });

  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      initialEmail={email}
      onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}

export function SignInScreen(): ReactNode {
  return (
    <DeletionReceiptGate>
      <SignInSteps />
    </DeletionReceiptGate>
  );
}
