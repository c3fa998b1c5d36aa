import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/fieldProps';
import { MultiSelectField } from '../../../components/form/MultiSelectField';
import { Text } from '../../../components/Text';
import { useLookupEntries, type LookupKind } from '../../../services/lookups';
import { QueryView } from '../../common/QueryView';

/** Any number of departments or job titles. */
export function LookupListField<Values extends FieldValues>({
  kind,
  ...props
}: FieldProps<Values, string[]> & { kind: LookupKind }) {
  const query = useLookupEntries(kind);
  return (
    <MultiSelectField
      {...props}
      sheetSubtitle="Each has one template, so this replaces any other."
      options={query.data?.map((entry) => ({ value: entry.id, label: entry.name })) ?? []}
      emptyContent={
        <QueryView query={query}>
          {() => <Text color="secondary">There are none yet. Add them to people’s records first.</Text>}
        </QueryView>
      }
    />
  );
}
