import { omit, sortBy } from 'es-toolkit';
import type { Database } from '../../server/src/db/connection';
import { notifications } from '../../server/src/db/schema/notifications';

/** The inbox is ordered by id, and the seed steps backdate their notifications independently. */
export function sortNotifications(db: Database): Promise<void> {
  return db.transaction(async (transaction) => {
    const rows = await transaction.delete(notifications).returning();
    for (const row of sortBy(rows, ['createdAt', 'id']))
      await transaction.insert(notifications).values(omit(row, ['id']));
  });
}
