export const DEFAULT_POSTGRES_URL = 'postgres://postgres:postgres@localhost:5432';
export const DEV_TOKEN_SECRET = 'development-only-secret-never-use-in-production';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}
