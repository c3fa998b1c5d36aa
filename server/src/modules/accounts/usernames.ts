import { eq } from 'drizzle-orm';
import { compact, deburr } from 'es-toolkit';
import type { UserContext } from '../../context.js';
import { users } from '../../db/schema/accounts.js';

const MAX_BASE_LENGTH = 50;

export async function listUsernames({ db, currentUser }: UserContext): Promise<string[]> {
  const rows = await db
    .select({ username: users.username })
    .from(users)
    .where(eq(users.orgId, currentUser.orgId));
  return compact(rows.map((row) => row.username));
}

/** Returns a function that yields an unused username per call: `zoe.muller`, then `zoe.muller2`. */
export function createUsernameGenerator(reservedUsernames: string[]) {
  const usedUsernames = new Set(reservedUsernames);
  const lastSuffixes = new Map<string, number>();
  return (displayName: string): string => {
    const words =
      deburr(displayName)
        .toLowerCase()
        .replace(/['’]/g, '')
        .match(/[a-z0-9]+/g) ?? [];
    const slug = words.join('.').slice(0, MAX_BASE_LENGTH);
    // A name in a non-Latin script leaves no slug.
    const base = slug.length >= 2 ? slug : 'staff';
    let suffix = lastSuffixes.get(base) ?? 1;
    let username = base;
    while (usedUsernames.has(username)) username = `${base}${++suffix}`;
    lastSuffixes.set(base, suffix);
    usedUsernames.add(username);
    return username;
  };
}
