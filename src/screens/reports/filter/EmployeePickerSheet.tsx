import { useState } from 'react';
import { Sheet } from '../../../components/sheet/Sheet';
import type { ReportEmployeeOption } from '../../../services/generated/api';
import { useReportEmployees } from '../../../services/reports';
import { joinDetails } from '../../../utils/text';
import { PersonOptionList } from '../../common/PersonOptionList';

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
      <PersonOptionList
        role="radio"
        query={query}
        placeholder="Name or employee number"
        getDetail={({ employeeNumber, active }) => joinDetails(employeeNumber, !active && 'Has left')}
        isChecked={({ id }) => id === selectedId}
        onSearch={setSearch}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
