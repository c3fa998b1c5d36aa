import { and, count, eq, inArray, lt, notInArray, sql, type SQL } from 'drizzle-orm';
import type { UserContext } from '../../context.js';
import { buildSearchCondition, getSingleRow } from '../../db/queries.js';
import { users } from '../../db/schema/accounts.js';
import { tickets } from '../../db/schema/tickets.js';
import { buildCursorCondition, buildPage } from '../../http/pagination.js';
import type { TicketQuery } from './schemas.js';
import { buildVisibilityCondition } from './ticketAccess.js';
import { OPEN_STATUSES } from './ticketRules.js';

export const IS_OPEN = inArray(tickets.status, OPEN_STATUSES);

/** Requires a left join of `users` on the assignee. */
export const LIST_ITEM_COLUMNS = {
  id: tickets.id,
  number: tickets.number,
  title: tickets.title,
  category: tickets.category,
  assigneeId: tickets.assigneeId,
  assigneeName: users.displayName,
  status: tickets.status,
  dueAt: tickets.dueAt,
};

/** Open tickets by due time, then done and closed ones. Ties put the newest first. */
const SORT_KEY = {
  statusRank: sql<number>`case ${tickets.status} when 'closed' then 2 when 'done' then 1 else 0 end`,
  dueSeconds: sql<number>`coalesce(
    case when ${IS_OPEN} then floor(date_part('epoch', ${tickets.dueAt})) end, ${Number.MAX_SAFE_INTEGER})`,
  negatedNumber: sql<number>`-${tickets.number}`,
};

export async function listMatchingTickets(
  { db, currentUser }: UserContext,
  condition: SQL | undefined,
  { cursor, limit }: Pick<TicketQuery, 'cursor' | 'limit'>,
) {
  const sortColumns = Object.values(SORT_KEY);
  const rows = await db
    .select({ ticket: LIST_ITEM_COLUMNS, ...SORT_KEY })
    .from(tickets)
    .leftJoin(users, eq(users.id, tickets.assigneeId))
    .where(and(buildVisibilityCondition(currentUser), condition, buildCursorCondition(sortColumns, cursor)))
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const page = buildPage(rows, limit, (row) => [row.statusRank, row.dueSeconds, row.negatedNumber]);
  return { ...page, items: page.items.map((row) => row.ticket) };
}

export function listTickets(context: UserContext, { filter, search, ...pageQuery }: TicketQuery) {
  const filterConditions = {
    open: IS_OPEN,
    mine: eq(tickets.creatorId, context.currentUser.id),
    assigned: eq(tickets.assigneeId, context.currentUser.id),
    done: notInArray(tickets.status, OPEN_STATUSES),
  };
  const condition = and(filter && filterConditions[filter], buildSearchCondition(tickets.searchText, search));
  return listMatchingTickets(context, condition, pageQuery);
}

export async function countTickets({ db, now, currentUser }: UserContext) {
  return getSingleRow(
    await db
      .select({ openCount: count(), overdueCount: count(sql`nullif(${lt(tickets.dueAt, now)}, false)`) })
      .from(tickets)
      .where(and(buildVisibilityCondition(currentUser), IS_OPEN)),
  );
}
