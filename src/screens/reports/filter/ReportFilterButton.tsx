import { findKey } from 'es-toolkit/object/findKey';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useCurrentUser } from '../../../auth/AuthContext';
import { useToday } from '../../../auth/useToday';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/FilterChips';
import { PickerField } from '../../../components/form/PickerField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/sheet/Sheet';
import { CardSkeleton } from '../../../components/Skeleton';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useReportTeams } from '../../../services/reports';
import { getPeriod, type DateRange } from '../../../utils/periods';
import { EntityChips } from '../../common/EntityChips';
import { QueryView } from '../../common/QueryView';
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
  const month = getPeriod(today, 'month', weekStartsOn);
  const week = getPeriod(today, 'week', weekStartsOn);
  const periodsByLabel: Record<string, DateRange> = {
    'This month': month,
    'Last month': stepPeriod(month, -1),
    'This week': week,
    'Last week': stepPeriod(week, -1),
  };
  return (
    <>
      <PickerField
        label="Period"
        icon="calendar-outline"
        valueText={formatPeriod(period)}
        onPress={sheet.open}
      />
      <FilterChips
        canWrap
        options={Object.keys(periodsByLabel).map((label) => ({ value: label, label }))}
        value={findKey(periodsByLabel, (preset) => isEqual(preset, period)) ?? ''}
        onChange={(label) => onChange({ period: periodsByLabel[label] })}
      />
      {sheet.isOpen && (
        <CustomPeriodSheet
          period={period}
          onSelect={(value) => onChange({ period: value })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function TeamFilter({ filters, onChange }: FilterProps) {
  return (
    <QueryView query={useReportTeams()} isSection skeleton={<CardSkeleton bodyHeight={8} />}>
      {(teams) => (
        <EntityChips
          label="Team"
          allLabel="All teams"
          entities={teams}
          selected={filters.team}
          onChange={(team) => onChange({ team, employee: undefined })}
        />
      )}
    </QueryView>
  );
}

function EmployeeFilter({ filters: { employee }, onChange }: FilterProps) {
  const sheet = useDisclosure();
  return (
    <>
      <PickerField
        label="Employee"
        icon="person-outline"
        placeholder="Everyone"
        valueText={employee?.name ?? ''}
        onPress={sheet.open}
        onClear={employee && (() => onChange({ employee: undefined }))}
      />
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
        <Sheet
          title="Filter"
          footer={<Button label="Show report" onPress={sheet.close} />}
          onClose={sheet.close}
        >
          <PeriodFilter {...props} />
          <TeamFilter {...props} />
          <EmployeeFilter {...props} />
        </Sheet>
      )}
    </>
  );
}
