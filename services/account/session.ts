import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SignedIn, User} from '../../models/account';
import {type Api, ApiRefusal, type ApiRequest} from '../api/client';
import type {Changes} from '../changes';
import {rememberUser} from '../database/accounts';
import type {Database} from '../database/database';
import {readFact, writeFact} from '../database/facts';
import type {SecretStore} from '../ports';
import {refusalOf} from '../refusal';

export interface SessionState {
  user: User | null;
  /** The user must sign in again before anything of theirs uploads. They can still log. */
  expired: boolean;
}

/** The token is kept with its user's id, so that no half-finished sign-in can pair it with another's writes. */
const credentialsSchema = z.object({userId: z.string(), token: z.string()});
export type Credentials = z.output<typeof credentialsSchema>;

interface Parts {
  db: Database;
  secrets: SecretStore;
  changes: Changes;
  api: Api;
}

/** Who is signed in. The user is in the database, and the token in the keychain alone. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    user: null,
    expired: false,
  }));

  credentials: Credentials | null = null;
  private readonly parts: Parts;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  get user(): User | null {
    return this.store.getState().user;
  }

  requireUser(): User {
    if (!this.user) {
      throw refusalOf({code: 'sign_in_needed'});
    }
    return this.user;
  }

  async load(): Promise<void> {
    const user = await this.readUser();
    if (!user) {
      // The iOS keychain outlives a reinstall.
      await this.forgetToken();
      return;
    }
    const stored = await this.parts.secrets
      .read()
      .then(secret => credentialsSchema.parse(JSON.parse(secret ?? '')))
      .catch(() => null);
    this.become(user, stored?.userId === user.id ? stored : null);
  }

  async begin({user, accessToken}: SignedIn): Promise<void> {
    const credentials = {userId: user.id, token: accessToken};
    await this.parts.secrets
      .write(JSON.stringify(credentials))
      .catch((error: unknown) => {
        throw refusalOf({code: 'storage_failed'}, error);
      });
    await this.parts.db.write(tx => rememberUser(tx, user));
    this.become(user, credentials);
  }

  async end(): Promise<void> {
    await this.parts.db.write(tx => writeFact(tx, 'user', null));
    await this.endIfErased();
  }

  /** For when the account may have been deleted, here or on another device. */
  async endIfErased(): Promise<void> {
    if (this.user && !(await this.readUser())) {
      this.become(null, null);
      await this.forgetToken();
    }
  }

  /** Sends a request as this user, and notices when their sign-in has expired. */
  async request<Answer>(
    credentials: Credentials | null,
    request: ApiRequest<Answer>,
  ): Promise<Answer> {
    try {
      return await this.parts.api.request({
        ...request,
        token: credentials?.token,
      });
    } catch (error) {
      // A late 401 for an earlier sign-in says nothing about the present one.
      if (isUnauthorised(error) && credentials === this.credentials) {
        this.become(this.user, null);
      }
      throw error;
    }
  }

  private readUser(): Promise<User | null> {
    return this.parts.db.read(sql => readFact(sql, 'user'));
  }

  /** A token that stays behind is never used, since the database names no user for it. */
  private forgetToken(): Promise<void> {
    return this.parts.secrets.clear().catch(() => undefined);
  }

  private become(user: User | null, credentials: Credentials | null): void {
    const isAnotherUser = user?.id !== this.user?.id;
    this.credentials = credentials;
    this.store.setState({user, expired: user !== null && !credentials});
    this.parts.changes.announce({geyserIds: isAnotherUser ? 'all' : []});
  }
}

export const isUnauthorised = (error: unknown): boolean =>
  error instanceof ApiRefusal && error.failure.status === 401;
