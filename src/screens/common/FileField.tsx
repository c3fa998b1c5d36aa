import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { FieldProps } from '../../components/form/fieldProps';
import { useDevice } from '../../device/DeviceContext';
import type { PickedFile } from '../../device/FileAccess';
import { describeFile, isImage } from '../../utils/files';
import { FileSourcePicker } from './FileSourcePicker';
import { FileUploadCard, type UploadState } from './FileUploadCard';
import { ImagePreview } from './ImagePreview';

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values, PickedFile | null> {
  upload: UploadState;
}

/** One image or PDF. The phone's copy is deleted when it is removed or the field unmounts. */
export function FileField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  upload,
}: FileFieldProps<Values>) {
  const { files } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const file: PickedFile | null = field.value;
  useEffect(() => (file ? () => files.releaseFile(file) : undefined), [files, file]);

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      {file && isImage(file) && <ImagePreview uri={file.uri} title={file.name} />}
      {file ? (
        <FileUploadCard
          title={file.name}
          detail={describeFile(file)}
          icon={isImage(file) ? 'image-outline' : 'document-text-outline'}
          upload={upload}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <FileSourcePicker onPick={field.onChange} />
      )}
    </FieldFrame>
  );
}
