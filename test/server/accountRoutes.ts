import { randomUUID } from 'node:crypto';

import { HttpError, type InMemoryServer } from './inMemoryServer';
import type { Schemas } from '../../src/utils/api/types';

export const VALID_CODE = '246810';

export function addAccountRoutes(server: InMemoryServer) {
  const profilesByEmail = new Map<string, Schemas['Profile']>();
  const profilesByAccessToken = new Map<string | undefined, Schemas['Profile']>();
  const profilesByRefreshToken = new Map<string | undefined, Schemas['Profile']>();

  function issueToken(profilesByToken, profile) {
    const token = randomUUID();
    profilesByToken.set(token, profile);
    return token;
  }

  function getProfile(token, profilesByToken = profilesByAccessToken) {
    const profile = profilesByToken.get(token);
    if (!profile) throw new HttpError(401, 'session_expired');
    if (profilesByEmail.get(profile.email) !== profile) throw new HttpError(401, 'account_deleted');
    return profile;
  }

  server.addRoute('post', '/auth/request-code', () => undefined);
  server.addRoute('post', '/auth/verify', ({ body: { email, code } }) => {
    if (code !== VALID_CODE) throw new HttpError(400, 'invalid_code');
    const profile = profilesByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      name: '',
      phone: '',
      isModerator: false,
    };
    profilesByEmail.set(email, profile);
    return {
      profile,
      accessToken: issueToken(profilesByAccessToken, profile),
      refreshToken: issueToken(profilesByRefreshToken, profile),
    };
  });
  server.addRoute('post', '/auth/refresh', ({ body }) => ({
    accessToken: issueToken(
      profilesByAccessToken,
      getProfile(body.refreshToken, profilesByRefreshToken),
    ),
  }));
  server.addRoute(
    'post',
    '/auth/sign-out',
    ({ body }) => void profilesByRefreshToken.delete(body.refreshToken),
  );
  server.addRoute('get', '/account', ({ accessToken }) => getProfile(accessToken));
  server.addRoute('put', '/account', ({ accessToken, body }) =>
    Object.assign(getProfile(accessToken), body),
  );
  server.addRoute(
    'delete',
    '/account',
    ({ accessToken }) => void profilesByEmail.delete(getProfile(accessToken).email),
  );

  return {
    getProfile,
    expireAccessTokens: () => profilesByAccessToken.clear(),
    expireRefreshTokens: () => profilesByRefreshToken.clear(),
  };
}
