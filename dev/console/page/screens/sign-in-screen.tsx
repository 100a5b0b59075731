import type { VNode } from "preact";
import { useState } from "preact/hooks";
import { readBody } from "../../../api-client";
import { DEMO_HOMEOWNER } from "../../../demo/data/homeowners";
import { Field, Form, type FieldReader } from "../components/form";
import { api } from "../platform/api";
import { usePath } from "../platform/router";
import { ACCOUNT_CLOSED_PATH, startSession } from "../platform/session";

export function SignInScreen(): VNode {
  const path = usePath();
  const [email, setEmail] = useState("");

  async function requestCode(readField: FieldReader): Promise<void> {
    const body = { email: readField("email") };
    await api.POST("/v1/client/auth/request-code", { body });
    setEmail(body.email);
  }

  async function verifyCode(readField: FieldReader): Promise<void> {
    const body = { email, code: readField("code") };
    const { token } = await readBody(
      api.POST("/v1/client/auth/verify", { body }),
    );
    startSession(token);
  }

  return (
    <>
      {path === ACCOUNT_CLOSED_PATH && (
        <p class="notice success" role="status">
          Your account is closed, and your data will be erased within 30 days.
        </p>
      )}
      <h1>Play the homeowner</h1>
      <p class="muted">
        This page stands in for the app that homeowners use. Post a job here and
        it reaches professionals in the Doorstep app.
      </p>
      <section class="card stack">
        {email ? (
          <>
            <Form submitLabel="Sign in" onSubmit={verifyCode}>
              <p>
                We sent a code to <strong>{email}</strong>. You'll find it in
                the inbox on this page.
              </p>
              <Field label="Code">
                <input
                  name="code"
                  inputMode="numeric"
                  autocomplete="one-time-code"
                />
              </Field>
            </Form>
            <button class="button secondary" onClick={() => setEmail("")}>
              Back
            </button>
          </>
        ) : (
          <Form submitLabel="Send code" onSubmit={requestCode}>
            <Field label="E-mail">
              <input
                name="email"
                type="email"
                defaultValue={DEMO_HOMEOWNER.email}
              />
            </Field>
            <p class="muted">
              Keep this address to be the demo homeowner, or enter any other to
              start fresh.
            </p>
          </Form>
        )}
      </section>
    </>
  );
}
