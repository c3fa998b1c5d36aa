import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { readCache, writeCache } from '../services/cacheStorage';
import { listCachedCheckpoints, type CachedCheckpoint, type CheckpointKind } from '../services/generated/api';
import { parseQrPayload } from './qrPayload';

const CACHE_NAME = 'checkpoints';
const MAX_REFRESH_WAIT_MS = 1500;

export interface Scan {
  method: CheckpointKind;
  /** The QR payload or the tag UID. */
  value: string;
}

export interface ApprovedScan {
  checkpoint: CachedCheckpoint;
  secret: string;
}

export class CheckpointCache {
  private checkpoints: CachedCheckpoint[] = [];
  private refreshWait: Promise<void> = Promise.resolve();

  constructor(private readonly signal: AbortSignal) {}

  async load(): Promise<void> {
    this.checkpoints = (await readCache<CachedCheckpoint[]>(CACHE_NAME)) ?? [];
  }

  save(checkpoints: CachedCheckpoint[]): Promise<void> {
    this.checkpoints = checkpoints;
    return writeCache(CACHE_NAME, checkpoints);
  }

  /** Starts a refresh that scans wait for until `MAX_REFRESH_WAIT_MS` from now. A failure leaves the cache in use. */
  refreshBeforeScan(): void {
    const refresh = listCachedCheckpoints({ signal: this.signal }).then(({ items }) => this.save(items));
    this.refreshWait = Promise.race([refresh.catch(noop), delay(MAX_REFRESH_WAIT_MS)]);
  }

  async approveScan({ method, value }: Scan): Promise<ApprovedScan | null> {
    const payload = method === 'qr' ? parseQrPayload(value) : { checkpointId: null, secret: value };
    if (!payload) return null;
    const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, payload.secret);
    await this.refreshWait;
    const checkpoint = this.checkpoints.find(
      ({ id, kind, secretDigest }) =>
        kind === method && secretDigest === digest && (method === 'nfc' || id === payload.checkpointId),
    );
    return checkpoint ? { checkpoint, secret: payload.secret } : null;
  }
}
