import { PayrollPeriodScreen } from '../../screens/reports/lock/PayrollPeriodScreen';
import { EmployeeReportScreen, ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { ReportsScreenParams } from '../../screens/reports/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const REPORTS_SCREENS: ScreenTable<keyof ReportsScreenParams> = {
  Reports: {
    component: ReportsScreen,
    permissions: ['report.view'],
    entry: { label: 'Reports', icon: 'bar-chart-outline', selectedIcon: 'bar-chart', tone: 'indigo' },
  },
  EmployeeReport: { component: EmployeeReportScreen, permissions: ['report.view'] },
  PayrollPeriod: { component: PayrollPeriodScreen, permissions: ['period.lock', 'period.unlock'] },
};
