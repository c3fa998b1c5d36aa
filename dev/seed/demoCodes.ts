import { buildQrPayload } from '../../src/offline/qrPayload';
import type { Checkpoint, CheckpointKind } from '../../src/services/generated/api';

/** A value that the fake scanner or NFC reader offers. */
export interface DemoCode {
  method: CheckpointKind;
  label: string;
  value: string;
}

export function buildDemoCode(prefix: string, checkpoint: Checkpoint): DemoCode {
  const value = checkpoint.kind === 'qr' ? buildQrPayload(checkpoint) : checkpoint.secret;
  return { method: checkpoint.kind, label: `${prefix}: ${checkpoint.siteName}, ${checkpoint.label}`, value };
}
