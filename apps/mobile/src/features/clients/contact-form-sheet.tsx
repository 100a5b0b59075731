import { contactInputSchema } from "@doorstep/contract/contacts";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { useApi, type Schemas } from "../../platform/runtime";

interface ContactFormSheetProps {
  /** The contact to edit. Without one, the sheet creates a contact. */
  contact?: Schemas["Contact"];
  initialName?: string;
  onSaved?: (contact: Schemas["Contact"]) => void;
  onClose: () => void;
  /** Rendered beneath the fields. */
  children?: ReactNode;
}

export function ContactFormSheet({
  contact,
  initialName = "",
  onSaved,
  onClose,
  children,
}: ContactFormSheetProps): ReactNode {
  const api = useApi();
  const createContact = api.useMutation("post", "/v1/contacts");
  const updateContact = api.useMutation("put", "/v1/contacts/{id}");
  const form = useForm({
    resolver: zodResolver(contactInputSchema),
    defaultValues: {
      name: contact?.name ?? initialName,
      phone: contact?.phone ?? "",
      email: contact?.email ?? "",
      addressText: contact?.addressText ?? "",
      postcode: contact?.postcode ?? "",
      notes: contact?.notes ?? "",
    },
  });

  // Autofill would offer the professional's own details, not the client's.
  const fieldProps = { control: form.control, autoComplete: "off" } as const;

  return (
    <FormSheet
      title={contact ? "Edit client" : "New client"}
      form={form}
      submitLabel="Save client"
      save={async (body) => {
        const savedContact = contact
          ? await updateContact.mutateAsync({
              params: { path: { id: contact.id } },
              body,
            })
          : await createContact.mutateAsync({ body });
        onSaved?.(savedContact);
      }}
      onClose={onClose}
    >
      <FormTextField
        {...fieldProps}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        name="phone"
        label="Phone"
        inputMode="tel"
      />
      <FormTextField
        {...fieldProps}
        name="email"
        label="E-mail"
        hint="For confirmations, reminders and invoices."
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        name="addressText"
        label="Address"
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="postcode"
        label="ZIP or postcode"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        {...fieldProps}
        name="notes"
        label="Private notes"
        hint="Only you see these."
        multiline
      />
      {children}
    </FormSheet>
  );
}
