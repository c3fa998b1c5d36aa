import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useCurrentUser } from '../../auth/AuthContext';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { confirmAction } from '../../components/sheet/confirmAction';
import { Sheet } from '../../components/sheet/Sheet';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useDevice } from '../../device/DeviceContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRevokeCheckpoint } from '../../services/checkpoints';
import type { Checkpoint } from '../../services/generated/api';
import { COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useAction } from '../common/useAction';
import { buildQrCodeSvg, buildPosterHtml } from './buildPosterHtml';
import { CHECKPOINT_KINDS } from './checkpointKinds';

function QrCodeDetails({ checkpoint }: { checkpoint: Checkpoint }) {
  const { printer } = useDevice();
  const { organization } = useCurrentUser();
  const frameSize = useIsShortWindow() ? 208 : 244;
  const { data: qrCodeSvg } = useQuery({
    queryKey: ['qrCodeSvg', checkpoint],
    queryFn: () => buildQrCodeSvg(checkpoint),
  });
  const buildPoster = () => buildPosterHtml(checkpoint, organization.name);
  const printAction = useAction(async () => printer.printHtml(await buildPoster()));
  const shareAction = useAction(async () =>
    printer.shareHtmlAsPdf(await buildPoster(), `${checkpoint.siteName} ${checkpoint.label}`),
  );
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`QR code for ${checkpoint.label}`}
        style={[styles.qrFrame, { width: frameSize, height: frameSize }]}
      >
        <SvgXml xml={qrCodeSvg ?? null} width="100%" height="100%" />
      </View>
      <Text variant="detail" color="secondary" isCentered>
        A photo of this code works like the original. If one gets around, revoke the code and post a new one.
      </Text>
      <Row>
        <Button label="Print poster" icon="print-outline" isFlexible {...printAction} />
        <Button label="Share PDF" icon="share-outline" variant="secondary" isFlexible {...shareAction} />
      </Row>
    </>
  );
}

export function CheckpointSheet({ checkpoint, onClose }: { checkpoint: Checkpoint; onClose: () => void }) {
  const revokeCheckpoint = useRevokeCheckpoint();
  const { noun, icon } = CHECKPOINT_KINDS[checkpoint.kind];
  const revokeAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Revoke ${checkpoint.label}?`,
      message: `Nobody can check in or out with this ${noun} any more. Offline scans that have not synced yet will need a manager’s review.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeCheckpoint.mutateAsync(checkpoint.id);
    showToast(`${noun} revoked`);
    onClose();
  });

  return (
    <Sheet
      title={checkpoint.label}
      subtitle={checkpoint.siteName}
      footer={<Button label={`Revoke ${noun}`} variant="danger" {...revokeAction} />}
      onClose={onClose}
    >
      {checkpoint.kind === 'qr' ? (
        <QrCodeDetails checkpoint={checkpoint} />
      ) : (
        <EmptyState
          icon={icon}
          tone="green"
          title="This tag is approved"
          message="People check in and out by tapping it. Keep it away from bare metal, which blocks the signal."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // White in both themes, because a scanner needs a light margin.
  qrFrame: {
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: COLORS.light.border,
    backgroundColor: COLORS.light.card,
  },
});
