import { PERSONAL_DATA_FILENAME } from "@doorstep/contract/deletion";
import type { VNode } from "preact";
import { useState } from "preact/hooks";
import { readBody, type Schemas } from "../../../api-client";
import { ActionButton } from "../components/action-button";
import { Field, Form, type FieldReader } from "../components/form";
import { QueryView } from "../components/query-view";
import { api, saveFile } from "../platform/api";
import { useQuery } from "../platform/queries";
import { ACCOUNT_CLOSED_PATH, endSession } from "../platform/session";

function NameForm({ client }: { client: Schemas["Client"] }): VNode {
  const [isSaved, setIsSaved] = useState(false);

  async function saveName(readField: FieldReader): Promise<void> {
    await api.PATCH("/v1/client/me", {
      body: { firstName: readField("firstName") },
    });
    setIsSaved(true);
  }

  return (
    <Form
      submitLabel="Save name"
      onSubmit={saveName}
      onInput={() => setIsSaved(false)}
    >
      <Field label="First name, as businesses see it">
        <input name="firstName" defaultValue={client.firstName} />
      </Field>
      {isSaved && (
        <p class="notice success" role="status">
          Saved.
        </p>
      )}
    </Form>
  );
}

async function downloadData(): Promise<void> {
  const content = await readBody(
    api.GET("/v1/client/me/data", { parseAs: "blob" }),
  );
  saveFile(content, PERSONAL_DATA_FILENAME);
}

async function signOut(): Promise<void> {
  await api.POST("/v1/auth/sign-out");
  endSession();
}

async function requestDeletion(): Promise<void> {
  await api.POST("/v1/client/me/deletion-request");
  endSession(ACCOUNT_CLOSED_PATH);
}

export function AccountScreen(): VNode {
  const query = useQuery({
    queryKey: ["me"],
    queryFn: () => readBody(api.GET("/v1/client/me")),
  });

  return (
    <>
      <div class="split">
        <div>
          <h1>Account</h1>
          <p class="muted">{query.data?.email}</p>
        </div>
        <ActionButton label="Sign out" action={signOut} />
      </div>
      <section class="card">
        <QueryView query={query}>
          {(client) => <NameForm client={client} />}
        </QueryView>
      </section>
      <section class="card stack tight">
        <h2>Your data</h2>
        <p class="muted">
          Deleting closes your account at once and erases your personal data
          within 30 days. Payment records are kept as the law requires.
        </p>
        <div class="row">
          <ActionButton label="Download my data" action={downloadData} />
          <ActionButton
            label="Delete my data"
            variant="danger"
            confirmation="Delete your data? Your booked jobs will be cancelled. This can't be undone."
            action={requestDeletion}
          />
        </div>
      </section>
    </>
  );
}
