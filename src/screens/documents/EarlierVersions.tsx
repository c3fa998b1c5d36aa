import { useState } from 'react';
import { useTimeFormat } from '../../auth/useTimeFormat';
import { useToday } from '../../auth/useToday';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/sheet/Sheet';
import type { DocumentVersion } from '../../services/generated/api';
import { formatInlineDate } from '../../utils/dates';
import { DOCUMENT_STATUSES } from './documentDisplay';
import { VersionDetails, type VersionContextProps } from './VersionDetails';

export function EarlierVersions({
  versions,
  ...contextProps
}: VersionContextProps & { versions: DocumentVersion[] }) {
  const today = useToday();
  const { getDate } = useTimeFormat();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedVersion = versions.find(({ id }) => id === selectedId);
  const closeSheet = () => setSelectedId(null);
  return (
    <Section label="Earlier versions">
      <ListCard>
        {versions.map(({ id, versionNumber, uploadedAt, reviewStatus }) => (
          <ListRow
            key={id}
            title={`Version ${versionNumber}`}
            detail={`Uploaded ${formatInlineDate(getDate(uploadedAt), today)}`}
            trailing={
              reviewStatus === 'pending_review' ? (
                <Pill label="Not reviewed" tone="neutral" />
              ) : (
                <Pill {...DOCUMENT_STATUSES[reviewStatus]} />
              )
            }
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListCard>
      {selectedVersion && (
        <Sheet
          title={`Version ${selectedVersion.versionNumber}`}
          subtitle={contextProps.type.name}
          onClose={closeSheet}
        >
          <VersionDetails {...contextProps} version={selectedVersion} onDeleted={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
}
