import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ScheduleWarning } from '../../services/generated/api';
import { formatDate } from '../../utils/dates';
import { formatDuration } from '../../utils/duration';
import { getFirstName } from '../../utils/text';

export function describeWarning(displayName: string, { kind, date, durationMin }: ScheduleWarning): string {
  const name = getFirstName(displayName);
  const weekday = date && formatDate(date, 'EEEE');
  const duration = formatDuration(durationMin ?? 0);
  const rest = durationMin ? `only ${duration} rest` : 'no rest';
  switch (kind) {
    case 'short_rest_before':
      return `${name} has ${rest} before ${weekday}’s shift`;
    case 'short_rest_after':
      return `${name} has ${rest} after ${weekday}’s shift`;
    case 'outside_employment':
      return `${weekday} is outside ${name}’s employment dates`;
    case 'over_contract':
      return `${name} is ${duration} over contract hours`;
    case 'not_ready':
      return `${name} is not ready to work`;
  }
}

interface WarningsProps {
  displayName: string;
  warnings: ScheduleWarning[];
}

export function WarningLines({ displayName, warnings }: WarningsProps) {
  return warnings.map((warning, index) => (
    <Row key={index} gap="xs" style={styles.line}>
      <Icon name="warning" size={14} color="amber" />
      <Column isFlexible>
        <Text variant="detail" color="amber">
          {describeWarning(displayName, warning)}
        </Text>
      </Column>
    </Row>
  ));
}

export function WarningBanner({ displayName, warnings }: WarningsProps) {
  if (warnings.length === 0) return null;
  return (
    <Banner
      tone="amber"
      icon="warning"
      message={warnings.map((warning) => `${describeWarning(displayName, warning)}.`).join('\n')}
    />
  );
}

const styles = StyleSheet.create({ line: { paddingTop: 2 } });
