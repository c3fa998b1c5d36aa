import { xorBy } from 'es-toolkit/array/xorBy';
import { useState } from 'react';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { Button } from '../../../components/Button';
import { MultiSelectField } from '../../../components/form/MultiSelectField';
import { PickerField } from '../../../components/form/PickerField';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useCourseAssignees } from '../../../services/courses';
import type { CourseAssignee } from '../../../services/generated/api';
import { useLookupEntries } from '../../../services/lookups';
import type { courseFormSchema } from '../../../validators/training';
import { PersonOptionList } from '../../common/PersonOptionList';
import { ROLES } from '../../common/roles';

interface AudienceFieldsProps {
  control: Control<z.input<typeof courseFormSchema>, unknown, FieldValues>;
}

const ROLE_OPTIONS = Object.entries(ROLES).map(([value, { label }]) => ({ value, label }));

function AssigneeList({
  value,
  onChange,
}: {
  value: CourseAssignee[];
  onChange: (assignees: CourseAssignee[]) => void;
}) {
  const [search, setSearch] = useState('');
  return (
    <PersonOptionList
      role="checkbox"
      query={useCourseAssignees(search)}
      isChecked={(person) => value.some(({ id }) => id === person.id)}
      onSearch={setSearch}
      onSelect={(person) => onChange(xorBy(value, [person], ({ id }) => id))}
    />
  );
}

function AssigneesField({ control }: AudienceFieldsProps) {
  const { field, fieldState } = useController({ control, name: 'userIds' });
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label="Also these people"
        placeholder="None"
        valueText={field.value.map((person) => person.displayName).join(', ')}
        errorMessage={fieldState.error?.message}
        onPress={sheet.open}
        onClear={field.value.length > 0 ? () => field.onChange([]) : undefined}
      />
      {sheet.isOpen && (
        <Sheet
          title="Choose people"
          subtitle={`${field.value.length} chosen`}
          hasList
          footer={<Button label="Done" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <AssigneeList value={field.value} onChange={field.onChange} />
        </Sheet>
      )}
    </>
  );
}

export function AudienceFields({ control }: AudienceFieldsProps) {
  const { data: jobTitles = [] } = useLookupEntries('jobTitle');
  return (
    <Section label="Who takes it">
      <MultiSelectField
        control={control}
        name="roles"
        label="Roles"
        hint="Anyone who gains one of these later gets the course too."
        options={ROLE_OPTIONS}
      />
      {jobTitles.length > 0 && (
        <MultiSelectField
          control={control}
          name="jobTitleIds"
          label="Also these job titles"
          options={jobTitles.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <AssigneesField control={control} />
    </Section>
  );
}
