import { confirmDiscard } from '../sheet/confirmAction';
import { Sheet, type SheetProps } from '../sheet/Sheet';
import { FormFooter, type FormFooterProps } from './FormFooter';

/** A short form. `footer` holds secondary actions under the submit button. */
export function FormSheet({
  form,
  submitLabel,
  footer,
  onClose,
  ...sheetProps
}: SheetProps & FormFooterProps) {
  const handleClose = async () => {
    if (form.isSubmitting) return;
    if (!form.isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      {...sheetProps}
      onClose={handleClose}
      footer={
        <>
          <FormFooter form={form} submitLabel={submitLabel} />
          {footer}
        </>
      }
    />
  );
}
