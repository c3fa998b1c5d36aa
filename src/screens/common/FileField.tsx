import { useEffect } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ListCard } from '../../components/Card';
import { FieldFrame } from '../../components/form/FieldFrame';
import type { FieldProps } from '../../components/form/fieldProps';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useDevice } from '../../device/DeviceContext';
import type { PickedFile } from '../../device/FileAccess';
import { describeFile, isImage } from '../../utils/files';
import { FileSourcePicker } from './FileSourcePicker';
import { ImagePreview } from './ImagePreview';
import { UploadProgress } from './UploadProgress';

interface FileFieldProps<Values extends FieldValues> extends FieldProps<Values, PickedFile | null> {
  /** From `useFileUpload`. */
  upload: { progress: number | null; cancel: () => void };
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

  const removeButton =
    upload.progress === null ? (
      <IconButton
        icon="trash-outline"
        label="Remove file"
        variant="plain"
        onPress={() => field.onChange(null)}
      />
    ) : (
      <IconButton icon="close-circle" label="Cancel upload" variant="plain" onPress={upload.cancel} />
    );

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      {file && isImage(file) && <ImagePreview uri={file.uri} title={file.name} />}
      {file ? (
        <ListCard>
          <ListRow
            title={file.name}
            detail={upload.progress === null ? describeFile(file) : null}
            leading={
              <IconBox icon={isImage(file) ? 'image-outline' : 'document-text-outline'} tone="indigo" />
            }
            trailing={removeButton}
          >
            <UploadProgress progress={upload.progress} />
          </ListRow>
        </ListCard>
      ) : (
        <FileSourcePicker onPick={field.onChange} />
      )}
    </FieldFrame>
  );
}
