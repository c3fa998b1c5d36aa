import { Column } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';

/** Shows the `progress` of `useFileUpload`, and nothing between uploads. */
export function UploadProgress({ progress }: { progress: number | null }) {
  if (progress === null) return null;
  return (
    <Column gap="xs">
      <Text variant="detail" color="secondary" isTabular>
        {`Uploading · ${Math.round(progress * 100)}%`}
      </Text>
      <ProgressBar label="Upload progress" value={progress} total={1} />
    </Column>
  );
}
