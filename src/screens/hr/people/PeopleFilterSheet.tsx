import { useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/SelectField';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/sheet/Sheet';
import type { PeopleStatusFilter } from '../../../services/generated/api';
import { useLookupEntries } from '../../../services/lookups';
import { useSites } from '../../../services/sites';
import { useTeams } from '../../../services/teams';
import { buildEntityOptions } from '../../common/buildEntityOptions';
import { STATUS_FILTER_LABELS } from './statusFilters';

export type GroupFilters = Record<'departmentId' | 'teamId' | 'siteId', string | null>;
type PeopleFilters = GroupFilters & { status: PeopleStatusFilter };

export const NO_GROUP_FILTERS: GroupFilters = { departmentId: null, teamId: null, siteId: null };

const STATUS_OPTIONS = Object.entries(STATUS_FILTER_LABELS).map(([value, label]) => ({ value, label }));

interface PeopleFilterSheetProps {
  filters: PeopleFilters;
  onApply: (filters: PeopleFilters) => void;
  onClose: () => void;
}

export function PeopleFilterSheet({ filters, onApply, onClose }: PeopleFilterSheetProps) {
  const { control, getValues } = useForm({ defaultValues: filters });
  const departmentOptions = buildEntityOptions('Any department', useLookupEntries('department').data);
  const teamOptions = buildEntityOptions('Any team', useTeams().data);
  const siteOptions = buildEntityOptions('Any site', useSites().data);

  const applyFilters = (values: PeopleFilters) => {
    onApply(values);
    onClose();
  };
  const footer = (
    <Row>
      <Button
        label="Reset"
        variant="secondary"
        isFlexible
        onPress={() => applyFilters({ ...NO_GROUP_FILTERS, status: 'active' })}
      />
      <Button label="Show people" isFlexible onPress={() => applyFilters(getValues())} />
    </Row>
  );
  return (
    <Sheet title="Filters" footer={footer} onClose={onClose}>
      <SelectField
        control={control}
        name="status"
        label="Status"
        icon="flag-outline"
        options={STATUS_OPTIONS}
      />
      <SelectField
        control={control}
        name="departmentId"
        label="Department"
        icon="business-outline"
        options={departmentOptions}
      />
      <SelectField control={control} name="teamId" label="Team" icon="people-outline" options={teamOptions} />
      <SelectField
        control={control}
        name="siteId"
        label="Main site"
        icon="location-outline"
        options={siteOptions}
      />
    </Sheet>
  );
}
