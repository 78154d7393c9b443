import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { ApiError, hasErrorCode } from '../../utils/api/errors';
import type { Schemas } from '../../utils/api/types';
import { type ApiClient, readData, sendRequest } from '../api/client';
import type { SecureStorage } from '../device/deviceServices';

const STORAGE_KEY = 'session';

export type Credentials = Schemas['Session'] & {
  /** Stored with the tokens, so a backup restored to another phone lacks it. */
  installationId: string;
  /** The server refused the refresh token. `profile` is kept, so screens keep data and input. */
  isExpired?: boolean;
};

interface SessionOptions {
  secureStorage: SecureStorage;
  /** A client that sends no token. */
  tokenlessApi: ApiClient;
  onAccountDeleted(): Promise<void>;
}

function sendWithToken(request: Request, accessToken: string): Promise<Response> {
  const copy = request.clone();
  copy.headers.set('Authorization', `Bearer ${accessToken}`);
  return sendRequest(copy);
}

/** Public operations still succeed. Any other reports the expiry as the cause of its failure. */
async function sendAfterExpiry(request: Request): Promise<Response> {
  try {
    return await sendRequest(request);
  } catch (error) {
    if (!hasErrorCode(error, 'not_authenticated')) throw error;
    throw new ApiError('session_expired', 'The refresh token has expired.');
  }
}

/** Holds the tokens, adds them to requests and renews them. */
export class Session {
  readonly store = createStore<{ credentials: Credentials | null }>(() => ({ credentials: null }));
  private pendingRefresh: Promise<string> | null = null;

  constructor(private readonly options: SessionOptions) {}

  /** Null for a guest and for an expired session. */
  getCredentials(): Credentials | null {
    const { credentials } = this.store.getState();
    return credentials?.isExpired ? null : credentials;
  }

  async loadCredentials(): Promise<void> {
    const json = await this.options.secureStorage.getItem(STORAGE_KEY);
    this.store.setState({ credentials: json === null ? null : (JSON.parse(json) as Credentials) });
  }

  startSession(session: Schemas['Session']): Promise<void> {
    return this.saveCredentials({ ...session, installationId: randomUUID() });
  }

  async updateCredentials(changes: Partial<Credentials>): Promise<void> {
    const credentials = this.getCredentials();
    if (credentials) await this.saveCredentials({ ...credentials, ...changes });
  }

  async endSession(): Promise<void> {
    this.store.setState({ credentials: null });
    await this.options.secureStorage.removeItem(STORAGE_KEY);
  }

  async sendAuthorisedRequest(request: Request): Promise<Response> {
    const { credentials } = this.store.getState();
    if (!credentials) return sendRequest(request);
    if (credentials.isExpired) return sendAfterExpiry(request);
    try {
      return await this.sendWithRenewal(request, credentials);
    } catch (error) {
      if (this.isCurrent(credentials)) await this.handleRefusal(error);
      throw error;
    }
  }

  private async handleRefusal(error: unknown): Promise<void> {
    if (hasErrorCode(error, 'session_expired')) await this.updateCredentials({ isExpired: true });
    if (hasErrorCode(error, 'account_deleted')) {
      await this.endSession();
      await this.options.onAccountDeleted();
    }
  }

  private async sendWithRenewal(request: Request, credentials: Credentials): Promise<Response> {
    try {
      return await sendWithToken(request, credentials.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'session_expired')) throw error;
    }
    this.pendingRefresh ??= this.refreshAccessToken(credentials).finally(() => {
      this.pendingRefresh = null;
    });
    return sendWithToken(request, await this.pendingRefresh);
  }

  private async refreshAccessToken(credentials: Credentials): Promise<string> {
    const body = { refreshToken: credentials.refreshToken };
    const token = await readData(this.options.tokenlessApi.POST('/auth/refresh', { body }));
    if (this.isCurrent(credentials)) await this.updateCredentials(token);
    return token.accessToken;
  }

  /** False if the user signed out, or in again, while a request was in flight. */
  private isCurrent(credentials: Credentials): boolean {
    return this.getCredentials()?.installationId === credentials.installationId;
  }

  private async saveCredentials(credentials: Credentials): Promise<void> {
    this.store.setState({ credentials });
    await this.options.secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));
  }
}
