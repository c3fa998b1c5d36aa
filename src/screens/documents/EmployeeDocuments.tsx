import { sortBy } from 'es-toolkit/array/sortBy';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useEmployeeDocuments } from '../../services/documents';
import type {
  DocumentStatus,
  DocumentType,
  EmployeeDocument,
  EmployeeDocumentList,
} from '../../services/generated/api';
import { QueryView } from '../common/QueryView';
import { AddDocumentSheet } from './AddDocumentSheet';
import { DocumentRow } from './DocumentRow';
import { DocumentSheet } from './DocumentSheet';
import { UploadDocumentSheet } from './UploadDocumentSheet';

const STATUS_ORDER: DocumentStatus[] = [
  'rejected',
  'expired',
  'missing',
  'expiring',
  'pending_review',
  'verified',
];

function DocumentSections({ userId, list }: { userId: string; list: EmployeeDocumentList }) {
  const { items, canUpload, canReview } = list;
  const addSheet = useDisclosure();
  const [openTypeId, setOpenTypeId] = useState<string | null>(null);
  const [uploadType, setUploadType] = useState<DocumentType | null>(null);

  const sortedItems = sortBy(items, [(item) => STATUS_ORDER.indexOf(item.status)]);
  const requiredItems = sortedItems.filter((item) => item.isRequired);
  const otherItems = sortedItems.filter((item) => !item.isRequired && item.versions.length > 0);
  const verifiedCount = requiredItems.filter(
    ({ status }) => status === 'verified' || status === 'expiring',
  ).length;
  const canAdd = canReview || (canUpload && items.some(({ type }) => !type.isArchived));
  const sections = [
    { label: `Required · ${verifiedCount} of ${requiredItems.length} verified`, documents: requiredItems },
    { label: requiredItems.length > 0 ? 'Other' : 'On file', documents: otherItems },
  ].filter(({ documents }) => documents.length > 0);

  const renderRow = (item: EmployeeDocument) => (
    <DocumentRow
      key={item.type.id}
      document={item}
      canReview={canReview}
      onPress={() => setOpenTypeId(item.type.id)}
    />
  );

  return (
    <>
      {sections.map(({ label, documents }, index) => (
        <Section
          key={label}
          label={label}
          action={index === 0 && canAdd ? { label: 'Add', onPress: addSheet.open } : undefined}
        >
          <ListCard>{documents.map(renderRow)}</ListCard>
        </Section>
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title="No documents yet"
          message="Contracts, permits and certificates are kept here."
        >
          {canAdd && <Button label="Add a document" icon="add" onPress={addSheet.open} />}
        </EmptyState>
      )}
      {addSheet.isOpen && (
        <AddDocumentSheet documents={items} onSelect={setUploadType} onClose={addSheet.close} />
      )}
      {uploadType && (
        <UploadDocumentSheet userId={userId} type={uploadType} onClose={() => setUploadType(null)} />
      )}
      {openTypeId && (
        <DocumentSheet userId={userId} documentTypeId={openTypeId} onClose={() => setOpenTypeId(null)} />
      )}
    </>
  );
}

/** One person's documents. Place it in a scrolling Screen. */
export function EmployeeDocuments({ userId }: { userId: string }) {
  const query = useEmployeeDocuments(userId);
  return <QueryView query={query}>{(list) => <DocumentSections userId={userId} list={list} />}</QueryView>;
}
