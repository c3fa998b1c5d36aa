import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import type { ImportColumn, ImportRowPreview } from '../../../services/generated/api';
import { formatFullDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { ChangeList, LabelledLines } from '../../audit/ChangeList';
import { describeRowError } from './describeRowError';

export function ImportRow({ row, columns }: { row: ImportRowPreview; columns: ImportColumn[] }) {
  const { name, outcome, startDate } = row;
  return (
    <ListRow
      title={name || 'No name'}
      detail={joinDetails(
        `Row ${row.rowNumber}`,
        outcome === 'invalid' && 'will be skipped',
        row.jobTitle,
        row.department,
        startDate && `from ${formatFullDate(startDate)}`,
      )}
      leading={(outcome === 'new' || outcome === 'unchanged') && <Avatar name={name} />}
    >
      <ChangeList changes={row.changes} />
      <LabelledLines lines={row.errors.map((error) => describeRowError(error, columns))} isError />
    </ListRow>
  );
}
