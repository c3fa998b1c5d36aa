import { noop } from 'es-toolkit/function/noop';
import { createStore } from 'zustand/vanilla';
import type { SecureStore } from '../device/Device';
import { EventQueue } from '../offline/EventQueue';
import { syncPendingEvents } from '../offline/syncPendingEvents';
import { SyncScheduler } from '../offline/SyncScheduler';
import { removeUploadedData, syncSignedOutUsers } from '../offline/syncSignedOutUsers';
import { clearCaches } from '../services/cacheStorage';
import { getProfile, signInUser, signOutUser, type LoginInput } from '../services/generated/api';
import { configureHttpClient } from '../services/httpClient';
import { createQueryClient } from '../services/queryClient';
import { TokenStore, type RefreshRejection } from '../services/TokenStore';
import { readCachedProfile, UserSession } from './UserSession';

interface AuthState {
  session: UserSession | null;
  signOutReason: RefreshRejection | null;
}

/** Owns sign-in and sign-out, and the objects that outlive one user: tokens, event queue and query cache. */
export class AuthController {
  readonly store = createStore<AuthState>(() => ({ session: null, signOutReason: null }));
  readonly queryClient = createQueryClient();
  readonly queue = new EventQueue();
  readonly tokenStore: TokenStore;
  private readonly signedOutSync = new SyncScheduler(() => syncSignedOutUsers(this.queue, this.tokenStore));
  private restoration: Promise<void> | null = null;
  private isHandlingRejection = false;

  constructor(secureStore: SecureStore, apiUrl: string) {
    this.tokenStore = new TokenStore(secureStore, (reason) => void this.handleRefreshRejection(reason));
    configureHttpClient(apiUrl, this.tokenStore);
  }

  /** The UI and the background task share one restoration. A failed one can be repeated. */
  restoreSession(): Promise<void> {
    this.restoration ??= this.loadStoredSession().catch((error: unknown) => {
      this.restoration = null;
      throw error;
    });
    return this.restoration;
  }

  /** Uses local storage only, so a cold start works offline and with an expired token. */
  private async loadStoredSession(): Promise<void> {
    const [profile] = await Promise.all([readCachedProfile(), this.tokenStore.load(), this.queue.load()]);
    if (profile?.id === this.tokenStore.getUserId()) {
      const session = new UserSession(profile, this);
      await session.loadStoredData();
      this.store.setState({ session });
    } else {
      // Keychain entries survive an uninstall on iOS, and Android can lose them while the cache remains.
      await this.clearUserData();
    }
  }

  async signIn(input: LoginInput): Promise<void> {
    await this.tokenStore.save(await signInUser(input, { bearerToken: null }));
    const session = new UserSession(await getProfile(), this);
    await session.loadStoredData();
    await session.saveProfile();
    await session.sync.requestSync();
    this.queryClient.clear();
    this.store.setState({ session, signOutReason: null });
  }

  async signOut(signOutReason: RefreshRejection | null = null): Promise<void> {
    const { session } = this.store.getState();
    const refreshToken = this.tokenStore.getRefreshToken();
    if (!session || !refreshToken) return;

    void session.dispose();
    await this.clearUserData();
    await removeUploadedData(this.queue, this.tokenStore, session.userId);
    this.store.setState({ session: null, signOutReason });
    this.queryClient.clear();
    // Signing out must work offline. The token is then gone from the phone and expires on the server.
    signOutUser({ refreshToken }, { bearerToken: null }).catch(noop);
    void this.signedOutSync.requestSync();
  }

  async syncAllUsers(): Promise<void> {
    await this.restoreSession();
    await Promise.all([this.store.getState().session?.sync.requestSync(), this.signedOutSync.requestSync()]);
  }

  async dispose(): Promise<void> {
    await Promise.all([this.store.getState().session?.dispose(), this.signedOutSync.stop()]);
    this.queryClient.clear();
  }

  private async clearUserData(): Promise<void> {
    await this.tokenStore.clear();
    await clearCaches();
  }

  private async handleRefreshRejection(reason: RefreshRejection): Promise<void> {
    const userId = this.tokenStore.getUserId();
    if (!userId || this.isHandlingRejection) return;
    this.isHandlingRejection = true;
    // Events that fail to upload here stay queued and retry after sign-out.
    await syncPendingEvents(this.queue, this.tokenStore, userId).catch(noop);
    this.isHandlingRejection = false;
    if (this.tokenStore.getUserId() === userId) await this.signOut(reason);
  }
}
