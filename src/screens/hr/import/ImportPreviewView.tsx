import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListCardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFrame } from '../../../components/screen/ScreenFrame';
import { useBottomPadding } from '../../../components/screen/TabBarContext';
import { ListSkeleton } from '../../../components/Skeleton';
import type { PickedFile } from '../../../device/FileAccess';
import { describeError } from '../../../services/errorMessages';
import type { ImportOutcome, ImportResult, PreviewImportParams } from '../../../services/generated/api';
import { useImportPeople, useImportPreview } from '../../../services/peopleImport';
import { createStyles } from '../../../theme/ThemeContext';
import { SPACING } from '../../../theme/tokens';
import { formatPeopleCount } from '../../../utils/text';
import { UploadProgress } from '../../common/UploadProgress';
import { useAction } from '../../common/useAction';
import { ImportRow } from './ImportRow';
import { ImportSettings } from './ImportSettings';

const OUTCOMES: { value: ImportOutcome; label: string }[] = [
  { value: 'invalid', label: 'Invalid' },
  { value: 'new', label: 'New' },
  { value: 'changed', label: 'Changed' },
  { value: 'unchanged', label: 'Unchanged' },
];

interface ImportPreviewViewProps {
  file: PickedFile;
  onPickFile: () => unknown;
  onImported: (result: ImportResult) => void;
}

export function ImportPreviewView({ file, onPickFile, onImported }: ImportPreviewViewProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [params, setParams] = useState<PreviewImportParams>({});
  // Not part of `params`, because each change of those uploads the file again.
  const [shouldStartOnboarding, setShouldStartOnboarding] = useState(true);
  const [selectedOutcome, setSelectedOutcome] = useState<ImportOutcome>();
  const { query, progress } = useImportPreview(file, params);
  const importPeople = useImportPeople({ ...params, shouldStartOnboarding });
  const importAction = useAction(async () => onImported(await importPeople.mutateAsync(file)));
  const preview = query.data;
  const frameProps = { title: 'Preview', subtitle: file.name };

  if (!preview) {
    return (
      <Screen {...frameProps}>
        <UploadProgress progress={progress} />
        {query.isError ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="amber"
            title="Could not read the file"
            message={describeError(query.error)}
          >
            <Button label="Choose another file" onPress={onPickFile} />
            <Button label="Retry" variant="plain" onPress={query.refetch} />
          </EmptyState>
        ) : (
          <ListSkeleton />
        )}
      </Screen>
    );
  }

  const groups = OUTCOMES.map(({ value, label }) => {
    const rows = preview.rows.filter((row) => row.outcome === value);
    return { value, label: `${label} ${rows.length}`, rows };
  }).filter(({ rows }) => rows.length > 0);
  const { value: outcome, rows = [] } =
    groups.find(({ value }) => value === selectedOutcome) ?? groups[0] ?? {};
  const writeCount = preview.rows.filter((row) => row.outcome === 'new' || row.outcome === 'changed').length;
  const needsDateOrder = preview.ambiguousDate !== null && !params.dateOrder;
  const importLabel = writeCount > 0 ? `Import ${formatPeopleCount(writeCount)}` : 'Nothing to import';

  return (
    <ScreenFrame
      {...frameProps}
      actions={
        <IconButton
          icon="folder-open-outline"
          label="Choose another file"
          isDisabled={importAction.isLoading}
          onPress={onPickFile}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ImportRow row={item} columns={preview.columns} />
          </ListCardSegment>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <ImportSettings
              preview={preview}
              params={params}
              onChange={setParams}
              shouldStartOnboarding={shouldStartOnboarding}
              onOnboardingChange={setShouldStartOnboarding}
            />
            <FilterChips options={groups} value={outcome} onChange={setSelectedOutcome} />
          </Column>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <Button
          label={needsDateOrder ? 'Choose the date first' : importLabel}
          isDisabled={needsDateOrder || writeCount === 0}
          isLoading={importAction.isLoading || query.isFetching}
          onPress={importAction.onPress}
        />
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  header: { paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
