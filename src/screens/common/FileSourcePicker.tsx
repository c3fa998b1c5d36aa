import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Icon, type IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useDevice } from '../../device/DeviceContext';
import type { PickedFile } from '../../device/FileAccess';
import { createStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { formatFileSize, MEGABYTE } from '../../utils/files';
import { useAction } from './useAction';

const MAX_FILE_BYTES = 10 * MEGABYTE;
const MIME_TYPES = ['application/pdf', 'image/*'];

function SourceButton({
  label,
  icon,
  onPick,
}: {
  label: string;
  icon: IconName;
  onPick: () => Promise<void>;
}) {
  const styles = useStyles();
  const { onPress, isLoading } = useAction(onPick);
  return (
    <Touchable aria-label={label} aria-busy={isLoading} onPress={onPress} style={styles.source}>
      <Icon name={isLoading ? 'hourglass-outline' : icon} size={26} color="indigo" />
      <Text variant="detailStrong" color="indigo" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

/** Offers the camera, the photo library and files, for an image or a PDF that `POST /files` accepts. */
export function FileSourcePicker({ onPick }: { onPick: (file: PickedFile) => void }) {
  const device = useDevice();
  const { files } = device;
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [rejectedSize, setRejectedSize] = useState<number | null>(null);

  const handleResult = (file: PickedFile | null) => {
    if (!file) return;
    const isTooLarge = file.size > MAX_FILE_BYTES;
    setRejectedSize(isTooLarge ? file.size : null);
    if (isTooLarge) files.releaseFile(file);
    else onPick(file);
  };
  const takePhoto = async () => {
    const isGranted = await device.camera.requestPermission();
    setIsCameraDenied(!isGranted);
    if (isGranted) handleResult(await files.takePhoto());
  };

  return (
    <Column gap="sm">
      <Row>
        <SourceButton label="Camera" icon="camera-outline" onPick={takePhoto} />
        <SourceButton
          label="Photos"
          icon="images-outline"
          onPick={() => files.pickPhoto().then(handleResult)}
        />
        <SourceButton
          label="Files"
          icon="folder-open-outline"
          onPick={() => files.pickFile(MIME_TYPES).then(handleResult)}
        />
      </Row>
      {isCameraDenied && (
        <Banner
          tone="amber"
          message="Allow Shiftmark to use the camera to take a photo."
          action={{ label: 'Settings', onPress: () => device.openAppSettings() }}
        />
      )}
      {rejectedSize !== null && (
        <Banner
          tone="red"
          message={`This file is ${formatFileSize(rejectedSize)}. Choose one of up to ${formatFileSize(MAX_FILE_BYTES)}, or take a photo.`}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  source: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
    borderRadius: RADIUS.button,
    backgroundColor: colors.tones.indigo.background,
  },
}));
