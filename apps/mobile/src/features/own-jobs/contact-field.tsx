import { keepPreviousData } from "@tanstack/react-query";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import { useState, type ReactNode } from "react";
import { Avatar } from "../../components/avatar";
import { QueryView } from "../../components/query-view";
import { RowAction } from "../../components/row-action";
import { SearchField } from "../../components/search-field";
import { isPermanentError } from "../../platform/query-client";
import { useApi, type Schemas } from "../../platform/runtime";
import { useDebouncedSearch } from "../../platform/use-debounced-search";
import { Field } from "../../ui/field";
import { ListGroup, ListRow } from "../../ui/list-row";
import { ContactFormSheet } from "../clients/contact-form-sheet";

/** Few enough to fit between the search box and the keyboard. */
const SUGGESTION_COUNT = 3;

function ContactRow({
  contact,
  ...row
}: {
  contact: Schemas["Contact"];
  trailing?: ReactNode;
  onPress: () => void;
}): ReactNode {
  return (
    <ListRow
      {...row}
      title={contact.name}
      subtitle={contact.addressText}
      leading={<Avatar name={contact.name} size={36} />}
    />
  );
}

function ContactSearch({
  onChoose,
}: {
  onChoose: (contact: Schemas["Contact"]) => void;
}): ReactNode {
  const [search, setSearch] = useState("");
  const [isAdding, setIsAdding] = useState(false);
  const debouncedSearch = useDebouncedSearch(search);
  const query = useApi().useQuery(
    "get",
    "/v1/contacts",
    { params: { query: { search: debouncedSearch, limit: SUGGESTION_COUNT } } },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );

  return (
    <>
      <SearchField label="Search clients" onSearch={setSearch} />
      <QueryView query={query} skeletonCardCount={1}>
        {({ items }) => (
          <ListGroup>
            {items.map((contact) => (
              <ContactRow
                key={contact.id}
                contact={contact}
                onPress={() => onChoose(contact)}
              />
            ))}
            <ListRow
              icon={UserRoundPlus}
              title="Add a new client"
              onPress={() => setIsAdding(true)}
            />
          </ListGroup>
        )}
      </QueryView>
      {isAdding && (
        <ContactFormSheet
          initialName={search}
          onSaved={onChoose}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

interface ContactFieldProps {
  /** Empty while no contact is chosen. */
  contactId: string;
  error: string | undefined;
  onChange: (contactId: string) => void;
}

export function ContactField({
  contactId,
  error,
  onChange,
}: ContactFieldProps): ReactNode {
  const [chosenContact, setChosenContact] = useState<Schemas["Contact"]>();
  const query = useApi().useQuery(
    "get",
    "/v1/contacts/{id}",
    { params: { path: { id: contactId } } },
    { enabled: contactId !== "", placeholderData: chosenContact },
  );

  const hint =
    contactId !== "" && query.data?.receivesEmails === false
      ? `Tell ${query.data.name} the time yourself: they get no confirmation, reminder or invoice by e-mail.`
      : undefined;

  function chooseContact(contact: Schemas["Contact"]): void {
    setChosenContact(contact);
    onChange(contact.id);
  }

  return (
    <Field label="Client" hint={hint} error={error}>
      {contactId === "" || isPermanentError(query.error) ? (
        <ContactSearch onChoose={chooseContact} />
      ) : (
        <QueryView query={query} skeletonCardCount={1}>
          {(contact) => (
            <ListGroup>
              <ContactRow
                contact={contact}
                trailing={<RowAction label="Change" />}
                onPress={() => onChange("")}
              />
            </ListGroup>
          )}
        </QueryView>
      )}
    </Field>
  );
}
