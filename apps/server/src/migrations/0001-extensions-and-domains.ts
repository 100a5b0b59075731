export default /* sql */ `
  create extension if not exists btree_gist;
  create extension if not exists btree_gin;
  create extension if not exists pg_trgm;
  create extension if not exists unaccent;

  -- Removes case and accents. unaccent is not declared immutable, which generated columns require.
  create function fold_text(value text) returns text
    language sql immutable strict parallel safe
    return lower(unaccent('unaccent', normalize(value, nfd)));

  -- Values of these domains come from @doorstep/domain; the generated types map each to its union.
  create domain trade as text;
  create domain trade_list as text[];
  create domain job_type as text;
  create domain job_type_list as text[];
  create domain job_event_type as text;
  create domain working_range_list as jsonb;
`;
