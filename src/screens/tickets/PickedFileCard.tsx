import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import type { PickedFile } from '../../device/FileAccess';
import { describeFile, isImage } from '../../utils/files';
import { FileUploadCard } from '../common/FileUploadCard';
import { ImagePreview } from '../common/ImagePreview';
import type { CachedUpload } from './useCachedUpload';

interface PickedFileCardProps {
  file: PickedFile;
  upload: CachedUpload;
  onRemove: () => void;
}

/** The phone's copy of `file` is deleted when the card unmounts. */
export function PickedFileCard({ file, upload, onRemove }: PickedFileCardProps) {
  const { files } = useDevice();
  useEffect(() => () => files.releaseFile(file), [files, file]);
  return (
    <>
      {isImage(file) && <ImagePreview uri={file.uri} title={file.name} />}
      <FileUploadCard
        title={file.name}
        detail={describeFile(file)}
        icon={isImage(file) ? 'image-outline' : 'document-text-outline'}
        upload={{ progress: upload.getProgress(file), cancel: upload.cancel }}
        onRemove={onRemove}
      />
    </>
  );
}
