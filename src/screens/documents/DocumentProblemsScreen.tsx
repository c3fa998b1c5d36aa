import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useHasPermission } from '../../auth/AuthContext';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { SearchField } from '../../components/SearchField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDocumentProblemCounts } from '../../services/documents';
import { DocumentProblemFilter } from '../../services/generated/api';
import { SPACING } from '../../theme/tokens';
import type { ScreenProps } from '../routes';
import { DocumentProblemList } from './DocumentProblemList';
import { PROBLEM_FILTERS } from './problemFilters';

const FILTER_OPTIONS = Object.values(DocumentProblemFilter).map((value) => ({
  value,
  label: PROBLEM_FILTERS[value].label,
}));

export function DocumentProblemsScreen({ route, navigation }: ScreenProps<'DocumentProblems'>) {
  const filter = route.params?.filter ?? 'pending_review';
  const [search, setSearch] = useState('');
  const { data: counts } = useDocumentProblemCounts();
  const canEditTypes = useHasPermission('hr.edit');
  const { label, getCount } = PROBLEM_FILTERS[filter];
  return (
    <ScreenFrame
      title="Staff documents"
      subtitle={counts && `${getCount(counts)} ${label.toLowerCase()}`}
      actions={
        canEditTypes && (
          <IconButton
            icon="settings-outline"
            label="Document types"
            onPress={() => navigation.navigate('DocumentTypes')}
          />
        )
      }
    >
      <Column gap="md" style={styles.controls}>
        <SegmentedControl
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
        <SearchField placeholder="Name or document" onSearch={setSearch} />
      </Column>
      <DocumentProblemList key={filter} filter={filter} search={search} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
