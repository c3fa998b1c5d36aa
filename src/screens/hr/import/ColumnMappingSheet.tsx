import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { PickerField } from '../../../components/form/PickerField';
import { OptionRow } from '../../../components/OptionRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { ImportField, type ImportColumn } from '../../../services/generated/api';
import { IMPORT_FIELD_LABELS } from '../recordFields';

const SKIP_LABEL = 'Not imported';
const MAX_SAMPLE_LENGTH = 60;

interface ColumnMappingSheetProps {
  columns: ImportColumn[];
  onApply: (fields: (ImportField | null)[]) => void;
  onClose: () => void;
}

export function ColumnMappingSheet({ columns, onApply, onClose }: ColumnMappingSheetProps) {
  const [fields, setFields] = useState(columns.map((column) => column.field));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const getColumnLabel = (index: number) => columns[index]?.header || `Column ${index + 1}`;

  /** A field belongs to one column, so its previous column loses it. */
  const assignField = (field: ImportField | null) => {
    const otherFields = fields.map((other) => (other === field ? null : other));
    setFields(otherFields.map((other, index) => (index === editedIndex ? field : other)));
    setEditedIndex(null);
  };
  const applyFields = () => {
    onApply(fields);
    onClose();
  };

  return (
    <>
      <Sheet
        title="Columns"
        subtitle="Choose what each column holds"
        footer={<Button label="Apply" onPress={applyFields} />}
        onClose={onClose}
      >
        {fields.map((field, index) => {
          const sampleText = columns[index]?.sampleText?.slice(0, MAX_SAMPLE_LENGTH);
          return (
            <PickerField
              key={index}
              label={getColumnLabel(index)}
              icon={field ? 'checkmark-circle-outline' : 'remove-circle-outline'}
              valueText={field ? IMPORT_FIELD_LABELS[field] : ''}
              placeholder={SKIP_LABEL}
              hint={sampleText ? `For example “${sampleText}”` : 'This column is empty'}
              onPress={() => setEditedIndex(index)}
            />
          );
        })}
      </Sheet>
      {editedIndex !== null && (
        <Sheet title={getColumnLabel(editedIndex)} onClose={() => setEditedIndex(null)}>
          <ListCard>
            {[null, ...Object.values(ImportField)].map((field) => (
              <OptionRow
                key={String(field)}
                role="radio"
                label={field ? IMPORT_FIELD_LABELS[field] : SKIP_LABEL}
                isChecked={field === fields[editedIndex]}
                onPress={() => assignField(field)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
