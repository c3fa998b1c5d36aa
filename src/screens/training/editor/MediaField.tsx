import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FieldFrame } from '../../../components/form/FieldFrame';
import type { FieldProps } from '../../../components/form/fieldProps';
import { useDevice } from '../../../device/DeviceContext';
import type { PickedFile } from '../../../device/FileAccess';
import type { FileRef } from '../../../services/generated/api';
import { formatFileSize } from '../../../utils/files';
import { MAX_MEDIA_BYTES } from '../../../validators/training';
import { FileUploadCard, type UploadState } from '../../common/FileUploadCard';
import { useAction } from '../../common/useAction';
import { getModuleFormat } from '../courseDisplay';

const FILE_TYPES = {
  video: {
    description: 'MP4, MP3 or M4A',
    mimeTypes: ['video/mp4', 'audio/mpeg', 'audio/mp4', 'audio/x-m4a'],
  },
  doc: { description: 'PDF', mimeTypes: ['application/pdf'] },
};

interface MediaFieldProps<Values extends FieldValues> extends FieldProps<
  Values,
  PickedFile | FileRef | null
> {
  kind: keyof typeof FILE_TYPES;
  upload: UploadState;
}

/** A module's stored file, or the one picked to replace it. */
export function MediaField<Values extends FieldValues>({
  control,
  name,
  label,
  kind,
  upload,
}: MediaFieldProps<Values>) {
  const { files } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const { description, mimeTypes } = FILE_TYPES[kind];
  const file: PickedFile | FileRef | null = field.value;
  const pickedFile = file && 'uri' in file ? file : null;
  const pickAction = useAction(() => files.pickFile(mimeTypes).then(field.onChange));
  useEffect(() => (pickedFile ? () => files.releaseFile(pickedFile) : undefined), [files, pickedFile]);

  return (
    <FieldFrame
      label={label}
      hint={`${description}, up to ${formatFileSize(MAX_MEDIA_BYTES)}`}
      errorMessage={fieldState.error?.message}
    >
      {file ? (
        <FileUploadCard
          title={pickedFile?.name ?? 'Uploaded file'}
          detail={formatFileSize(file.size)}
          icon={getModuleFormat({ kind, media: file }).icon}
          upload={upload}
          onRemove={() => field.onChange(null)}
        />
      ) : (
        <Button label="Choose a file" icon="folder-open-outline" variant="secondary" {...pickAction} />
      )}
    </FieldFrame>
  );
}
