import { DocumentProblemsScreen } from '../../screens/documents/DocumentProblemsScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { DocumentTypeFormScreen } from '../../screens/documents/DocumentTypeFormScreen';
import { DocumentTypesScreen } from '../../screens/documents/DocumentTypesScreen';
import type { DocumentsScreenParams } from '../../screens/documents/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const DOCUMENTS_SCREENS: ScreenTable<keyof DocumentsScreenParams> = {
  Documents: {
    component: DocumentsScreen,
    entry: { label: 'My documents', icon: 'document-text-outline', tone: 'pink' },
  },
  DocumentProblems: {
    component: DocumentProblemsScreen,
    permissions: ['hr.view'],
    entry: { label: 'Staff documents', icon: 'folder-open-outline', tone: 'sky' },
  },
  DocumentTypes: { component: DocumentTypesScreen, permissions: ['hr.edit'] },
  DocumentTypeForm: { component: DocumentTypeFormScreen, permissions: ['hr.edit'] },
};
