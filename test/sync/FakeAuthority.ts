import type {TokenPair} from '@/api/generated';

import {createId} from '../builders';
import {FakeApiError, type FakeServer} from '../fakeServer';

const PROTECTED_OPERATIONS = [
  'getMe',
  'createRestroom',
  'updateRestroom',
  'deleteRestroom',
  'createNote',
  'deleteNote',
] as const;

/** Makes a fake server check tokens and act as the account that each belongs to. */
export class FakeAuthority {
  private readonly userIdByAccessToken = new Map<string | null, string>();
  private readonly userIdByRefreshToken = new Map<string, string>();

  constructor(server: FakeServer) {
    server.override('refreshTokens', ({body}) =>
      this.issueTokens(
        requireUserId(this.userIdByRefreshToken.get(body.refreshToken)),
      ),
    );
    server.override('getRestroom', ({accessToken}, next) => {
      if (accessToken !== null) {
        requireUserId(this.userIdByAccessToken.get(accessToken));
      }
      return next();
    });
    PROTECTED_OPERATIONS.forEach(operation =>
      server.override(operation, ({accessToken}, next) => {
        const id = requireUserId(this.userIdByAccessToken.get(accessToken));
        server.me = {...server.me, id};
        return next();
      }),
    );
  }

  issueTokens(userId: string): TokenPair {
    const tokens = {accessToken: createId(), refreshToken: createId(), userId};
    this.userIdByAccessToken.set(tokens.accessToken, userId);
    this.userIdByRefreshToken.set(tokens.refreshToken, userId);
    return tokens;
  }

  expireAccessTokens(): void {
    this.userIdByAccessToken.clear();
  }

  revokeSessions(): void {
    this.expireAccessTokens();
    this.userIdByRefreshToken.clear();
  }
}

function requireUserId(userId: string | undefined): string {
  if (userId === undefined) {
    throw new FakeApiError(401, 'unauthorized');
  }
  return userId;
}
