import type { VNode } from "preact";
import { useState } from "preact/hooks";
import type { SampleJob, ToolState } from "../../tool-contract";
import { Field, Form, type FieldReader } from "../components/form";
import { openPath } from "../platform/router";
import { sessionToken, startSession } from "../platform/session";
import { callTool } from "../platform/tool-client";

async function sendJob(readField: FieldReader): Promise<void> {
  const { token, requestId } = await callTool<SampleJob>("sample-jobs", {
    businessId: readField("businessId"),
    token: sessionToken,
  });
  const path = `/requests/${requestId}`;

  if (token === sessionToken) openPath(path);
  else startSession(token, path);
}

export function SampleJobTool({
  businesses,
}: Pick<ToolState, "businesses">): VNode {
  const [chosenId, setChosenId] = useState("");
  const business =
    businesses.find(({ id }) => id === chosenId) ?? businesses[0];
  if (!business)
    return (
      <p class="muted">
        Set up a business in the app, then send it a job from here.
      </p>
    );

  return (
    <Form submitLabel="Send me a job" onSubmit={sendJob}>
      <Field label="Your business">
        <select
          name="businessId"
          value={business.id}
          onInput={(event) => setChosenId(event.currentTarget.value)}
        >
          {businesses.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
      </Field>
      <p class="muted">
        Posts a job that fits this business. The offer appears in the app, and
        you play its homeowner here.
      </p>
    </Form>
  );
}
