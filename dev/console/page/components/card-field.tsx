import type { VNode } from "preact";
import { settings } from "../platform/tool-client";
import { Field } from "./form";

export function CardField({ isOptional }: { isOptional?: boolean }): VNode {
  return (
    <Field label="Card">
      <select name="cardToken">
        {settings.testCards.map(({ token, label }) => (
          <option key={token} value={token}>
            {label}
          </option>
        ))}
        {isOptional && <option value="">None, pay when billed</option>}
      </select>
    </Field>
  );
}
