import type { ModuleDraft } from '../../../validators/training';

export interface ModuleSheetProps {
  module: ModuleDraft;
  onSave: (module: ModuleDraft) => void;
  onClose: () => void;
}
