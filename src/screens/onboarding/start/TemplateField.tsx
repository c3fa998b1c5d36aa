import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/form/PickerField';
import { Sheet } from '../../../components/sheet/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatCount } from '../../../utils/text';
import { TemplateOptions } from './TemplateOptions';
import type { TemplateSelectionProps } from './useTemplateSelection';

/** For the forms that add or rehire a person. */
export function TemplateField({ selection, job }: TemplateSelectionProps) {
  const sheet = useDisclosure();
  if (!selection.isPermitted) return null;
  const template = selection.getTemplate(job);
  const selectTemplate = (templateId: string | null) => {
    selection.selectTemplate(templateId);
    sheet.close();
  };
  return (
    <>
      <PickerField
        label="Onboarding"
        icon="rocket-outline"
        valueText={template?.name ?? ''}
        placeholder="None"
        hint={template && `They get a checklist of ${formatCount(template.steps.length, 'step')}.`}
        errorMessage={
          selection.query.isLoadingError ? 'Could not load the templates. Tap to try again.' : undefined
        }
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title="Onboarding"
          footer={<Button label="No onboarding" variant="plain" onPress={() => selectTemplate(null)} />}
          onClose={sheet.close}
        >
          <TemplateOptions selection={selection} job={job} onSelect={selectTemplate} />
        </Sheet>
      )}
    </>
  );
}
