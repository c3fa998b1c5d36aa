import { isEqual } from 'es-toolkit';
import { useCurrentUser } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { PickerField } from '../../../components/form/PickerField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { CardSkeleton } from '../../../components/Skeleton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useReportTeams } from '../../../services/reports';
import { QueryView } from '../../common/QueryView';
import { getPeriod } from '../../roster/rosterPeriod';
import type { ReportFilters } from '../reportFilters';
import { formatPeriod, stepPeriod } from '../reportPeriod';
import { CustomPeriodSheet } from './CustomPeriodSheet';
import { EmployeePickerSheet } from './EmployeePickerSheet';

interface FilterProps {
  filters: ReportFilters;
  onChange: (changes: Partial<ReportFilters>) => void;
}

function PeriodFilter({ filters: { period }, onChange }: FilterProps) {
  const today = useToday();
  const { weekStartsOn } = useCurrentUser().organization;
  const sheet = useDisclosure();
  const options = (['month', 'week'] as const).flatMap((unit) => {
    const currentPeriod = getPeriod(today, unit, weekStartsOn);
    return [
      { label: `This ${unit}`, value: currentPeriod },
      { label: `Last ${unit}`, value: stepPeriod(currentPeriod, -1) },
    ];
  });
  return (
    <>
      <PickerField label="Period" icon="calendar-outline" valueText={formatPeriod(period)} onPress={sheet.open} />
      <FilterChips options={options} value={options.find(({ value }) => isEqual(value, period))?.value ?? period} onChange={(value) => onChange({ period: value })} />
      {sheet.isOpen && <CustomPeriodSheet period={period} onSelect={(value) => onChange({ period: value })} onClose={sheet.close} />}
    </>
  );
}

function TeamFilter({ filters, onChange }: FilterProps) {
  return (
    <QueryView query={useReportTeams()} skeleton={<CardSkeleton bodyHeight={8} />}>
      {(teams) => (
        <FieldFrame label="Team">
          <FilterChips
            options={[{ value: undefined, label: 'All teams' }, ...teams.map((team) => ({ value: team, label: team.name }))]}
            value={teams.find(({ id }) => id === filters.team?.id)}
            onChange={(team) => onChange({ team, employee: undefined })}
          />
        </FieldFrame>
      )}
    </QueryView>
  );
}

function EmployeeFilter({ filters: { employee }, onChange }: FilterProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField label="Employee" icon="person-outline" placeholder="Everyone" valueText={employee?.name ?? ''} onPress={sheet.open} onClear={employee && (() => onChange({ employee: undefined }))} />
      {sheet.isOpen && (
        <EmployeePickerSheet
          selectedId={employee?.id}
          onSelect={({ id, displayName }) => {
            onChange({ employee: { id, name: displayName }, team: undefined });
            sheet.close();
          }}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function ReportFilterButton(props: FilterProps) {
  const sheet = useDisclosure();
  return (
    <>
      <IconButton icon="options-outline" label="Filter" onPress={sheet.open} />
      {sheet.isOpen && (
        <Sheet title="Filter" footer={<Button label="Show report" onPress={sheet.close} />} onClose={sheet.close}>
          <PeriodFilter {...props} />
          <TeamFilter {...props} />
          <EmployeeFilter {...props} />
        </Sheet>
      )}
    </>
  );
}
