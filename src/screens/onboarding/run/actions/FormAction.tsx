import { Button } from '../../../../components/Button';
import { useDisclosure } from '../../../../hooks/useDisclosure';
import type { StepProps } from '../stepProps';
import { useStepForm } from './useStepForm';

export function FormAction({ run, step }: StepProps) {
  const sheet = useDisclosure();
  const form = useStepForm({ run, step, onClose: sheet.close });
  if (!form) return null;
  return (
    <>
      <Button label={form.label} icon={form.icon} onPress={sheet.open} />
      {sheet.isOpen && <form.Sheet {...form.sheetProps} />}
    </>
  );
}
