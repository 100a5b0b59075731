import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useApi, type Schemas } from "../../platform/runtime";

interface DeleteContactButtonProps {
  contact: Schemas["Contact"];
  onDeleted: () => void;
}

export function DeleteContactButton({
  contact,
  onDeleted,
}: DeleteContactButtonProps): ReactNode {
  const deleteContact = useApi().useMutation("delete", "/v1/contacts/{id}", {
    onSuccess: onDeleted,
  });

  return (
    <MutationButton
      label="Delete client"
      variant="danger"
      mutation={deleteContact}
      confirmation={{
        title: "Delete this client?",
        message: `The details and notes for ${contact.name} are deleted for good. Finished jobs and payments stay in your records.`,
        confirmLabel: "Yes, delete the client",
      }}
      onPress={() =>
        deleteContact.mutate({ params: { path: { id: contact.id } } })
      }
    />
  );
}
