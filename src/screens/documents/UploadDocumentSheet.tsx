import { isCancel } from 'axios';
import { useToday } from '../../auth/useToday';
import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/form/FormSheet';
import { showToast } from '../../components/toast';
import { useEmployeeDocuments, useUploadDocument } from '../../services/documents';
import { useFileUpload } from '../../services/files';
import { uploadFile, type DocumentType } from '../../services/generated/api';
import { addDaysToDate } from '../../utils/dates';
import { createUploadFormSchema } from '../../validators/documents';
import { DateField } from '../common/DateTimeFields';
import { FileField } from '../common/FileField';
import { useApiForm } from '../common/useApiForm';

const SUGGESTED_VALIDITY_DAYS = 365;

interface UploadDocumentSheetProps {
  userId: string;
  type: Pick<DocumentType, 'id' | 'name' | 'instructions' | 'hasExpiry'>;
  onClose: () => void;
  /** Called instead of `onClose` after a successful upload. */
  onUploaded?: () => void;
}

export function UploadDocumentSheet({ userId, type, onClose, onUploaded }: UploadDocumentSheetProps) {
  const today = useToday();
  const { data: list } = useEmployeeDocuments(userId);
  const upload = useFileUpload(uploadFile);
  const uploadDocument = useUploadDocument(userId);
  const form = useApiForm({
    schema: createUploadFormSchema(type.hasExpiry),
    defaultValues: { file: null, expiryDate: null },
    async onSubmit({ file, expiryDate }) {
      const fileRef = await upload.sendFile(file).catch((error: unknown) => {
        if (!isCancel(error)) throw error;
      });
      if (!fileRef) return;
      const version = await uploadDocument.mutateAsync({
        documentTypeId: type.id,
        fileKey: fileRef.key,
        expiryDate,
      });
      showToast(version.reviewStatus === 'verified' ? 'Document saved' : 'Sent to HR for review');
      (onUploaded ?? onClose)();
    },
  });

  return (
    <FormSheet
      title={type.name}
      subtitle={list?.displayName}
      form={form}
      submitLabel={list?.canReview ? 'Save as verified' : 'Send to HR'}
      onClose={onClose}
    >
      {type.instructions ? <Banner tone="sky" icon="information-circle" message={type.instructions} /> : null}
      <FileField control={form.control} name="file" label="Photo or PDF" upload={upload} />
      {type.hasExpiry && (
        <DateField
          control={form.control}
          name="expiryDate"
          label="Expiry date"
          hint="The last day on which it is valid."
          suggestedValue={addDaysToDate(today, SUGGESTED_VALIDITY_DAYS)}
        />
      )}
    </FormSheet>
  );
}
