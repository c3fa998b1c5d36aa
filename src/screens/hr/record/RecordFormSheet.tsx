import { Card } from '../../../components/Card';
import type { FormStatus } from '../../../components/form/fieldProps';
import { FormSheet } from '../../../components/form/FormSheet';
import { Column } from '../../../components/Layout';
import type { SheetProps } from '../../../components/sheet/Sheet';
import { Text } from '../../../components/Text';
import type { RecordChange } from '../../../services/generated/api';
import { ChangeList } from '../../audit/ChangeList';

interface RecordFormSheetProps extends SheetProps {
  form: FormStatus & { conflictingChanges: RecordChange[] };
}

export function RecordFormSheet({ children, ...props }: RecordFormSheetProps) {
  const { conflictingChanges } = props.form;
  const hasConflict = conflictingChanges.length > 0;
  return (
    <FormSheet {...props} submitLabel={hasConflict ? 'Save my changes' : 'Save'}>
      {hasConflict && (
        <Card>
          <Column>
            <Text variant="bodyStrong" color="amber">
              Changed in the meantime
            </Text>
            <Text variant="detail" color="secondary">
              Saving now changes only what you edited.
            </Text>
            <ChangeList changes={conflictingChanges} />
          </Column>
        </Card>
      )}
      {children}
    </FormSheet>
  );
}
