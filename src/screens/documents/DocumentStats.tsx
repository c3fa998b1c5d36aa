import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Layout';
import { StatRow } from '../../components/StatRow';
import { useDocumentProblemCounts } from '../../services/documents';
import { DocumentProblemFilter } from '../../services/generated/api';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { useDisplayedData } from '../common/useDisplayedData';
import { useAppNavigation } from '../routes';
import { PROBLEM_FILTERS } from './problemFilters';

const FILTERS = Object.values(DocumentProblemFilter);

/** Requires `hr.view`. */
export function DocumentStats() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const query = useDocumentProblemCounts();
  const counts = useDisplayedData(query);

  if (counts) {
    const stats = FILTERS.map((filter) => {
      const { label, tone, getCount } = PROBLEM_FILTERS[filter];
      return {
        label,
        tone,
        value: getCount(counts),
        onPress: () => navigation.navigate('DocumentProblems', { filter }),
      };
    });
    return <StatRow stats={stats} />;
  }
  if (query.isError) {
    return (
      <Banner
        tone="amber"
        message="Could not load the document counts."
        action={{ label: 'Reload', onPress: query.refetch }}
      />
    );
  }
  return (
    <Row aria-hidden>
      {FILTERS.map((filter) => (
        <View key={filter} style={styles.placeholder} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  placeholder: { flex: 1, height: 72, borderRadius: RADIUS.card, backgroundColor: colors.input },
}));
