import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconBox } from '../../components/IconBox';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { UploadProgress } from './UploadProgress';

/** From `useFileUpload`. */
export interface UploadState {
  progress: number | null;
  cancel: () => void;
}

interface FileUploadCardProps {
  title: string;
  detail: string;
  icon: IconName;
  upload: UploadState;
  onRemove: () => void;
}

/** A form's chosen file, with its progress while it uploads. */
export function FileUploadCard({ title, detail, icon, upload, onRemove }: FileUploadCardProps) {
  const isUploading = upload.progress !== null;
  return (
    <ListCard>
      <ListRow
        title={title}
        detail={isUploading ? null : detail}
        leading={<IconBox icon={icon} tone="indigo" />}
        trailing={
          isUploading ? (
            <IconButton icon="close-circle" label="Cancel upload" variant="plain" onPress={upload.cancel} />
          ) : (
            <IconButton icon="trash-outline" label="Remove file" variant="plain" onPress={onRemove} />
          )
        }
      >
        <UploadProgress progress={upload.progress} />
      </ListRow>
    </ListCard>
  );
}
