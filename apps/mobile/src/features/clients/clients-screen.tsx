import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import Contact from "lucide-react-native/icons/contact";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PagedList } from "../../components/paged-list";
import { Screen } from "../../components/screen";
import { SearchField } from "../../components/search-field";
import { useApi } from "../../platform/runtime";
import { useDebouncedSearch } from "../../platform/use-debounced-search";
import { usePagingOptions } from "../../platform/use-paging-options";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { IconButton } from "../../ui/icon-button";
import { SPACING } from "../../ui/tokens";
import { ExportButton } from "../csv/export-button";
import { ContactCard } from "./contact-card";
import { ContactFormSheet } from "./contact-form-sheet";

function useContactList(search: string) {
  return useApi().useInfiniteQuery(
    "get",
    "/v1/contacts",
    { params: { query: { search } } },
    {
      ...usePagingOptions(),
      placeholderData: keepPreviousData,
      // Only the unfiltered list is kept for offline use.
      ...(search !== "" && { gcTime: 0 }),
    },
  );
}

function openImport(): void {
  router.push("/import/clients");
}

function NoClients({ search }: { search: string }): ReactNode {
  return search === "" ? (
    <EmptyState
      icon={Contact}
      title="No clients yet"
      message="Add the people you already work for. Clients who book you through Doorstep join by themselves."
    >
      <Button
        label="Import a client list"
        variant="secondary"
        onPress={openImport}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No client matches"
      message="Try part of a name, a street or a phone number."
    />
  );
}

export function ClientsScreen(): ReactNode {
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const debouncedSearch = useDebouncedSearch(search);
  const contactList = useContactList(debouncedSearch);

  return (
    <Screen
      title="Clients"
      isScrollable={false}
      actions={
        <>
          <IconButton
            label="Import clients"
            icon={Import}
            onPress={openImport}
          />
          <ExportButton kind="clients" />
        </>
      }
      footer={
        <Button
          label="Add client"
          icon={Plus}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <View
        style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs }}
      >
        <SearchField label="Search clients" onSearch={setSearch} />
      </View>
      <PagedList
        // A new search starts at the top of its results.
        key={debouncedSearch}
        query={contactList}
        renderItem={(contact) => <ContactCard contact={contact} />}
        emptyState={<NoClients search={debouncedSearch} />}
      />
      {isAdding && (
        <ContactFormSheet
          initialName={search}
          onSaved={(contact) => router.push(`/clients/${contact.id}`)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
