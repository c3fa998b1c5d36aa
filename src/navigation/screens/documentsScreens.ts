import type { DocumentsScreenParams } from '../../screens/documents/screenParams';
import type { ScreenTable } from '../screenDefinition';

export const DOCUMENTS_SCREENS: ScreenTable<keyof DocumentsScreenParams> = {};
