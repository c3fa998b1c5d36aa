import { useQuery } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBox } from '../../components/IconBox';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { buildDataUri } from '../../device/FileAccess';
import { describeError } from '../../services/errorMessages';
import { downloadFile, type RemoteFile } from '../../services/files';
import { createStyles, useColors } from '../../theme/ThemeContext';
import { RADIUS } from '../../theme/tokens';
import { describeFile, isImage } from '../../utils/files';
import { IMAGE_PREVIEW_HEIGHT, ImagePreview } from './ImagePreview';
import { useAction } from './useAction';

function RemoteImage({ file }: { file: RemoteFile }) {
  const styles = useStyles();
  const colors = useColors();
  const { files } = useDevice();
  const { data, error, refetch } = useQuery({
    queryKey: ['files', file.key],
    queryFn: () => downloadFile(file),
    staleTime: 'static',
    gcTime: 0,
  });
  const shareAction = useAction(async () => data && files.shareFile(data));

  if (error)
    return (
      <Banner
        tone="amber"
        title="Could not load the photo"
        message={describeError(error)}
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  if (!data)
    return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.placeholder} />;
  return (
    <ImagePreview
      uri={buildDataUri(data)}
      title={file.title}
      footer={<Button label="Share" icon="share-outline" variant="secondary" {...shareAction} />}
    />
  );
}

function RemotePdf({ file }: { file: RemoteFile }) {
  const { files } = useDevice();
  const openAction = useAction(async () => files.openPdf(await downloadFile(file)));
  const shareAction = useAction(async () => files.shareFile(await downloadFile(file)));
  return (
    <Card>
      <Row gap="md">
        <IconBox icon="document-text-outline" tone="red" size={48} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {file.title}
          </Text>
          <Text variant="detail" color="secondary">
            {describeFile(file)}
          </Text>
        </Column>
      </Row>
      <Row>
        <Button
          label="Open PDF"
          icon="eye-outline"
          variant="secondary"
          isCompact
          isFlexible
          {...openAction}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="secondary"
          isCompact
          isFlexible
          {...shareAction}
        />
      </Row>
    </Card>
  );
}

/** Shows a stored image or PDF, with the actions to open and share it. */
export function FilePreview({ file }: { file: RemoteFile }) {
  return isImage(file) ? <RemoteImage file={file} /> : <RemotePdf file={file} />;
}

const useStyles = createStyles((colors) => ({
  placeholder: { height: IMAGE_PREVIEW_HEIGHT, borderRadius: RADIUS.card, backgroundColor: colors.input },
}));
