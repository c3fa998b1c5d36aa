import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import type { FieldProps } from '../../../components/form/fieldProps';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { CourseModuleKind } from '../../../services/generated/api';
import { replaceItem } from '../../../utils/arrays';
import type { ModuleDraft } from '../../../validators/training';
import { MODULE_FORMATS } from '../courseDisplay';
import { EditableList } from './EditableList';
import { MediaModuleSheet } from './MediaModuleSheet';
import { ModuleDraftRow } from './ModuleDraftRow';
import { QuizModuleSheet } from './QuizModuleSheet';

const KIND_OPTIONS: { kind: CourseModuleKind; label: string; detail: string }[] = [
  { kind: 'video', label: 'Video or audio', detail: 'Plays in the app' },
  { kind: 'doc', label: 'Document', detail: 'A PDF to read' },
  { kind: 'quiz', label: 'Quiz', detail: 'Questions with a pass mark' },
];

const EMPTY_MODULE = { title: '', mediaKey: null, media: null, passMark: null, questions: [] };

export function ModulesField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, ModuleDraft[]>) {
  const { field, fieldState } = useController({ control, name });
  const modules: ModuleDraft[] = field.value;
  const kindMenu = useDisclosure();
  const [editor, setEditor] = useState<{ module: ModuleDraft; index: number } | null>(null);
  const ModuleSheet = editor?.module.kind === 'quiz' ? QuizModuleSheet : MediaModuleSheet;

  const saveModule = (index: number, module: ModuleDraft) => {
    field.onChange(replaceItem(modules, index, module));
    setEditor(null);
  };

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <EditableList
        items={modules}
        getTitle={(module) => module.title}
        renderRow={(module) => <ModuleDraftRow module={module} />}
        onEdit={(module, index) => setEditor({ module, index })}
        onChange={field.onChange}
      />
      <Button label="Add module" icon="add" variant="secondary" onPress={kindMenu.open} />
      {kindMenu.isOpen && (
        <MenuSheet
          title="Add a module"
          onClose={kindMenu.close}
          items={KIND_OPTIONS.map(({ kind, ...texts }) => ({
            ...MODULE_FORMATS[kind],
            ...texts,
            onPress: () => setEditor({ module: { ...EMPTY_MODULE, kind }, index: modules.length }),
          }))}
        />
      )}
      {editor && (
        <ModuleSheet
          module={editor.module}
          onSave={(module) => saveModule(editor.index, module)}
          onClose={() => setEditor(null)}
        />
      )}
    </FieldFrame>
  );
}
