import { pick } from 'es-toolkit/object/pick';
import { useHasPermission } from '../../../auth/AuthContext';
import { SelectField } from '../../../components/form/SelectField';
import { TextField, VERBATIM_INPUT } from '../../../components/form/TextField';
import type { HrRecord } from '../../../services/generated/api';
import { useSites } from '../../../services/sites';
import { formatFullDate } from '../../../utils/dates';
import { employmentFormSchema } from '../../../validators/hr';
import { buildEntityOptions } from '../../common/buildEntityOptions';
import { DateField } from '../../common/DateTimeFields';
import { TeamsField } from '../fields/TeamsField';
import { RecordFormSheet } from './RecordFormSheet';
import { RecordSection } from './RecordSection';
import { pickChangedValues, useRecordForm, type RecordSheetProps } from './useRecordForm';

function EmploymentSheet({ record, onClose }: RecordSheetProps) {
  const canManageAccounts = useHasPermission('account.manage');
  const siteOptions = buildEntityOptions('Not set', useSites().data);
  const form = useRecordForm({
    record,
    onClose,
    schema: employmentFormSchema,
    defaultValues: {
      ...pick(record, ['startDate', 'probationEndDate', 'contractEndDate', 'mainSiteId', 'teamIds']),
      employeeNumber: record.employeeNumber ?? '',
    },
    buildInput: pickChangedValues,
  });
  const { control } = form;
  return (
    <RecordFormSheet title="Employment" form={form} onClose={onClose}>
      <TextField
        control={control}
        name="employeeNumber"
        label="Employee number"
        icon="id-card-outline"
        returnKeyType="done"
        {...VERBATIM_INPUT}
      />
      <DateField control={control} name="startDate" label="Start date" isOptional />
      <DateField control={control} name="probationEndDate" label="Probation end" isOptional />
      <DateField control={control} name="contractEndDate" label="Contract end" isOptional />
      <SelectField
        control={control}
        name="mainSiteId"
        label="Main site"
        icon="location-outline"
        options={siteOptions}
      />
      {canManageAccounts && <TeamsField control={control} name="teamIds" label="Teams" />}
    </RecordFormSheet>
  );
}

export function EmploymentSection({ record }: { record: HrRecord }) {
  const details = [
    { label: 'Employee number', value: record.employeeNumber },
    { label: 'Start date', value: formatFullDate(record.startDate) },
    { label: 'Probation end', value: formatFullDate(record.probationEndDate) },
    { label: 'Contract end', value: formatFullDate(record.contractEndDate) },
    { label: 'Main site', value: record.mainSite },
    { label: 'Teams', value: record.teamNames.join(', ') },
  ];
  return (
    <RecordSection
      label="Employment"
      record={record}
      details={details}
      canEdit={record.canEditAll}
      EditSheet={EmploymentSheet}
    />
  );
}
