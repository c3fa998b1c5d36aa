const QR_PAYLOAD_PATTERN = /^att:v1:([^:]+):(.+)$/;

export function buildQrPayload(checkpoint: { id: string; secret: string }): string {
  return `att:v1:${checkpoint.id}:${checkpoint.secret}`;
}

export function parseQrPayload(payload: string): { checkpointId: string; secret: string } | null {
  const [, checkpointId, secret] = QR_PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  return checkpointId && secret ? { checkpointId, secret } : null;
}
