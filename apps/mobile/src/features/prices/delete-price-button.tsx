import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useApi, type Schemas } from "../../platform/runtime";

export function DeletePriceButton({
  item,
  onDeleted,
}: {
  item: Schemas["PriceItem"];
  onDeleted: () => void;
}): ReactNode {
  const deleteItem = useApi().useMutation("delete", "/v1/price-items/{id}", {
    onSuccess: onDeleted,
  });

  return (
    <MutationButton
      label="Delete price"
      variant="danger"
      mutation={deleteItem}
      confirmation={{
        title: "Delete this price?",
        message: "Offers and bills that already use it stay as they are.",
        confirmLabel: "Yes, delete it",
      }}
      onPress={() => deleteItem.mutate({ params: { path: { id: item.id } } })}
    />
  );
}
