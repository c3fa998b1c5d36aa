import type { IconName } from '../../components/Icon';
import type { CheckpointKind } from '../../services/generated/api';

export const CHECKPOINT_KINDS: Record<
  CheckpointKind,
  { noun: string; icon: IconName; emptyMessage: string }
> = {
  qr: {
    noun: 'QR code',
    icon: 'qr-code-outline',
    emptyMessage: 'Generate a code, print its poster and put it where people arrive.',
  },
  nfc: {
    noun: 'NFC tag',
    icon: 'radio-outline',
    emptyMessage: 'Register a tag by tapping it, then stick it where people arrive.',
  },
};
