import { compact, omit, omitBy, pick } from 'es-toolkit';
import type { CurrentUser } from '../../../context.js';
import { NameSchema } from '../../../http/schemas.js';
import { canManageRoles } from '../../accounts/accountGuards.js';
import { EMPTY_RECORD_VALUES, type Person } from '../../hr/loadPeople.js';
import { findDateError } from '../../hr/recordRules.js';
import { applyRecordUpdate } from '../../hr/saveRecordUpdates.js';
import {
  buildRowUpdate,
  deriveNames,
  mergeEmergencyContact,
  type RowUpdate,
  type RowUpdateContext,
} from './buildRowUpdate.js';
import { DATE_FIELDS, IMPORT_FIELDS, type ImportField, type RowCells } from './fields.js';
import { formatPersonCells, type PersonCells } from './formatPersonCells.js';
import { getRowName, type ImportRow } from './matchRows.js';
import type { RowSchema, RowValues } from './parseRowCells.js';
import type { ImportRowPreview, RowError } from './schemas.js';

interface RowPlanContext extends RowUpdateContext {
  currentUser: CurrentUser;
  rowSchema: RowSchema;
}

/** Reading a file normalizes line breaks, and Excel drops a number's leading zeros when it saves an export. */
function isUnchangedCell(text: string | undefined, storedText: string | null | undefined): boolean {
  return text === storedText || text === storedText?.replace(/\r|^0+(?=\d+$)/g, '');
}

function parseCells(cells: RowCells, rowSchema: RowSchema): { values: RowValues; errors: RowError[] } {
  const result = rowSchema.safeParse(cells);
  if (result.success) return { values: result.data, errors: [] };
  const errors = IMPORT_FIELDS.flatMap((field) => {
    const issue = result.error.issues.find(({ path }) => path[0] === field);
    if (!issue) return [];
    return {
      field,
      cause: issue.code === 'too_big' && issue.origin === 'string' ? 'too_long' : 'invalid_format',
    } as const;
  });
  return {
    values: rowSchema.parse(
      omit(
        cells,
        errors.map(({ field }) => field),
      ),
    ),
    errors,
  };
}

function listRuleErrors(values: RowValues, person: Person | undefined, context: RowPlanContext): RowError[] {
  const errors: RowError[] = [];
  const addError = (field: ImportField, cause: RowError['cause']) => errors.push({ field, cause });

  const { displayName } = deriveNames(values, person);
  if (displayName && !NameSchema.safeParse(displayName).success) addError('lastName', 'too_long');
  if (values.mainSite && !context.references.findId('site', values.mainSite))
    addError('mainSite', 'unknown_site');
  const contact = mergeEmergencyContact(values, person);
  if (contact?.name === '') addError('emergencyContactName', 'required');
  if (contact?.phone === '') addError('emergencyContactPhone', 'required');
  const dateError = findDateError(
    { ...(person?.values ?? EMPTY_RECORD_VALUES), ...pick(values, DATE_FIELDS) },
    context.today,
  );
  if (dateError) addError(dateError.field, dateError.code);
  if (!person) return errors;

  // A departure cancels shifts, so it is confirmed on the record, with its effects shown.
  if (values.lastWorkingDate && values.lastWorkingDate !== person.values.lastWorkingDate)
    addError('lastWorkingDate', 'termination_not_importable');
  for (const field of ['email', 'username'] as const) {
    const isChanged = values[field] !== undefined && values[field] !== person.account[field];
    if (isChanged && !canManageRoles(context.currentUser, person.account.roles))
      addError(field, 'privileged_account');
  }
  return errors;
}

function listCellChanges(oldCells: PersonCells, newCells: PersonCells) {
  return IMPORT_FIELDS.filter((field) => (oldCells[field] ?? '') !== (newCells[field] ?? '')).map(
    (field) => ({
      field,
      oldValues: compact([oldCells[field]]),
      newValues: compact([newCells[field]]),
    }),
  );
}

/** Decides one row's outcome. `update` is set for a new or changed row. */
export function planRow(
  row: ImportRow,
  context: RowPlanContext,
): { preview: ImportRowPreview; update?: RowUpdate } {
  const { person, rowNumber } = row;
  const formatCells = (state: Person) =>
    formatPersonCells(state, context.references.resolveName, context.today);
  const storedCells = person ? formatCells(person) : {};
  const changedCells = omitBy(row.cells, (text, field) => isUnchangedCell(text, storedCells[field]));
  const { values, errors: cellErrors } = parseCells(changedCells, context.rowSchema);
  const name = getRowName(row.cells) || (person?.account.displayName ?? '');
  const preview = { rowNumber, name, changes: [], errors: [] };

  const ruleErrors = listRuleErrors(values, person, context).filter(
    (error) => !cellErrors.some(({ field }) => field === error.field),
  );
  const errors = [...row.errors, ...cellErrors, ...ruleErrors];
  if (!name) errors.unshift({ field: 'fullName', cause: 'required' });
  if (errors.length > 0) {
    const errorsWithText = errors.map((error) => ({ ...error, text: error.field && row.cells[error.field] }));
    return { preview: { ...preview, outcome: 'invalid', errors: errorsWithText } };
  }

  const update = buildRowUpdate(values, person, context);
  if (!person) {
    const { jobTitle, department, startDate } = values;
    return {
      preview: {
        ...preview,
        outcome: 'new',
        name: update.account.displayName,
        jobTitle,
        department,
        startDate,
      },
      update,
    };
  }
  const changes = listCellChanges(
    storedCells,
    formatCells({ ...applyRecordUpdate(update.record), account: update.account }),
  );
  return changes.length > 0
    ? { preview: { ...preview, outcome: 'changed', changes }, update }
    : { preview: { ...preview, outcome: 'unchanged' } };
}
