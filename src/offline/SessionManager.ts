import type {TokenSource} from '@/api/addTokenInterceptors';
import type {ApiClient} from '@/api/createApiClient';
import {type Me, type TokenPair, refreshTokens, signOut} from '@/api/generated';
import {TokenRefreshError, classifyFailure} from '@/api/requestFailure';
import type {Store} from '@/atoms/Store';
import {
  savedProfileAtom,
  sessionAtom,
  signedInUserIdAtom,
} from '@/atoms/sessionAtoms';
import type {SecureStorage} from '@/services/Storage';

const TOKENS_KEY = 'tokens.v1';

/** Owns the tokens. Only the server's 401 or the user ends a session. */
export class SessionManager implements TokenSource {
  /** Undefined until secure storage has been read. */
  private tokens: TokenPair | null | undefined;
  private refresh: {tokens: TokenPair; promise: Promise<void>} | null = null;

  constructor(
    private readonly store: Store,
    private readonly secureStorage: SecureStorage,
    private readonly guestClient: ApiClient,
  ) {}

  getSignedInUserId(): string | null {
    return this.store.get(signedInUserIdAtom);
  }

  async getAccessToken(userId: string): Promise<string | null> {
    return (await this.getTokens(userId))?.accessToken ?? null;
  }

  async renewAccessToken(
    userId: string,
    refusedToken: string,
  ): Promise<string | null> {
    const tokens = await this.getTokens(userId);
    // A different token means that another request has already renewed it.
    if (tokens?.accessToken === refusedToken) {
      if (this.refresh?.tokens !== tokens) {
        const promise = this.rotateTokens(tokens).finally(() => {
          if (this.refresh?.tokens === tokens) {
            this.refresh = null;
          }
        });
        this.refresh = {tokens, promise};
      }
      await this.refresh.promise;
    }
    return this.getAccessToken(userId);
  }

  expireSession(userId: string): void {
    if (this.getSignedInUserId() === userId) {
      this.store.set(sessionAtom, {userId, isExpired: true});
      // The account may have been deleted on another device.
      this.store.set(savedProfileAtom, null);
    }
  }

  async startSession(
    {accessToken, refreshToken, userId}: TokenPair,
    me: Me,
  ): Promise<void> {
    const tokens = {accessToken, refreshToken, userId};
    await this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
    this.tokens = tokens;
    this.store.set(savedProfileAtom, me);
    this.store.set(sessionAtom, {userId, isExpired: false});
  }

  async endSession(): Promise<void> {
    const tokens = await this.loadTokens();
    this.store.set(sessionAtom, null);
    this.store.set(savedProfileAtom, null);
    this.tokens = null;
    await this.secureStorage.removeItem(TOKENS_KEY);
    if (tokens !== null) {
      // Not awaited and never rejects: signing out must work offline.
      signOut({
        client: this.guestClient,
        body: {refreshToken: tokens.refreshToken},
      });
    }
  }

  private async loadTokens(): Promise<TokenPair | null> {
    if (this.tokens !== undefined) {
      return this.tokens;
    }
    const json = await this.secureStorage.getItem(TOKENS_KEY);
    // A sign-in or sign-out during the read takes precedence over its result.
    if (this.tokens === undefined) {
      this.tokens = json === null ? null : (JSON.parse(json) as TokenPair);
    }
    return this.tokens;
  }

  private async getTokens(userId: string): Promise<TokenPair | null> {
    const tokens = await this.loadTokens();
    if (tokens?.userId !== userId) {
      // A restored backup has the session but not the device's keychain.
      this.expireSession(userId);
    }
    return this.getSignedInUserId() === userId ? tokens : null;
  }

  private async rotateTokens(tokens: TokenPair): Promise<void> {
    try {
      const {data: newTokens} = await refreshTokens({
        client: this.guestClient,
        body: {refreshToken: tokens.refreshToken},
        throwOnError: true,
      });
      if (this.tokens === tokens) {
        // Stored before use, because using them revokes the previous pair.
        await this.secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
      }
      if (this.tokens === tokens) {
        this.tokens = newTokens;
      }
    } catch (error) {
      if (classifyFailure(error) !== 'unauthorized') {
        throw new TokenRefreshError(`token refresh failed: ${error}`);
      }
      if (this.tokens === tokens) {
        this.expireSession(tokens.userId);
      }
    }
  }
}
