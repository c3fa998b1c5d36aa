import type { ReportsSummary } from '../../services/generated/api';

export function PayrollCard(_props: { summary: ReportsSummary }) {
  return null;
}
