import type { SecureStore } from '../device/Device';
import { getErrorResponse, getErrorStatus } from './apiErrors';
import { refreshTokens, type Tokens } from './generated/api';

const TOKENS_KEY = 'shiftmark.tokens.v1';

/** Stored per user, because it outlives sign-out until that user's queue is empty. */
const getEventSyncKey = (userId: string) => `shiftmark.eventSyncToken.v1.${userId}`;

type SessionTokens = Omit<Tokens, 'eventSyncToken'>;
export type RefreshRejection = 'account_not_active' | 'session_expired';

export class TokenStore {
  private tokens: SessionTokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly secureStore: SecureStore,
    private readonly onRefreshRejected?: (reason: RefreshRejection) => void,
  ) {}

  async load(): Promise<void> {
    const json = await this.secureStore.getItem(TOKENS_KEY);
    this.tokens = json === null ? null : (JSON.parse(json) as SessionTokens);
  }

  getUserId(): string | null {
    return this.tokens?.userId ?? null;
  }

  getAccessToken(): string | null {
    return this.tokens?.accessToken ?? null;
  }

  getRefreshToken(): string | null {
    return this.tokens?.refreshToken ?? null;
  }

  getEventSyncToken(userId: string): Promise<string | null> {
    return this.secureStore.getItem(getEventSyncKey(userId));
  }

  removeEventSyncToken(userId: string): Promise<void> {
    return this.secureStore.removeItem(getEventSyncKey(userId));
  }

  async save({ eventSyncToken, ...tokens }: Tokens): Promise<void> {
    this.tokens = tokens;
    await Promise.all([
      this.secureStore.setItem(getEventSyncKey(tokens.userId), eventSyncToken),
      this.secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens)),
    ]);
  }

  async clear(): Promise<void> {
    this.tokens = null;
    await this.secureStore.removeItem(TOKENS_KEY);
  }

  /** Concurrent callers share one request. */
  refresh(): Promise<void> {
    this.pendingRefresh ??= this.requestTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requestTokens(): Promise<void> {
    const tokens = this.tokens;
    if (!tokens) throw new Error('Cannot refresh: no user is signed in');
    try {
      const newTokens = await refreshTokens({ refreshToken: tokens.refreshToken }, { bearerToken: null });
      if (this.tokens !== tokens) throw new Error('The signed-in user changed during the refresh');
      await this.save(newTokens);
    } catch (error) {
      // A timeout, a 5xx or a captive portal's refusal is not a sign-out.
      const status = this.tokens === tokens && getErrorResponse(error) ? getErrorStatus(error) : undefined;
      if (status === 401) this.onRefreshRejected?.('session_expired');
      if (status === 403) this.onRefreshRejected?.('account_not_active');
      throw error;
    }
  }
}
