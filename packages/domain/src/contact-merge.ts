/**
 * Two contacts are one person if they have the same name and share an e-mail address, a phone number
 * or a street address, or if one of them has none of the three. A shared detail alone is not enough,
 * because households and property managers share theirs.
 *
 * Two addresses match if one begins with the whole of the other, as "12 Sample Street, Boston" does with "12 Sample St".
 */
import { listAddressPrefixKeys } from "./addresses";
import { getPhoneKey } from "./phone-numbers";
import { listFoldedWords } from "./text-keys";

interface ContactDetails {
  name: string;
  email: string | null;
  phone: string | null;
  addressText: string;
  postcode: string | null;
  notes: string;
}

interface ContactMerge<Stored> {
  created: ContactDetails[];
  /** Stored contacts with blank fields filled in from a duplicate. */
  updated: Stored[];
  /** The members of `imported` that describe a stored or an earlier contact. */
  duplicates: Set<ContactDetails>;
}

const OPTIONAL_FIELDS = [
  "email",
  "phone",
  "addressText",
  "postcode",
  "notes",
] as const;

/** Ignores word order, so that "Example, Jose" equals "José Example". */
function getNameKey({ name }: ContactDetails): string {
  return listFoldedWords(name).sort().join(" ") || name;
}

interface DetailKeys {
  /** For the e-mail address, the phone number and the whole street address, where present. */
  wholeKeys: string[];
  addressPrefixKeys: string[];
}

function getDetailKeys({
  email,
  phone,
  addressText,
}: ContactDetails): DetailKeys {
  const addressPrefixKeys = listAddressPrefixKeys(addressText);
  const wholeKeys = [
    email ?? "",
    getPhoneKey(phone ?? ""),
    addressPrefixKeys.at(-1) ?? "",
  ].filter((key) => key !== "");

  return { wholeKeys, addressPrefixKeys };
}

/** Finds the same person in constant time, however many contacts share a name. */
class ContactIndex {
  private readonly byName = new Map<string, ContactDetails>();
  private readonly byNameAndDetail = new Map<string, ContactDetails>();
  private readonly byNameAndAddressPrefix = new Map<string, ContactDetails>();

  addContact(contact: ContactDetails): void {
    const nameKey = getNameKey(contact);
    const { wholeKeys, addressPrefixKeys } = getDetailKeys(contact);

    this.byName.set(nameKey, contact);
    for (const key of wholeKeys)
      this.byNameAndDetail.set(`${nameKey}|${key}`, contact);
    for (const key of addressPrefixKeys)
      this.byNameAndAddressPrefix.set(`${nameKey}|${key}`, contact);
  }

  findSamePerson(contact: ContactDetails): ContactDetails | undefined {
    const nameKey = getNameKey(contact);
    const nameMatch = this.byName.get(nameKey);
    if (!nameMatch) return undefined;

    const { wholeKeys, addressPrefixKeys } = getDetailKeys(contact);
    if (
      wholeKeys.length === 0 ||
      getDetailKeys(nameMatch).wholeKeys.length === 0
    )
      return nameMatch;

    const findMatch = (
      contactsByKey: Map<string, ContactDetails>,
      keys: string[],
    ): ContactDetails | undefined =>
      keys
        .map((key) => contactsByKey.get(`${nameKey}|${key}`))
        .find((match) => match !== undefined);

    // An equal detail, then a shorter form of the address, then a longer one.
    return (
      findMatch(this.byNameAndDetail, wholeKeys) ??
      findMatch(this.byNameAndDetail, addressPrefixKeys) ??
      findMatch(this.byNameAndAddressPrefix, addressPrefixKeys.slice(-1))
    );
  }
}

/** Copies each field that `target` lacks from `source`, and returns whether there was one. */
function fillBlankFields(
  target: ContactDetails,
  source: ContactDetails,
): boolean {
  const fields = OPTIONAL_FIELDS.filter(
    (field) => !target[field] && source[field],
  );
  for (const field of fields) target[field] = source[field] ?? "";

  return fields.length > 0;
}

/** Plans an import that adds each person once and overwrites no stored value. */
export function mergeContacts<Stored extends ContactDetails>(
  stored: readonly Stored[],
  imported: readonly ContactDetails[],
): ContactMerge<Stored> {
  const storedCopies = stored.map((contact) => ({ ...contact }));
  const index = new ContactIndex();
  for (const contact of storedCopies) index.addContact(contact);

  const created: ContactDetails[] = [];
  const changed = new Set<ContactDetails>();
  const duplicates = new Set<ContactDetails>();

  for (const contact of imported) {
    const match = index.findSamePerson(contact);
    const target = match ?? { ...contact };

    if (match) duplicates.add(contact);
    else created.push(target);

    if (fillBlankFields(target, contact)) changed.add(target);
    index.addContact(target);
  }

  return {
    created,
    updated: storedCopies.filter((contact) => changed.has(contact)),
    duplicates,
  };
}
