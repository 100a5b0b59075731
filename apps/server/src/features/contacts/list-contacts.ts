import type { Contact, ContactListQuery } from "@doorstep/contract/contacts";
import { idSchema } from "@doorstep/contract/fields";
import type { Page } from "@doorstep/contract/pagination";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { getPhoneKey } from "@doorstep/domain/phone-numbers";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../../platform/database/connection";
import { fetchPage } from "../../platform/database/pagination";
import { UNPREPARED } from "../../platform/database/preparing-pool";
import { selectContactViews } from "./contact-view";

const sortKeySchema = z.tuple([
  z.string().refine((sortName) => !sortName.includes("\0")),
  idSchema,
]);

const PHONE_NUMBER_PART = /^[+(]*\d[\d().-]*$/;

function containsText(text: string): RawBuilder<boolean> {
  // Wildcards are escaped after folding, which turns "％" into "%".
  return sql`search_text like ('%' || regexp_replace(fold_text(${text}), '([%_!])', '!\\1', 'g') || '%') escape '!'`;
}

function matchesWord(word: string): RawBuilder<boolean> {
  return PHONE_NUMBER_PART.test(word) && getPhoneKey(word) !== word
    ? sql`(${containsText(word)} or ${containsText(getPhoneKey(word))})`
    : containsText(word);
}

export function listContacts(
  db: Database,
  actor: ProfessionalActor,
  { search, ...pageQuery }: ContactListQuery,
): Promise<Page<Contact>> {
  const words = search.match(/[^\s,]+/g);
  let query = selectContactViews(db, actor);

  // The trigram index finds a rare word fastest, and a scan in name order a common one.
  if (words)
    query = query
      .where((eb) => eb.and(words.map(matchesWord)))
      .modifyEnd(UNPREPARED);

  return fetchPage(query, pageQuery, {
    columns: ["sortName", "id"],
    direction: "asc",
    keySchema: sortKeySchema,
    getSortKey: ({ sortName, id }) => [sortName, id],
  });
}
