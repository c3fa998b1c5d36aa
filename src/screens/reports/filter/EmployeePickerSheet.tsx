import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { OptionRow } from '../../../components/OptionRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/sheet/Sheet';
import type { ReportEmployeeOption } from '../../../services/generated/api';
import { useReportEmployees } from '../../../services/reports';
import { joinDetails } from '../../../utils/text';
import { NoSearchResults } from '../../common/NoSearchResults';
import { PagedList } from '../../common/PagedList';

interface EmployeePickerSheetProps {
  selectedId?: string;
  onSelect: (employee: ReportEmployeeOption) => void;
  onClose: () => void;
}

export function EmployeePickerSheet({ selectedId, onSelect, onClose }: EmployeePickerSheetProps) {
  const [search, setSearch] = useState('');
  const query = useReportEmployees(search);
  return (
    <Sheet title="Employee" hasList onClose={onClose}>
      <PagedList
        query={query}
        header={<SearchField placeholder="Name or employee number" onSearch={setSearch} />}
        emptyState={<NoSearchResults />}
        getKey={(employee) => employee.id}
        renderRow={(employee) => (
          <OptionRow
            role="radio"
            label={employee.displayName}
            detail={joinDetails(employee.employeeNumber, !employee.active && 'Has left')}
            leading={<Avatar name={employee.displayName} />}
            isChecked={employee.id === selectedId}
            onPress={() => onSelect(employee)}
          />
        )}
      />
    </Sheet>
  );
}
