import pg from 'pg';

const SERVER_URL = process.env.TEST_DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export function buildDatabaseUrl(name: string) {
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

export async function runAdminQuery(query: string) {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(query).finally(() => client.end());
}
