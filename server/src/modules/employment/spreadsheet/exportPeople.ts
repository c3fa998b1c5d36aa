import { without } from 'es-toolkit';
import { getToday, type UserContext } from '../../../context.js';
import { formatCsv } from '../../../utils/csv.js';
import { listFieldChanges, recordAuditEntry } from '../../audit/recordAuditEntry.js';
import { loadPeople } from '../../hr/loadPeople.js';
import { loadNameResolver } from '../../hr/references.js';
import { listPersonIds } from '../peopleQueries.js';
import type { PeopleFilter } from '../schemas.js';
import { FIELD_HEADERS, IMPORT_FIELDS } from './fields.js';
import { formatPersonCells } from './formatPersonCells.js';

/** HR-only notes are left out, because exports are passed on to others. */
const EXPORT_FIELDS = without(IMPORT_FIELDS, 'firstName', 'lastName', 'preferredName', 'notes');

export async function exportPeople(context: UserContext, filter: PeopleFilter) {
  const today = getToday(context);
  const userIds = new Set(await listPersonIds(context, filter));
  const resolveName = await loadNameResolver(context);
  const rows = (await loadPeople(context))
    .filter(({ account }) => userIds.has(account.id))
    .map((person) => formatPersonCells(person, resolveName, today));
  await recordAuditEntry(context, {
    action: 'people.exported',
    subjectId: context.currentUser.orgId,
    changes: listFieldChanges({}, { rowCount: rows.length }),
  });
  const content = await formatCsv<(typeof rows)[number]>(
    EXPORT_FIELDS.map((key) => [FIELD_HEADERS[key][0], (row) => row[key]]),
    rows,
  );
  return { fileName: `people-${today}.csv`, content };
}
