import pg from 'pg';

const TABLES = [
  'inspections',
  'nok_points',
  'alerts',
  'actions',
  'passes',
  'defect_sightings',
  'report_states',
  'inspection_contents',
  'inspection_files',
];
const ID_COLUMNS = ['id', 'inspection_id', 'action_id'];
const TIME_COLUMNS = [
  'effective_at',
  'submitted_at',
  'received_at',
  'created_at',
  'issued_at',
  'valid_until',
  'seen_at',
];
const HOURS_APART = 24;

function copied(column: string): string {
  if (ID_COLUMNS.includes(column)) return `md5(${column}::text || copy)::uuid`;
  if (TIME_COLUMNS.includes(column)) return `${column} - copy * interval '${HOURS_APART} hours'`;
  // The defects of earlier days have been closed.
  if (column === 'dismissed_at') return copied('seen_at');
  if (column === 'day') return 'day - copy';
  // Only a report's own page reads its content, by id.
  return column === 'content' ? `'{}'` : `"${column}"`;
}

/** Repeats every stored inspection, with its findings, defects, pass, alert, actions and file list, on each of `days` earlier days. */
export async function multiplyInspections(databaseUrl: string, days: number) {
  await Promise.all(
    TABLES.map(async (table) => {
      const client = new pg.Client(databaseUrl);
      await client.connect();
      const { rows: columns } = await client.query(
        'select column_name from information_schema.columns where table_name = $1 order by ordinal_position',
        [table],
      );
      const { rows: indexes } = await client.query(
        'select quote_ident(indexname) as indexname, indexdef from pg_indexes where tablename = $1 and indexname not in (select conname from pg_constraint)',
        [table],
      );
      const { rows: keys } = await client.query(
        'select quote_ident(conname) as conname, pg_get_constraintdef(oid) as definition from pg_constraint where conrelid = $1::regclass',
        [table],
      );
      // Building indexes afterwards is many times quicker than filling them row by row.
      await client.query(
        [
          `set maintenance_work_mem = '512MB'`,
          ...indexes.map(({ indexname }) => `drop index ${indexname}`),
          ...keys.map(({ conname }) => `alter table ${table} drop constraint ${conname}`),
          `insert into ${table} select ${columns.map(({ column_name }) => copied(column_name))} from generate_series(${days}, 1, -1) copy, ${table}`,
          ...keys.map(
            ({ conname, definition }) => `alter table ${table} add constraint ${conname} ${definition}`,
          ),
          ...indexes.map(({ indexdef }) => indexdef),
        ].join(';'),
      );
      await client.end();
    }),
  );
  // What autovacuum would have done over the years. While any other table still loads, it could not mark rows visible.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('vacuum analyze');
  await client.query('checkpoint');
  await client.end();
}
