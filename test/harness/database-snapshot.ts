const TABLES_QUERY = `
  select relname as name,
    string_agg(quote_ident(attname), ', ') as columns,
    string_agg(quote_ident(attname), ', ') filter (where attnum = any(indkey)) as "keyColumns",
    string_agg(format('%1$I = excluded.%1$I', attname), ', ') filter (where attidentity = '') as assignments
  from pg_class
  join pg_attribute on attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
  left join pg_index on indrelid = pg_class.oid and indisprimary
  where relnamespace = 'public'::regnamespace and relkind = 'r' and relname !~ '^kysely'
  group by relname`;

/** Lets a restore defer the foreign keys. Other transactions still check them at once. */
const DEFERRABLE_KEYS_QUERY = `
  select format('alter table %s alter constraint %I deferrable;', conrelid::regclass, conname) as statement
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`;

function buildAddedRowDeletion({ name, columns, keyColumns }) {
  const key = `row(${keyColumns ?? columns})::text`;

  return `delete from public.${name} where ${key} not in (select ${key} from snapshot.${name})`;
}

function buildChangedRowUpsert({ name, columns, keyColumns, assignments }) {
  return `
    insert into public.${name} (${columns}) overriding system value
    select ${columns} from snapshot.${name} as saved
    where saved::text not in (select present::text from public.${name} as present)
    ${keyColumns ? `on conflict (${keyColumns}) do update set ${assignments}` : ""}`;
}

/** Copies every row, for `restoreSnapshot`. Call it once per system. */
export async function saveSnapshot(system) {
  await system.waitForTasks();

  const tables = await system.query(TABLES_QUERY);
  const alterations = await system.query(DEFERRABLE_KEYS_QUERY);
  const copies = tables.map(
    ({ name }) => `create table snapshot.${name} as table public.${name};`,
  );

  // A procedure caches its query plans, which cost more than their execution.
  await system.query(`
    ${alterations.map(({ statement }) => statement).join("\n")}
    create schema snapshot;
    ${copies.join("\n")}
    create procedure snapshot.restore() language plpgsql set jit = off as $$
      begin
        set constraints all deferred;
        ${tables.map(buildAddedRowDeletion).join(";")};
        ${tables.map(buildChangedRowUpsert).join(";")};
      end
    $$`);
}

/** Waits for the background tasks, then resets every table to the snapshot. Rejects if a task has failed. */
export async function restoreSnapshot(system) {
  try {
    await system.waitForTasks();
  } catch (error) {
    await system.discardTasks();
    throw error;
  } finally {
    await system.query("call snapshot.restore()");
  }
}

/** Lists, as JSON text, every row of every table that contains `text`. */
export async function listRowsContaining(system, text) {
  const tables = await system.query(TABLES_QUERY);
  const selections = tables.map(
    ({ name }) => `select to_json(${name})::text as content from ${name}`,
  );
  const rows = await system.query(
    `select content from (${selections.join(" union all ")}) as all_rows where strpos(content, $1) > 0 order by content`,
    [text],
  );

  return rows.map((row) => row.content);
}
