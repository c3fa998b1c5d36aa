import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/OptionRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useCheckpoints } from '../../services/checkpoints';
import type { Checkpoint, CheckpointKind } from '../../services/generated/api';
import { formatFullDate } from '../../utils/dates';
import { QueryView } from '../common/QueryView';
import { useHasNfc } from '../common/useHasNfc';
import type { ScreenProps } from '../routes';
import { CHECKPOINT_KINDS } from './checkpointKinds';
import { CheckpointSheet } from './CheckpointSheet';
import { NewCheckpointSheet } from './NewCheckpointSheet';

const KIND_OPTIONS: Option<CheckpointKind>[] = [
  { value: 'qr', label: 'QR codes' },
  { value: 'nfc', label: 'NFC tags' },
];

function CheckpointSections({
  checkpoints,
  onSelect,
}: {
  checkpoints: Checkpoint[];
  onSelect: (checkpoint: Checkpoint) => void;
}) {
  const { getDate } = useTimeFormat();
  const [activeCheckpoints, revokedCheckpoints] = partition(
    checkpoints,
    (checkpoint) => checkpoint.status === 'active',
  );
  return (
    <>
      {Object.entries(groupBy(activeCheckpoints, (checkpoint) => checkpoint.siteId)).map(
        ([siteId, siteCheckpoints]) => (
          <Section key={siteId} label={siteCheckpoints[0]?.siteName ?? ''}>
            <ListCard>
              {siteCheckpoints.map((checkpoint) => (
                <ListRow
                  key={checkpoint.id}
                  title={checkpoint.label}
                  detail={`Added ${formatFullDate(getDate(checkpoint.createdAt))}`}
                  leading={<IconBox icon={CHECKPOINT_KINDS[checkpoint.kind].icon} tone="indigo" />}
                  onPress={() => onSelect(checkpoint)}
                />
              ))}
            </ListCard>
          </Section>
        ),
      )}
      {revokedCheckpoints.length > 0 && (
        <Section label="No longer approved">
          <ListCard>
            {revokedCheckpoints.map(({ id, label, siteName, kind }) => (
              <ListRow
                key={id}
                title={label}
                detail={siteName}
                leading={<IconBox icon={CHECKPOINT_KINDS[kind].icon} tone="neutral" />}
                trailing={<Pill label="Revoked" tone="red" />}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function CheckpointsScreen({ route }: ScreenProps<'Checkpoints'>) {
  const query = useCheckpoints();
  const [kind, setKind] = useState(route.params?.kind ?? 'qr');
  const [selectedCheckpoint, setSelectedCheckpoint] = useState<Checkpoint | null>(null);
  const createSheet = useDisclosure(route.params?.shouldOpenForm);
  const canCreate = useHasNfc() || kind === 'qr';
  const { icon, noun, emptyMessage } = CHECKPOINT_KINDS[kind];

  const renderCheckpoints = (allCheckpoints: Checkpoint[]) => {
    const checkpoints = allCheckpoints.filter((checkpoint) => checkpoint.kind === kind);
    if (checkpoints.length > 0)
      return <CheckpointSections checkpoints={checkpoints} onSelect={setSelectedCheckpoint} />;
    return (
      <EmptyState icon={icon} title={`No ${noun}s yet`} message={emptyMessage}>
        {canCreate && <Button label={`New ${noun}`} icon="add" onPress={createSheet.open} />}
      </EmptyState>
    );
  };

  return (
    <Screen
      title="Codes & tags"
      subtitle="Where people check in"
      actions={
        canCreate && (
          <IconButton icon="add" label={`Add ${noun}`} variant="primary" onPress={createSheet.open} />
        )
      }
      onRefresh={query.refetch}
    >
      <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
      {!canCreate && (
        <Banner
          tone="sky"
          icon="information-circle"
          message="This phone has no NFC. Use one that has it to register a tag."
        />
      )}
      <QueryView query={query}>{renderCheckpoints}</QueryView>
      {createSheet.isOpen && (
        <NewCheckpointSheet kind={kind} onCreated={setSelectedCheckpoint} onClose={createSheet.close} />
      )}
      {selectedCheckpoint && (
        <CheckpointSheet checkpoint={selectedCheckpoint} onClose={() => setSelectedCheckpoint(null)} />
      )}
    </Screen>
  );
}
