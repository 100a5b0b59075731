import { ApiError } from "@doorstep/contract/api-error";
import { createContext, type ComponentChildren, type VNode } from "preact";
import { useContext, useRef } from "preact/hooks";
import { useAction } from "../platform/queries";
import { ErrorNotice } from "./error-notice";

/** Returns the text of the form's control of that name. */
export type FieldReader = (name: string) => string;

interface FormProps {
  submitLabel: string;
  submitVariant?: "primary" | "secondary";
  onSubmit: (readField: FieldReader) => Promise<unknown>;
  onInput?: () => void;
  children: ComponentChildren;
}

const FieldErrorContext = createContext<ApiError | null>(null);

/** The server validates. Its error appears beside the control that it names, or else above the button. */
export function Form({
  submitLabel,
  submitVariant = "primary",
  onSubmit,
  onInput,
  children,
}: FormProps): VNode {
  const formRef = useRef<HTMLFormElement>(null);
  const { isPending, error, runAction } = useAction();
  const isFieldError =
    error instanceof ApiError &&
    Boolean(formRef.current?.elements.namedItem(error.field ?? ""));

  function submitForm(form: HTMLFormElement): void {
    const values = new FormData(form);

    runAction(() =>
      onSubmit((name) => {
        const value = values.get(name);

        return typeof value === "string" ? value : "";
      }),
    );
  }

  return (
    <form
      ref={formRef}
      class="stack"
      onInput={onInput}
      onSubmit={(event) => {
        event.preventDefault();
        submitForm(event.currentTarget);
      }}
    >
      <FieldErrorContext value={isFieldError ? error : null}>
        {children}
      </FieldErrorContext>
      {!isFieldError && <ErrorNotice error={error} />}
      <button class={`button ${submitVariant}`} disabled={isPending}>
        {submitLabel}
      </button>
    </form>
  );
}

export function FieldError({ name }: { name: string }): VNode {
  const error = useContext(FieldErrorContext);

  return <ErrorNotice error={error?.field === name && error} />;
}

interface FieldProps {
  label: string;
  children: VNode<{ name: string }>;
}

/** Labels one named control. */
export function Field({ label, children }: FieldProps): VNode {
  return (
    <div class="field">
      <label>
        {label}
        {children}
      </label>
      <FieldError name={children.props.name} />
    </div>
  );
}
