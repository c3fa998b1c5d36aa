import { compact } from 'es-toolkit/array/compact';
import { useCurrentUser } from '../../../auth/AuthContext';
import { useDevice } from '../../../device/DeviceContext';
import type { ReportGrouping } from '../../../services/generated/api';
import { useExportReport, useExportReportCsv } from '../../../services/reports';
import { useTimestampFormat } from '../../common/useTimestampFormat';
import { REPORT_DEFINITIONS } from '../reportDefinitions';
import { buildReportParams, type ReportFilters } from '../reportFilters';
import { formatPeriod } from '../reportPeriod';
import { buildReportHtml } from './buildReportHtml';

export function useReportSharing(filters: ReportFilters) {
  const { files, printer } = useDevice();
  const { displayName, organization } = useCurrentUser();
  const formatTimestamp = useTimestampFormat();
  const exportCsv = useExportReportCsv();
  const exportRows = useExportReport();
  const params = buildReportParams(filters);
  const { type, period, team, employee } = filters;
  const title = compact([
    `${REPORT_DEFINITIONS[type].label} report`,
    (employee ?? team)?.name,
    formatPeriod(period),
  ]).join(', ');

  const shareCsv = async (groupBy: ReportGrouping) => {
    const { fileName, content } = await exportCsv.mutateAsync({ ...params, groupBy });
    await files.shareText({ name: fileName, mime: 'text/csv', text: content });
  };

  const sharePdf = async () => {
    const report = await exportRows.mutateAsync(params);
    const html = buildReportHtml(report, filters, {
      organizationName: organization.name,
      authorName: displayName,
      exportTime: formatTimestamp(report.exportedAt),
    });
    await printer.shareHtmlAsPdf(html, title);
  };

  return { title, shareCsv, sharePdf };
}
