import { sortBy } from 'es-toolkit/array/sortBy';
import { useHasPermission } from '../../auth/AuthContext';
import { MenuSheet, type MenuItem } from '../../components/sheet/MenuSheet';
import type { DocumentType, EmployeeDocument } from '../../services/generated/api';
import { useAppNavigation } from '../routes';
import { DOCUMENT_CATEGORIES } from './documentDisplay';

interface AddDocumentSheetProps {
  documents: EmployeeDocument[];
  onSelect: (type: DocumentType) => void;
  onClose: () => void;
}

export function AddDocumentSheet({ documents, onSelect, onClose }: AddDocumentSheetProps) {
  const navigation = useAppNavigation();
  const canEditTypes = useHasPermission('hr.edit');
  const typeItems = sortBy(documents, [({ versions }) => Math.sign(versions.length)])
    .filter(({ type }) => !type.isArchived)
    .map(({ type, versions }): MenuItem => ({
      label: type.name,
      detail: versions.length > 0 ? 'Adds a new version' : undefined,
      icon: DOCUMENT_CATEGORIES[type.category].icon,
      onPress: () => onSelect(type),
    }));
  const newTypeItem: MenuItem = {
    label: 'New document type',
    icon: 'add',
    tone: 'neutral',
    onPress: () => navigation.navigate('DocumentTypeForm', { type: { requirement: 'optional' } }),
  };
  return (
    <MenuSheet title="Add a document" items={[...typeItems, canEditTypes && newTypeItem]} onClose={onClose} />
  );
}
