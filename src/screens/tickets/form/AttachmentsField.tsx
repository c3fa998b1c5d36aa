import { without } from 'es-toolkit/array/without';
import { FieldFrame } from '../../../components/form/FieldFrame';
import type { PickedFile } from '../../../device/FileAccess';
import { createTicketBodyAttachmentKeysMax as MAX_FILE_COUNT } from '../../../services/generated/bodySchemas';
import { FileSourcePicker } from '../../common/FileSourcePicker';
import { PickedFileCard } from '../PickedFileCard';
import type { CachedUpload } from '../useCachedUpload';

interface AttachmentsFieldProps {
  files: PickedFile[];
  upload: CachedUpload;
  isSubmitting: boolean;
  onChange: (files: PickedFile[]) => void;
}

export function AttachmentsField({ files, upload, isSubmitting, onChange }: AttachmentsFieldProps) {
  const removeFile = (file: PickedFile) => {
    // A running submission would otherwise still attach the file.
    upload.cancel();
    onChange(without(files, file));
  };
  return (
    <FieldFrame label="Attachments" hint={`Up to ${MAX_FILE_COUNT} photos or PDFs.`}>
      {files.map((file) => (
        <PickedFileCard key={file.uri} file={file} upload={upload} onRemove={() => removeFile(file)} />
      ))}
      {!isSubmitting && files.length < MAX_FILE_COUNT && (
        <FileSourcePicker onPick={(file) => onChange([...files, file])} />
      )}
    </FieldFrame>
  );
}
