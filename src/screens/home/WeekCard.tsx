import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { WeekSummary } from '../../services/generated/api';
import { formatDuration } from '../../utils/duration';
import { useAppNavigation } from '../routes';

export function WeekCard({ week: { workedMin, plannedMin } }: { week: WeekSummary }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('MyHours')}>
      <Card>
        <Row>
          <Text variant="bodyStrong">This week</Text>
          <Column isFlexible>
            <Text variant="detail" color="secondary" style={styles.total}>
              <Text variant="bodyStrong">{formatDuration(workedMin)}</Text>
              {plannedMin > 0 ? ` of ${formatDuration(plannedMin)} planned` : ' worked'}
            </Text>
          </Column>
        </Row>
        {plannedMin > 0 && (
          <ProgressBar label="Hours worked this week" value={workedMin} total={plannedMin} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ total: { textAlign: 'right' } });
