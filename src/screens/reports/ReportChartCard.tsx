import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../auth/AuthContext';
import { Card, Divider } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { StackedBarChart } from '../../components/StackedBarChart';
import { Text } from '../../components/Text';
import type { ReportFigures, ReportOverview } from '../../services/generated/api';
import { BRAND_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/ThemeContext';
import { formatDuration } from '../../utils/duration';
import { buildChartBars } from './buildChartBars';
import { listAbsenceTexts, REPORT_DEFINITIONS } from './reportDefinitions';
import type { ReportFilters } from './reportFilters';

function AttendancePills({ totals }: { totals: ReportFigures }) {
  return (
    <>
      <Divider />
      <Row canWrap>
        {totals.lateDayCount > 0 ? (
          <Pill tone="amber" label={`${totals.lateDayCount} late`} />
        ) : (
          <Pill tone="green" label="No late days" />
        )}
        {totals.absenceCount === 0 && <Pill tone="green" label="No absences" />}
        {listAbsenceTexts(totals).map((text) => (
          <Pill key={text} tone="red" label={`Absent: ${text}`} />
        ))}
      </Row>
    </>
  );
}

export function ReportChartCard({
  filters,
  overview: { totals, days },
}: {
  filters: ReportFilters;
  overview: ReportOverview;
}) {
  const { type } = filters;
  const { headline, series } = REPORT_DEFINITIONS[type];
  const { weekStartsOn } = useCurrentUser().organization;
  const colors = { ...useColors(), highlight: BRAND_COLORS.highlight };
  return (
    <Card>
      <Row canWrap style={styles.header}>
        <Column accessible>
          <Text variant="detail" color="secondary">
            {headline.label}
          </Text>
          <Text variant="title">{formatDuration(totals[headline.key])}</Text>
        </Column>
        <View>
          {type === 'hours' && totals.overtimeMin > 0 && (
            <Pill tone="amber" label={`${formatDuration(totals.overtimeMin)} overtime`} />
          )}
          {type === 'overtime' && (
            <Pill tone="neutral" label={`of ${formatDuration(totals.workedMin)} worked`} />
          )}
          {type === 'attendance' && (
            <Pill tone="neutral" label={`of ${formatDuration(totals.plannedMin)} planned`} />
          )}
        </View>
      </Row>
      <StackedBarChart
        label={`Chart of ${series.map(({ label }) => label).join(' and ')}`}
        bars={buildChartBars(filters, days, weekStartsOn)}
        segmentColors={series.map(({ color }) => colors[color])}
        formatValue={formatDuration}
      />
      <Row canWrap style={styles.legend}>
        {series.map(({ label, color, getValue }) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="detail" color="secondary">
              {type === 'overtime' ? `${label} ${formatDuration(getValue(totals))}` : label}
            </Text>
          </Row>
        ))}
      </Row>
      {type === 'attendance' && <AttendancePills totals={totals} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  legend: { columnGap: 14 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
